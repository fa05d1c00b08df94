import type { Chat } from '@sparedex/domain/messages/types';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount, useAccountStore } from '@/context/account';
import { useServices } from '@/context/app';
import { useLive } from '@/context/live';
import { createReading } from '@/store/messages/reading';
import { createSavedChats } from '@/store/messages/savedChats';

/** Unread messages in all conversations, however far down the list they are. */
export function useUnreadTotal(): number {
  const { messages } = useServices();
  const { uid } = useAccount();
  const saved = useAccountStore(createSavedChats);
  const reading = useStore(useAccountStore(createReading)).trainerId;
  const { value: live } = useLive<Chat[]>(uid, (watcher) => messages.watchUnreadChats(uid, watcher));

  useEffect(() => {
    if (live) void saved.keepUnreadChats(live);
  }, [saved, live]);

  const chats = useStore(saved.list, (state) => live ?? state.chats);
  return chats.reduce((total, { trainerId, unread }) => (trainerId === reading ? total : total + unread), 0);
}
