import { CACHED_MESSAGES_PER_THREAD } from '@sparedex/domain/limits';
import type { Chat, Message } from '@sparedex/domain/messages/types';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount, useAccountStore } from '@/context/account';
import { useServices } from '@/context/app';
import { useLive, useLiveList, type LiveList } from '@/context/live';
import { createOutbox, type Pending } from '@/store/messages/outbox';
import { createSavedChats } from '@/store/messages/savedChats';

import { useReadMark } from './useReadMark';

export interface Thread extends Omit<LiveList<Message>, 'items'> {
  /** Null if nobody has written yet, and undefined while that isn't known. */
  chat: Chat | null | undefined;
  /** Both latest first. */
  pending: Pending[];
  messages: Message[];
  /** Whether the server has confirmed that this is all there is, and it is under a page. */
  isNew: boolean;
}

/** The thread with one trainer: from the device until the server answers. */
export function useThread(trainerId: string): Thread {
  const service = useServices().messages;
  const { uid } = useAccount();
  const saved = useAccountStore(createSavedChats);
  const outbox = useAccountStore(createOutbox);
  const { value: liveChat, retry: retryChat } = useLive<Chat | null>(trainerId, (watcher) =>
    service.watchChat(uid, trainerId, watcher),
  );
  const { items: live, ...progress } = useLiveList<Message>(
    trainerId,
    (limit, watcher) => service.watchMessages(uid, trainerId, limit, watcher),
    CACHED_MESSAGES_PER_THREAD,
  );
  useReadMark(trainerId, live && liveChat);

  useEffect(() => {
    if (liveChat) void saved.keepChats([liveChat]);
  }, [saved, liveChat]);

  useEffect(() => {
    if (!live?.length) return;
    saved.keepMessages(trainerId, live);
    void outbox.settle(trainerId, live);
  }, [saved, outbox, trainerId, live]);

  const chat = useStore(
    saved.list,
    ({ chats }) => liveChat ?? chats.find((each) => each.trainerId === trainerId) ?? liveChat,
  );
  const messages = useStore(saved.thread(trainerId), (state) => live ?? state.messages);
  const pending = useStore(outbox.state)
    .pending.filter((each) => each.trainerId === trainerId && !messages.some(({ id }) => id === each.id))
    .reverse();

  return {
    ...progress,
    chat,
    pending,
    messages,
    isNew: live !== undefined && live.length < CACHED_MESSAGES_PER_THREAD,
    retry() {
      retryChat();
      progress.retry();
    },
  };
}
