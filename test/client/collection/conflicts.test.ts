import type { MemoryLists } from '../../support/memoryLists';
import { creature, creatures, DAY, MINUTE, pass, Phone, settle, startServer, stored } from './phone';

let server: MemoryLists;
let phone: Phone;
let tablet: Phone;
beforeEach(async () => {
  server = startServer();
  server.entries.put('ash', [stored('a', { note: 'first' })]);
  phone = await new Phone(server).startAndSync();
  tablet = await new Phone(server).startAndSync();
});

const phoneEdits = () => phone.actions.update(['a'], { note: 'phone' });
const phoneDeletes = () => phone.actions.remove(['a']);
const tabletEdits = () => tablet.actions.update(['a'], { note: 'tablet' });
const tabletDeletes = () => tablet.actions.remove(['a']);
const serverLocks = () => server.entries.setLock('a', 'trade');
const serverUnlocks = () => server.entries.setLock('a', null);
const tradeCompletes = () => server.entries.tradeAway('a');

async function inOrder(steps: (() => unknown)[]) {
  for (const step of steps) {
    await step();
    await pass(MINUTE);
  }
}

function expectEverywhere(note: string | undefined) {
  expect(server.entries.documents.get('a')?.item?.note).toBe(note);
  expect(phone.lists.entries.get('a')?.note).toBe(note);
  expect(tablet.state.items).toEqual(phone.state.items);
}

describe.each([
  ['right', 0],
  ['a year fast', 365 * DAY],
  ['a year slow', -365 * DAY],
  ['90 seconds fast', 90_000],
  ['90 seconds slow', -90_000],
])('a phone whose clock is %s', (_, clockError) => {
  it.each([
    ['an old edit loses to a newer edit', [phoneEdits, tabletEdits], 'tablet', ['edited']],
    ['a newer edit beats an older edit', [tabletEdits, phoneEdits], 'phone', []],
    ['an old edit loses to a newer delete', [phoneEdits, tabletDeletes], undefined, ['deleted']],
    ['a newer edit beats an older delete', [tabletDeletes, phoneEdits], 'phone', []],
    ['an old delete loses to a newer edit', [phoneDeletes, tabletEdits], 'tablet', ['edited']],
    ['a newer delete beats an older edit', [tabletEdits, phoneDeletes], undefined, []],
    ['two deletes agree', [phoneDeletes, tabletDeletes], undefined, []],
    ['an edit loses to a lock', [serverLocks, phoneEdits], 'first', ['locked']],
    ['a delete loses to a lock', [phoneDeletes, serverLocks], 'first', ['locked']],
    ['an edit outlasts a lock that has ended', [phoneEdits, serverLocks, serverUnlocks], 'phone', []],
    ['a newer edit loses to a completed trade', [tradeCompletes, phoneEdits], undefined, ['traded']],
  ])('offline: %s, and the rest of the queue goes on', async (_, steps, note, reasons) => {
    phone.connect('offline');
    phone.clockError = clockError;
    await inOrder([...steps, () => phone.actions.add([creature({ note: 'other' })])]);
    await phone.start();
    await phone.reconnect();
    expectEverywhere(note);
    expect(tablet.notes).toContain('other');
    expect(phone.state).toMatchObject({
      sending: 0,
      held: [],
      losses: reasons.map((reason) => ({ reason })),
    });
  });

  it('keeps its online edit against an older offline one', async () => {
    tablet.connect('offline');
    phone.clockError = clockError;
    await inOrder([tabletEdits, phoneEdits, () => tablet.reconnect()]);
    expectEverywhere('phone');
  });

  it('does not win for ever', async () => {
    tablet.connect('offline');
    phone.clockError = clockError;
    await inOrder([phoneEdits, tabletEdits, () => tablet.reconnect()]);
    expectEverywhere('tablet');
  });

  it('sends what it added before it ever reached the server', async () => {
    const fresh = await new Phone(server, { clockError, connection: 'offline' }).start();
    await fresh.actions.add([creature({ note: 'one' }), creature({ note: 'two' })]);
    await fresh.reconnect();
    expect(tablet.notes).toEqual(['one', 'two', 'first']);
  });
});

it.each([
  ['forward', DAY, [tabletEdits, phoneEdits], 'phone'],
  ['back', -DAY, [phoneEdits, tabletEdits], 'tablet'],
])('an edit keeps its time when the clock is put %s after it', async (_, clockError, steps, note) => {
  phone.connect('offline');
  await inOrder(steps);
  phone.clockError = clockError;
  await phone.reconnect();
  expectEverywhere(note);
});

