import { MAX_ENTRIES, MAX_IMPORT_KEY_LENGTH, MAX_NOTE_LENGTH } from '@sparedex/domain/limits';

import type { MemoryLists } from '../../support/memoryLists';
import { MemoryStorage } from '../../support/memoryStorage';
import { creature, creatures, MINUTE, pass, Phone, settle, startServer, stored } from './phone';
import savedV1 from './savedV1.json';

let server: MemoryLists;
let phone: Phone;
beforeEach(async () => {
  server = startServer();
  server.entries.put('ash', [stored('a', { note: 'a' }), stored('b', { note: 'b' })]);
  phone = await new Phone(server).startAndSync();
});

const add = (device: Phone, ...notes: string[]) =>
  device.actions.add(notes.map((note) => creature({ note })));
const notesOnServer = (uid = 'ash') =>
  server.entries
    .itemsOf(uid)
    .map(({ note }) => note)
    .sort();

/** Spoils the one saved value whose key and text hold these words. */
function spoil(key: string, text: string, damage: (text: string) => string | undefined) {
  phone.kill();
  const { values } = phone.storage;
  const [found, value] = [...values].find((pair) => pair[0].includes(key) && pair[1].includes(text))!;
  const damaged = damage(value);
  if (damaged === undefined) values.delete(found);
  else values.set(found, damaged);
}

const damages: [string, (text: string) => string | undefined][] = [
  ['cut short', (text) => text.slice(0, -9)],
  ['emptied', () => ''],
  ['of another shape', () => '{"version":1,"rows":7}'],
  ['null', () => 'null'],
  ['of an unknown version', (text) => text.replace('"version":1', '"version":99')],
];

describe('damage', () => {
  describe.each([
    ['a chunk of the copy', 'entries/copy/', '["a"'],
    ['the index', 'entries/index', ''],
    ['the clock', 'clock', ''],
  ])('%s', (_, key, text) => {
    it.each([...damages, ['missing', () => undefined]])('%s is mended from the server', async (_, damage) => {
      phone.connect('offline');
      await add(phone, 'queued');
      spoil(key, text, damage);
      await phone.start();
      await phone.reconnect();
      phone.connect('offline');
      await phone.start();
      expect(phone.notes).toEqual(['queued', 'a', 'b']);
      expect(phone.state).toMatchObject({ complete: true, sending: 0, storeProblem: null });
    });
  });

  it('to a row of the copy leaves the list marked as incomplete while offline', async () => {
    phone.connect('offline');
    spoil('entries/copy/', '["a"', (text) => text.replace('1500', '"?"'));
    await phone.start();
    expect(phone.state).toMatchObject({ complete: false, items: [{ id: 'b' }] });
  });

  it.each(damages)('queued edits %s are reported and kept until dismissed', async (_, damage) => {
    phone.connect('offline');
    await add(phone, 'spoilt');
    await add(phone, 'sound');
    spoil('edits/', 'spoilt', damage);
    const chunks = () => [...phone.storage.values.keys()].filter((key) => key.includes('edits/'));
    await phone.start();
    await phone.reconnect();
    await phone.start();
    expect(phone.state.storeProblem).toBe('damaged');
    expect(notesOnServer()).toEqual(['a', 'b', 'sound']);
    expect(chunks()).toHaveLength(1);

    phone.controls.dismissDamage();
    await pass(0);
    await phone.start();
    expect(phone.state.storeProblem).toBeNull();
    expect(chunks()).toEqual([]);
  });

  it('to one queued edit spares its neighbours, and is still reported once they are sent', async () => {
    phone.connect('offline');
    await add(phone, 'spoilt', 'sound');
    spoil('edits/', 'spoilt', (text) => text.replace('"spoilt"', '7'));
    await phone.start();
    await phone.reconnect();
    await phone.start();
    expect(notesOnServer()).toEqual(['a', 'b', 'sound']);
    expect(phone.state.storeProblem).toBe('damaged');
  });
});

it('an unreadable store is reported, and its edits are sent once it can be read', async () => {
  phone.connect('offline');
  await add(phone, 'queued');
  phone.storage.unreadable = true;
  await phone.start();
  await phone.reconnect();
  await add(phone, 'later');
  expect(phone.state.storeProblem).toBe('unreadable');
  expect(phone.notes).toEqual(['later', 'a', 'b']);

  phone.storage.unreadable = false;
  phone.controls.retry();
  await settle();
  expect(phone.state.storeProblem).toBeNull();
  expect(notesOnServer()).toEqual(['a', 'b', 'later', 'queued']);
});

