import { CACHED_MESSAGES_PER_THREAD } from '@sparedex/domain/limits';
import type { Chat, Message } from '@sparedex/domain/messages/types';
import { array, boolean, number, object, string, type ObjectSchema } from 'yup';

import type { AccountScope } from '../accountScope';
import { createSavedStore, type SavedStore } from '../savedStore';

export const MAX_SAVED_CHATS = 200;
const THREAD_PREFIX = 'thread/';

const chatSchema: ObjectSchema<Chat> = object({
  trainerId: string().required(),
  trainerName: string().required(),
  preview: string().required(),
  sentByMe: boolean().required(),
  lastMessageAt: number().required(),
  received: number().required(),
  unread: number().required(),
});

const messageSchema: ObjectSchema<Message> = object({
  id: string().required(),
  senderId: string().required(),
  body: string().required(),
  createdAt: number().required(),
});

/** What the device remembers of the chats it has seen, latest first, to show until the server answers. */
export interface SavedChats {
  list: SavedStore<{ chats: Chat[] }>;
  thread(trainerId: string): SavedStore<{ messages: Message[] }>;
  keepChats(seen: Chat[]): Promise<void>;
  /** Any other chat has been read, perhaps on another device. */
  keepUnreadChats(unread: Chat[]): Promise<void>;
  keepMessages(trainerId: string, latest: Message[]): void;
}

export function createSavedChats({ storage }: Pick<AccountScope, 'storage'>): SavedChats {
  const list = createSavedStore<{ chats: Chat[] }>(storage, {
    name: 'chats',
    version: 1,
    schema: object({ chats: array(chatSchema.required()).required() }),
    initial: { chats: [] },
  });
  const threads = new Map<string, SavedStore<{ messages: Message[] }>>();

  function thread(trainerId: string): SavedStore<{ messages: Message[] }> {
    const store =
      threads.get(trainerId) ??
      createSavedStore<{ messages: Message[] }>(storage, {
        name: THREAD_PREFIX + trainerId,
        version: 1,
        schema: object({ messages: array(messageSchema.required()).required() }),
        initial: { messages: [] },
      });
    threads.set(trainerId, store);
    return store;
  }

  async function keep(seen: Chat[], revise: (saved: Chat) => Chat): Promise<void> {
    await list.loaded;
    const byTrainer = new Map(
      [...list.getState().chats.map(revise), ...seen].map((chat) => [chat.trainerId, chat]),
    );
    const chats = [...byTrainer.values()].sort((one, other) => other.lastMessageAt - one.lastMessageAt);
    const dropped = chats.splice(MAX_SAVED_CHATS).map(({ trainerId }) => THREAD_PREFIX + trainerId);
    list.setState({ chats });
    if (dropped.length > 0) await storage.remove(dropped).catch(() => undefined);
  }

  return {
    list,
    thread,
    keepChats: (seen) => keep(seen, (saved) => saved),
    keepUnreadChats: (unread) => keep(unread, (saved) => ({ ...saved, unread: 0 })),
    keepMessages: (trainerId, latest) =>
      thread(trainerId).setState({ messages: latest.slice(0, CACHED_MESSAGES_PER_THREAD) }),
  };
}