it('tells of a loss until it is dismissed, across restarts', async () => {
  phone.connect('offline');
  await inOrder([phoneEdits, tabletEdits, () => phone.reconnect(), () => phone.start()]);
  expect(phone.state.losses).toEqual([{ speciesId: 149, reason: 'edited' }]);
  await inOrder([() => phone.controls.dismissLosses(), () => phone.start()]);
  expect(phone.state.losses).toEqual([]);
});

it('a lock that comes while a batch is on its way costs only its own edit', async () => {
  await inOrder([() => phone.actions.add(creatures(9))]);
  await phone.actions.update(
    phone.state.items.map(({ id }) => id),
    { shiny: true },
  );
  await pass(1);
  serverLocks();
  await settle();
  expect(tablet.state.items.filter(({ shiny }) => shiny)).toHaveLength(9);
  expect(phone.state).toMatchObject({ sending: 0, held: [], losses: [{ reason: 'locked' }] });
});

it.each([
  ['this phone', () => phone.actions.update(['a'], { note: 'newer' }), 'newer'],
  ['another device', tabletDeletes, undefined],
])('a write that timed out and lands late does not undo a newer one from %s', async (_, newer, note) => {
  phone.connect('deliversLate');
  await phoneEdits();
  await pass(1000);
  await newer();
  await phone.reconnect();
  expectEverywhere(note);
});

it.each([
  ['city', { cityId: 2, isPublic: true }],
  ['visibility', { cityId: 1, isPublic: false }],
])('edits go through although the %s changed on another device', async (_, profile) => {
  server.owners.set('ash', { id: 'ash', ...profile });
  const write = jest.spyOn(server.entries, 'write');
  await phone.actions.add(creatures(1000));
  await settle();
  expect(tablet.state.items).toHaveLength(1001);
  expect(phone.state).toMatchObject({ sending: 0, held: [], losses: [] });
  expect(write.mock.calls.length).toBeLessThanOrEqual(200);
});

describe('an edit refused for no known reason', () => {
  beforeEach(async () => {
    server.entries.isValid = ({ note }) => note !== 'phone';
    phone.connect('offline');
    await inOrder([phoneEdits, () => phone.actions.add(creatures(25)), () => phone.reconnect()]);
    await phone.startAndSync();
  });

  it('is kept and shown, and holds nothing else up', () => {
    expect(phone.state).toMatchObject({
      sending: 0,
      losses: [],
      held: [{ hold: 'refused', item: { id: 'a' } }],
    });
    expect(phone.notes).toContain('phone');
    expect(tablet.state.items).toHaveLength(26);
  });

  it.each([
    ['retried', () => phone.controls.resend(['a']), 'phone'],
    ['discarded', () => phone.controls.discard(['a']), 'first'],
    ['corrected', () => phone.actions.update(['a'], { note: 'mended' }), 'mended'],
    ['overtaken by a newer edit', tabletEdits, 'tablet'],
  ])('can be %s', async (_, resolve, note) => {
    server.entries.isValid = () => true;
    await inOrder([resolve, () => phone.start()]);
    expectEverywhere(note);
    expect(phone.state).toMatchObject({ sending: 0, held: [] });
  });
});

describe('a phone away for longer than deletions are remembered', () => {
  async function stayAway(steps: (() => unknown)[]) {
    phone.connect('offline');
    await inOrder(steps);
    await pass(40 * DAY);
    server.entries.expireTombstones();
    await phone.reconnect();
  }

  it('drops what was deleted meanwhile and sends what it added', async () => {
    await stayAway([tabletDeletes, () => phone.actions.add([creature({ note: 'added' })])]);
    expectEverywhere(undefined);
    expect(tablet.notes).toEqual(['added']);
  });

  it('sends an edit of what is still there', async () => {
    await stayAway([phoneEdits]);
    expectEverywhere('phone');
  });

  it('asks before an edit brings back what was deleted', async () => {
    await stayAway([phoneEdits, tabletDeletes]);
    await phone.startAndSync();
    expect(tablet.notes).toEqual([]);
    expect(phone.state.held).toMatchObject([{ hold: 'vanished' }]);
    await inOrder([() => phone.controls.resend(['a'])]);
    expectEverywhere('phone');
  });
});
