import { useIsFocused } from '@react-navigation/native';
import type { Chat } from '@sparedex/domain/messages/types';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useAccountStore } from '@/context/account';
import { useServices } from '@/context/app';
import { useOnline } from '@/lib/connection';
import { createReading } from '@/store/messages/reading';

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Marks a chat read while its thread is in front of the trainer: not in another tab, nor in a pocket. */
export function useReadMark(trainerId: string, chat: Chat | null | undefined): void {
  const { messages } = useServices();
  const reading = useAccountStore(createReading);
  const online = useOnline();
  const focused = useIsFocused();
  const inFront = useSyncExternalStore(onAppStateChange, () => AppState.currentState === 'active');
  // A mark that keeps failing leaves the messages unread until the next look.
  const { mutate: markRead } = useMutation({ mutationFn: messages.markRead, retry: 2 });
  const looking = focused && inFront;
  const count = chat && chat.unread > 0 ? chat.received : 0;

  useEffect(() => {
    if (!looking) return;
    reading.setState({ trainerId });
    return () => reading.setState({ trainerId: null });
  }, [looking, reading, trainerId]);

  useEffect(() => {
    if (looking && online && count > 0) markRead({ trainerId, count });
  }, [looking, online, markRead, trainerId, count]);
}
