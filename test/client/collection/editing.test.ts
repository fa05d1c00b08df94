import type { EntryFields } from '@sparedex/domain/creatures/types';
import { MAX_ENTRIES, MAX_WISHES } from '@sparedex/domain/limits';

import type { MemoryLists } from '../../support/memoryLists';
import { creature, creatures, pass, Phone, settle, startServer, stored } from './phone';

const wish = { speciesId: 149, minCp: 2000, minLevel: null, shinyRequired: true, wantedMoveIds: [204] };

let server: MemoryLists;
let phone: Phone;
beforeEach(async () => {
  server = startServer();
  server.entries.put('ash', [stored('a', { note: 'a' }), stored('b', { note: 'b' })]);
  phone = await new Phone(server).startAndSync();
});

const edits: [string, (phone: Phone) => Promise<void>, string[]][] = [
  ['an addition', ({ actions }) => actions.add([creature({ note: 'new' })]), ['new', 'a', 'b']],
  ['a change', ({ actions }) => actions.update(['a'], { note: 'changed' }), ['changed', 'b']],
  ['a deletion', ({ actions }) => actions.remove(['a']), ['b']],
];

describe.each(edits)('%s', (_, edit, notes) => {
  it('shows before it is saved', async () => {
    const saved = edit(phone);
    expect(phone.notes).toEqual(notes);
    await saved;
  });

  it('reaches another device within a second', async () => {
    const tablet = await new Phone(server).startAndSync();
    await edit(phone);
    await pass(1000);
    expect(tablet.state.items).toEqual(phone.state.items);
    expect(tablet.notes).toEqual(notes);
    expect(phone.state.sending).toBe(0);
  });

  it('made offline survives a kill and is sent once', async () => {
    phone.connect('offline');
    await edit(phone);
    await phone.start();
    expect(phone.notes).toEqual(notes);
    expect(phone.state).toMatchObject({ status: 'ready', sending: 1, stalled: true });

    await phone.reconnect();
    await phone.startAndSync();
    expect(server.entries.accepted).toHaveLength(1);
    expect(phone.notes).toEqual(notes);
    expect(phone.state).toMatchObject({ sending: 0, stalled: false, losses: [] });
  });

  it('whose answer was lost is not sent again', async () => {
    phone.connect('losesAnswers');
    await edit(phone);
    await settle();
    expect(phone.state).toMatchObject({ sending: 1, stalled: true });

    phone.kill();
    phone.connect('online');
    await phone.startAndSync();
    expect(server.entries.accepted).toHaveLength(1);
    expect(phone.state).toMatchObject({ sending: 0, losses: [] });
  });

  it('is taken back when the device cannot save it', async () => {
    phone.storage.full = true;
    await expect(edit(phone)).rejects.toMatchObject({
      kind: 'refused',
      message: expect.stringMatching(/space/),
    });
    await settle();
    expect(phone.notes).toEqual(['a', 'b']);
    expect(server.entries.accepted).toEqual([]);
  });
});

it('lists the newest first and keeps the order of a file, on every device', async () => {
  const file = Array.from({ length: 30 }, (_, row) => `row ${row}`);
  await phone.actions.add([creature({ note: 'before' })]);
  await phone.actions.add(file.map((note) => creature({ note })));
  await phone.actions.add([creature({ note: 'after' })]);
  const tablet = await new Phone(server).startAndSync();
  await phone.start();
  for (const { notes } of [phone, tablet]) expect(notes).toEqual(['after', ...file, 'before', 'a', 'b']);
});

it('leaves other rows alone on an edit, and the whole list alone when the edit syncs', async () => {
  const untouched = phone.state.items[1];
  await phone.actions.update(['a'], { shiny: true });
  const { items } = phone.state;
  await settle();
  expect(items[1]).toBe(untouched);
  expect(phone.state.items).toBe(items);
});

it('merges edits of one item into one write, and sends none for a change to nothing', async () => {
  phone.connect('offline');
  await Promise.all([phone.actions.update(['a'], { shiny: true }), phone.actions.update(['a'], { cp: 20 })]);
  await phone.actions.update(['b'], { note: 'b' });
  await phone.reconnect();
  expect(server.entries.accepted).toMatchObject([{ item: { id: 'a', shiny: true, cp: 20 } }]);
});

it('gives a duplicate of a reserved entry its own id and no lock', async () => {
  await phone.actions.add([{ ...stored('a'), lockedInNegotiationId: 'trade', stray: 1 } as EntryFields]);
  expect(phone.state.items).toHaveLength(3);
  expect(phone.state.items[0]).toEqual({ ...stored('a'), id: expect.any(String), createdAt: Date.now() });
});

it('keeps wishes in the same way', async () => {
  phone.connect('offline');
  await phone.lists.wishlist.actions.add([wish]);
  await phone.start();
  await phone.reconnect();
  expect(server.wishlist.itemsOf('ash')).toMatchObject([wish]);
  expect(phone.lists.wishlist.state.getState()).toMatchObject({ items: [wish], sending: 0 });
});

describe('refusals', () => {
  const wishes = (count: number) => phone.lists.wishlist.actions.add(Array(count).fill(wish));
  const entries = (count: number) => phone.actions.add(creatures(count - 2));
  const shine = (ids: string[]) => phone.actions.update(ids, { shiny: true });
  const setCp = (cp: number) => phone.actions.update(['b'], { cp });

  it.each([
    ['one entry too many', () => entries(MAX_ENTRIES + 1), /15,000/, () => entries(MAX_ENTRIES)],
    ['one wish too many', () => wishes(MAX_WISHES + 1), /2,000/, () => wishes(MAX_WISHES)],
    ['changing a reserved entry', () => shine(['b', 'a']), /reserved/, () => shine(['b'])],
    ['deleting one', () => phone.actions.remove(['b', 'a']), /reserved/, () => phone.actions.remove(['b'])],
    ['changing what is gone', () => shine(['gone']), /no longer/, () => shine(['gone', 'b'])],
    ['a value that would not open again', () => setCp(NaN), /missing/, () => setCp(10)],
  ])('%s', async (_, refused, message, allowed) => {
    server.entries.setLock('a', 'trade');
    await pass(100);
    phone.connect('offline');
    const { items } = phone.state;
    await expect(refused()).rejects.toMatchObject({
      kind: 'refused',
      message: expect.stringMatching(message),
    });
    expect(phone.state.items).toBe(items);
    await expect(allowed()).resolves.toBeUndefined();
  });
});
