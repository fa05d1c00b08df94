import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ChatRow } from '@/components/messages/ChatRow';
import { OfflineNotice } from '@/components/messages/OfflineNotice';
import { useChats } from '@/components/messages/useChats';
import { List } from '@/components/ui/List';
import { EmptyState } from '@/components/ui/States';
import { TabScreen } from '@/components/ui/TabScreen';
import type { Navigation } from '@/constants/routes';
import { useOnline } from '@/lib/connection';

export function MessagesScreen(): ReactNode {
  const navigation = useNavigation<Navigation>();
  const online = useOnline();
  const { items, loading, error, retry, loadMore } = useChats();
  const showsSaved = !online && items.length > 0;
  return (
    <TabScreen title="Messages" subtitle="Agree where and when to meet" scroll={false}>
      <List
        items={items}
        keyOf={({ trainerId }) => trainerId}
        renderItem={(chat) => (
          <ChatRow chat={chat} onPress={() => navigation.navigate('Thread', { trainerId: chat.trainerId })} />
        )}
        header={showsSaved && <OfflineNotice />}
        empty={
          <EmptyState
            icon="message-outline"
            title="No messages yet"
            message="Find a trainer in Search, open their profile and tap Message."
          />
        }
        loading={loading}
        error={showsSaved ? undefined : error}
        onRetry={retry}
        onEndReached={loadMore}
      />
    </TabScreen>
  );
}
