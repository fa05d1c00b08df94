import type { Outgoing, ReadMark } from '@sparedex/domain/messages/schema';
import type { Chat, Message } from '@sparedex/domain/messages/types';

import type { Unsubscribe, Watcher } from './watch';

export interface MessageService {
  /** Latest first. */
  watchChats(uid: string, limit: number, watcher: Watcher<Chat[]>): Unsubscribe;
  watchUnreadChats(uid: string, watcher: Watcher<Chat[]>): Unsubscribe;
  /** Null until one of the two has written. */
  watchChat(uid: string, trainerId: string, watcher: Watcher<Chat | null>): Unsubscribe;
  /** Latest first. */
  watchMessages(uid: string, trainerId: string, limit: number, watcher: Watcher<Message[]>): Unsubscribe;
  /** Both of these can be repeated without harm. */
  send(message: Outgoing): Promise<void>;
  markRead(mark: ReadMark): Promise<void>;
}
