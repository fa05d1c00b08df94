import { isSameDay } from 'date-fns/isSameDay';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { EmptyState, LoadingState } from '@/components/ui/States';

import { MessageBubble, PendingBubble } from './Bubbles';
import type { Thread } from './useThread';

/** Upside down, so that it opens at the latest message and stays there as the keyboard rises. */
export function MessageList({ thread, trainerName }: { thread: Thread; trainerName: string }): ReactNode {
  const { pending, messages, loading, isNew, loadMore } = thread;
  const rows = [...pending, ...messages];
  const list = useRef<FlatList<(typeof rows)[number]>>(null);
  const justSent = pending[0]?.id;

  useEffect(() => {
    if (justSent) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [justSent]);

  function top(): ReactElement | null {
    if (loading) return <LoadingState />;
    if (isNew)
      return (
        <Notice
          icon="shield-check-outline"
          message="Meet in a public place, by day, and bring a friend if you can. Never share your home address."
        />
      );
    if (rows.length > 0) return null;
    return (
      <EmptyState
        icon="message-outline"
        tone="neutral"
        title="Nothing saved on this device"
        message="This chat loads when you're connected."
      />
    );
  }

  return (
    <FlatList
      ref={list}
      inverted
      role="log"
      aria-label={`Messages with ${trainerName}`}
      tabIndex={0}
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => {
        if ('status' in item) return <PendingBubble message={item} />;
        const earlier = messages[index - pending.length + 1];
        const startsDay = !earlier || !isSameDay(earlier.createdAt, item.createdAt);
        return <MessageBubble {...item} trainerName={trainerName} startsDay={startsDay} />;
      }}
      ListFooterComponent={top()}
      ListFooterComponentStyle={{ marginTop: 'auto' }}
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 16, paddingTop: 12 }}
      maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: 80 }}
      // Android's default clipping disables text selection in the rows.
      removeClippedSubviews={false}
      initialNumToRender={15}
      windowSize={5}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
    />
  );
}
