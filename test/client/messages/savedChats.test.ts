import { CACHED_MESSAGES_PER_THREAD } from '@sparedex/domain/limits';

import { createSavedChats, MAX_SAVED_CHATS } from '@/store/messages/savedChats';

import { MemoryStorage } from '../../support/memoryStorage';

const chat = (number, unread = 0) => ({
  trainerId: `t${number}`,
  trainerName: 'Bob',
  preview: 'Hi',
  sentByMe: false,
  lastMessageAt: number,
  received: 5,
  unread,
});
const message = (number) => ({ id: `m${number}`, senderId: 't1', body: 'Hi', createdAt: number });
const upTo = (length, make) => Array.from({ length }, (_, index) => make(index + 1));

async function reopen(storage) {
  const saved = createSavedChats({ storage });
  await Promise.all([saved.list.loaded, saved.thread('t1').loaded]);
  return { ...saved.list.getState(), ...saved.thread('t1').getState() };
}

test('a restart brings back the chats, latest first, and the last 50 messages of a thread', async () => {
  const storage = new MemoryStorage();
  const saved = createSavedChats({ storage });
  const latest = upTo(80, message).reverse();
  saved.keepMessages('t1', latest);
  await saved.keepChats([chat(1, 4), chat(3)]);
  await saved.keepUnreadChats([chat(2, 1)]);
  expect(await reopen(storage)).toEqual({
    chats: [chat(3), chat(2, 1), chat(1)],
    messages: latest.slice(0, CACHED_MESSAGES_PER_THREAD),
  });
});

test('the oldest chat makes room, and takes its messages with it', async () => {
  const storage = new MemoryStorage();
  const saved = createSavedChats({ storage });
  saved.keepMessages('t1', [message(1)]);
  await saved.keepChats(upTo(MAX_SAVED_CHATS + 1, chat));
  const { chats, messages } = await reopen(storage);
  expect([chats.at(-1), messages]).toEqual([chat(2), []]);
});

test.each([
  [
    'version 1 opens whole',
    JSON.stringify({ version: 1, state: { chats: [chat(1)], messages: [message(1)] } }),
    { chats: [chat(1)], messages: [message(1)] },
  ],
  ['a cut-off value opens empty', '{"state":{"cha', { chats: [], messages: [] }],
  [
    'a value of the wrong shape opens empty',
    '{"version":1,"state":{"chats":[null],"messages":[{"id":7}]}}',
    { chats: [], messages: [] },
  ],
])('%s', async (_, value, expected) => {
  expect(await reopen(new MemoryStorage({ chats: value, 'thread/t1': value }))).toEqual(expected);
});
