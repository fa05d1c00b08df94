import { ServiceError, unreachableError } from '@/lib/serviceError';
import { createOutbox } from '@/store/messages/outbox';

import { MemoryStorage } from '../../support/memoryStorage';

const message = (id) => ({ id, trainerId: 'bob', body: `Text of ${id}` });
const idle = () => new Promise(setImmediate);

/** An outbox whose calls wait until the test answers them. */
function open(storage = new MemoryStorage()) {
  const calls = [];
  const session = new AbortController();
  const send = (outgoing) => new Promise((resolve, reject) => calls.push({ outgoing, resolve, reject }));
  const outbox = createOutbox({ services: { messages: { send } }, storage, signal: session.signal });
  const statuses = () => outbox.state.getState().pending.map(({ id, status }) => `${id} ${status}`);
  const write = (...ids) => {
    for (const id of ids) void outbox.send(message(id));
    return idle();
  };
  const answer = (error?) => {
    if (error) calls.at(-1).reject(error);
    else calls.at(-1).resolve();
    return idle();
  };
  return {
    outbox,
    storage,
    session,
    statuses,
    write,
    answer,
    sent: () => calls.map(({ outgoing }) => outgoing),
  };
}

test('messages go one at a time, in order, and stay until their thread shows them', async () => {
  const { outbox, write, answer, sent, statuses } = open();
  await write('a', 'b');
  expect(sent()).toEqual([message('a')]);
  await answer();
  expect(statuses()).toEqual(['a sent', 'b sending']);
  await outbox.settle('bob', [message('a')]);
  expect(statuses()).toEqual(['b sending']);
});

test.each([
  ['a refusal fails that message alone', new ServiceError('refused', 'Slow down'), ['a failed', 'b sending']],
  ['no answer fails those behind it too', unreachableError(), ['a failed', 'b failed']],
])('%s', async (_, error, expected) => {
  const { outbox, write, answer, statuses } = open();
  await write('a', 'b');
  await answer(error);
  expect(statuses()).toEqual(expected);
  expect(outbox.state.getState().pending[0]).toMatchObject({ body: 'Text of a', reason: error.message });
});

test('a message that seemed to fail is forgotten once it turns up in the thread', async () => {
  const { outbox, write, answer, statuses } = open();
  await write('a', 'b');
  await answer(unreachableError());
  await outbox.settle('bob', [message('a')]);
  expect(statuses()).toEqual(['b failed']);
});

test('after a restart, an unanswered message waits to be sent again under the same id', async () => {
  const before = open();
  await before.write('a');
  const { outbox, sent, statuses } = open(before.storage);
  await idle();
  expect([statuses(), sent()]).toEqual([['a failed'], []]);
  void outbox.send(outbox.state.getState().pending[0]);
  await idle();
  expect(sent()).toEqual([message('a')]);
});

test("nothing is sent after signing out, when it would go in the next account's name", async () => {
  const { session, write, answer, sent } = open();
  await write('a', 'b');
  session.abort();
  await answer();
  expect(sent()).toEqual([message('a')]);
});
