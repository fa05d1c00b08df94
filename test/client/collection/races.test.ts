import type { MemoryLists } from '../../support/memoryLists';
import { MINUTE, pass, Phone, settle, startServer, stored } from './phone';

let server: MemoryLists;
let phone: Phone;
beforeEach(async () => {
  server = startServer();
  server.entries.put('ash', [stored('a', { note: 'first' })]);
  phone = await new Phone(server).startAndSync();
});

const edit = (note: string) => phone.actions.update(['a'], { note });

function expectOutcome(note: string) {
  expect(server.entries.itemsOf('ash')).toMatchObject([{ note }]);
  expect(phone.state).toMatchObject({ items: [{ note }], sending: 0, held: [] });
}

it('an edit beats the version it was made on, even one dated ahead of the server', async () => {
  server.entries.put('ash', [stored('a', { note: 'ahead' })], Date.now() + 4000);
  await pass(100);
  await edit('mine');
  await settle();
  expectOutcome('mine');
});

describe('after an edit has landed unanswered', () => {
  beforeEach(async () => {
    await pass(10 * MINUTE);
    phone.connect('losesAnswers');
    await edit('landed');
    await pass(1000);
  });

  it('the next edit beats it, though the clock is then put forward', async () => {
    await edit('next');
    phone.clockError = 5 * MINUTE;
    await phone.reconnect();
    expectOutcome('next');
  });

  it("it does not beat another device's newer edit, though the clock is then put back", async () => {
    phone.kill();
    server.entries.put('ash', [stored('a', { note: 'newer' })]);
    await pass(10 * MINUTE);
    phone.clockError = -5 * MINUTE;
    phone.connect('online');
    await phone.startAndSync();
    expectOutcome('newer');
  });
});

it.each([
  ["this phone's own write", () => edit('second'), ['second']],
  ["this phone's own delete", () => phone.actions.remove(['a']), []],
  [
    'the reading of a refusal',
    () => Promise.resolve(server.entries.tradeAway('a')).then(() => edit('second')),
    [],
  ],
])('a page that was overtaken by %s does not bring the old row back', async (_, overtake, notes) => {
  const old = server.entries.documents.get('a')!;
  const watch = jest.spyOn(server.entries, 'watchChanges').mockReturnValue(() => {});
  await phone.start();
  await pass(100);
  const watcher = watch.mock.calls[0]![3];
  watcher.next({ versions: [], full: false });
  await overtake();
  await pass(1000);
  watcher.next({ versions: [old], full: false });
  expect(phone.notes).toEqual(notes);
  expect(phone.state.sending).toBe(0);
});

it.each(['as written', 'reversed'])(
  'of two saved edits of one item the later is kept, keys %s',
  async (order) => {
    phone.connect('offline');
    const tab = await new Phone(server, { storage: phone.storage, connection: 'offline' }).start();
    await edit('earlier');
    await pass(1000);
    await tab.actions.update(['a'], { note: 'later' });
    const keys = await phone.storage.keys();
    jest.spyOn(phone.storage, 'keys').mockResolvedValue(order === 'reversed' ? keys.reverse() : keys);
    await phone.start();
    await phone.reconnect();
    expectOutcome('later');
  },
);