it('a full store is reported, stops no queued edit, and catches up when there is room', async () => {
  phone.connect('offline');
  await add(phone, 'queued');
  phone.storage.full = true;
  await phone.reconnect();
  expect(phone.state.storeProblem).toBe('full');
  expect(notesOnServer()).toEqual(['a', 'b', 'queued']);

  phone.storage.full = false;
  phone.connect('offline');
  phone.controls.retry();
  await pass(0);
  expect(phone.state.storeProblem).toBeNull();
  expect((await phone.start()).notes).toEqual(['queued', 'a', 'b']);
});

it('queued edits wait under their account while another is signed in', async () => {
  phone.connect('offline');
  await add(phone, 'queued');
  await phone.start('misty');
  await phone.reconnect();
  expect(phone.state).toMatchObject({ status: 'ready', items: [], sending: 0 });
  expect(server.entries.accepted).toEqual([]);

  await phone.startAndSync('ash');
  expect(notesOnServer()).toEqual(['a', 'b', 'queued']);
  expect(notesOnServer('misty')).toEqual([]);
});

describe('two tabs on one store', () => {
  it("keep each other's queued edits, and the later edit of one item", async () => {
    phone.connect('offline');
    await add(phone, 'shared');
    const tab = await new Phone(server, { storage: phone.storage, connection: 'offline' }).start();
    await add(tab, 'second tab');
    await add(phone, 'first tab');
    await phone.actions.update(['a'], { note: 'earlier' });
    await pass(MINUTE);
    await tab.actions.update(['a'], { note: 'later' });
    phone.kill();
    await tab.reconnect();
    await tab.startAndSync();
    expect(notesOnServer()).toEqual(['b', 'first tab', 'later', 'second tab', 'shared']);
  });

  it('never leave a stale chunk under a fresh index', async () => {
    const [key, stale] = [...phone.storage.values].find(
      ([key, text]) => /copy/.test(key) && text.includes('["a"'),
    )!;
    server.entries.put('ash', [stored('a', { note: 'changed' })]);
    await settle();
    phone.storage.values.set(key, stale);
    expect((await phone.startAndSync()).notes).toEqual(['changed', 'b']);
  });
});

it("a full storage with the longest notes fits Android's store, and one edit rewrites little", async () => {
  const longest = { note: '語'.repeat(MAX_NOTE_LENGTH), importKey: 'k'.repeat(MAX_IMPORT_KEY_LENGTH) };
  async function expectToFit() {
    await phone.start();
    expect(phone.state.items).toHaveLength(MAX_ENTRIES);
    expect(phone.storage.bytes).toBeLessThan(12_000_000);
    phone.storage.written.length = 0;
    const { id, shiny } = phone.state.items[7000]!;
    await phone.actions.update([id], { shiny: !shiny });
    await settle();
    expect(Buffer.byteLength(phone.storage.written.join())).toBeLessThan(200_000);
  }

  phone.connect('offline');
  await phone.actions.add(creatures(MAX_ENTRIES - 2, longest));
  await expectToFit();
  await phone.reconnect();
  expect(phone.state.sending).toBe(0);
  await expectToFit();
});

// Phones in the field hold this format, so the fixture never changes.
it('opens format version 1', async () => {
  const storage = new MemoryStorage(savedV1);
  const { state, lists } = await new Phone(server, { storage, connection: 'offline' }).start();

  expect(state.items).toEqual([
    { ...creature({ note: 'queued' }), id: 'queued', createdAt: 4, lockedInNegotiationId: null },
    { ...creature({ note: 'held' }), id: 'held', createdAt: 3, lockedInNegotiationId: null },
    {
      id: 'reserved',
      createdAt: 2,
      speciesId: 10037,
      cp: 512,
      level: 20.5,
      shiny: true,
      fastMoveId: 244,
      chargedMoveIds: [39, 16],
      traits: ['purified', 'costume'],
      gender: 'female',
      catchYear: 2019,
      note: 'Für Flabébé',
      tradeable: false,
      importKey: 'row-key',
      lockedInNegotiationId: 'trade',
    },
  ]);
  expect(state).toMatchObject({
    complete: true,
    sending: 2,
    held: [{ hold: 'refused', item: { id: 'held' }, editedAt: 1798761600300, notBefore: 1798761600200 }],
    losses: [{ speciesId: 149, reason: 'traded' }],
    storeProblem: null,
  });
  expect(lists.wishlist.state.getState().items).toEqual([
    {
      id: 'wish',
      createdAt: 5,
      speciesId: 149,
      minCp: 2000,
      minLevel: 25,
      shinyRequired: true,
      wantedMoveIds: [204],
    },
  ]);
});
