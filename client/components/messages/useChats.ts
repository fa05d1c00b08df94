import type { Chat } from '@sparedex/domain/messages/types';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount, useAccountStore } from '@/context/account';
import { useServices } from '@/context/app';
import { useLiveList, type LiveList } from '@/context/live';
import { createSavedChats } from '@/store/messages/savedChats';

/** The trainer's chats, latest first: from the device until the server answers. */
export function useChats(): LiveList<Chat> & { items: Chat[] } {
  const { messages } = useServices();
  const { uid } = useAccount();
  const saved = useAccountStore(createSavedChats);
  const { items: live, ...progress } = useLiveList<Chat>(uid, (limit, watcher) =>
    messages.watchChats(uid, limit, watcher),
  );

  useEffect(() => {
    if (live) void saved.keepChats(live);
  }, [saved, live]);

  return { ...progress, items: useStore(saved.list, (state) => live ?? state.chats) };
}
