import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { paths } from '@sparedex/domain/documents';
import { FieldValue } from 'firebase-admin/firestore';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';

import { createListService } from '@/lib/firebase/lists';
import { openCollection } from '@/store/collection';

import { addEntries, CITY_IDS, entryOf, makeProfile, wishOf } from '../../dev/demo/arrange';
import { randomEntries } from '../../dev/demo/collections';
import { PROJECT_ID } from '../../dev/stack/addresses';
import { MemoryStorage } from '../support/memoryStorage';
import { addresses, appProject } from '../support/stack';

jest.mock('@/lib/connection', () => ({ isOnline: () => true, TIME_LIMIT_MS: 15_000 }));
// The SDK logs every refusal, and these tests cause them on purpose.
setLogLevel('silent');

const YEAR = 365 * 86_400_000;
const { db } = appProject();
const cleanUps = [];
afterEach(() => Promise.all(cleanUps.splice(0).map((cleanUp) => cleanUp())));

/** The app's sync on the real SDK, signed in as a trainer and held to the real rules. */
function openDevice(trainer, clockError = 0) {
  const app = initializeApp({ projectId: PROJECT_ID }, randomUUID());
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, addresses.host, addresses.ports.firestore, {
    mockUserToken: { sub: trainer.id },
  });
  const lists = createListService({ db: firestore });
  const session = new AbortController();
  const listeners = [];
  let online = true;
  const collection = openCollection(
    {
      uid: trainer.id,
      services: { lists },
      storage: new MemoryStorage(),
      trainer: () => trainer,
      signal: session.signal,
    },
    {
      now: () => Date.now() + clockError,
      uptime: () => performance.now(),
      newId: () => randomUUID(),
      isOnline: () => online,
      onConnectionChange: (listener) => {
        listeners.push(listener);
        return () => {};
      },
    },
  );
  cleanUps.push(() => {
    session.abort();
    return deleteApp(app);
  });
  const setOnline = (value) => listeners.forEach((listener) => listener((online = value)));
  return { ...collection, lists, setOnline };
}

async function reaches({ state }, expected) {
  const deadline = Date.now() + 40_000;
  for (;;) {
    try {
      return expect(state.getState()).toMatchObject(expected);
    } catch (mismatch) {
      if (Date.now() > deadline) throw mismatch;
      await sleep(50);
    }
  }
}

const SYNCED = { complete: true, sending: 0, held: [], losses: [] };

it.each([
  ['right', 0],
  ['a year fast', YEAR],
  ['a year slow', -YEAR],
])(
  'additions, changes and deletions reach a second device from one whose clock is %s',
  async (_, clockError) => {
    const trainer = await makeProfile(db);
    const [phone, tablet] = [openDevice(trainer, clockError), openDevice(trainer)];
    for (const [name, fields, change] of [
      ['entries', randomEntries(clockError ? 3 : 40, 1), { note: 'Für Flabébé', level: 20.5 }],
      ['wishlist', [wishOf(), wishOf({ wantedMoveIds: [204, 83] })], { minCp: 2000 }],
    ]) {
      const list = phone[name];
      await list.actions.add(fields);
      await reaches(list, SYNCED);
      const [first, second, ...rest] = list.state.getState().items;
      await list.actions.remove([first.id]);
      await list.actions.update([second.id], change);
      await reaches(tablet[name], { items: [{ ...second, ...change }, ...rest] });
      await reaches(list, SYNCED);
    }
  },
);

it('an offline queue meets a lock, a trade, a newer delete, a move and a refusal, and the rest goes on', async () => {
  const trainer = await makeProfile(db);
  const ids = await addEntries(db, trainer, [{}, {}, {}, {}, {}]);
  const [locked, traded, deleted, invalid, sound] = ids;
  const entry = (id) => db.doc(paths.item('entries', id));
  const [phone, tablet] = [openDevice(trainer), openDevice(trainer)];
  await Promise.all([reaches(phone.entries, SYNCED), reaches(tablet.entries, SYNCED)]);

  phone.setOnline(false);
  await phone.entries.actions.update(ids, { shiny: true });
  await phone.entries.actions.update([invalid], { cp: 12_000 });
  await sleep(1100);
  await tablet.entries.actions.remove([deleted]);
  await reaches(tablet.entries, SYNCED);
  const updatedAt = FieldValue.serverTimestamp();
  await entry(locked).update({ lockedInNegotiationId: 'trade', updatedAt });
  await entry(traded).set({
    ...(await entry(deleted).get()).data(),
    editedAt: 0,
    tradedAway: true,
    updatedAt,
  });
  await db.doc(paths.profile(trainer.id)).update({ cityId: CITY_IDS.Tokyo });

  phone.setOnline(true);
  await reaches(phone.entries, {
    sending: 0,
    held: [{ hold: 'refused', item: { id: invalid, cp: 12_000 } }],
  });
  const { losses, items } = phone.entries.state.getState();
  expect(losses.map(({ reason }) => reason).sort()).toEqual(['deleted', 'locked', 'traded']);
  expect(items).toMatchObject([{ id: locked, shiny: false }, { id: invalid }, { id: sound }]);
  expect((await entry(sound).get()).data()).toMatchObject({ shiny: true, cityId: CITY_IDS.Tokyo });
});

it('pages neither skip nor repeat documents that arrived in the same instant', async () => {
  const trainer = await makeProfile(db);
  const ids = [
    ...(await addEntries(db, trainer, [{}, {}, {}, {}])),
    ...(await addEntries(db, trainer, [{}, {}, {}])),
  ];
  const { lists } = openDevice(trainer);
  const start = { arrivedAt: 0, id: '0' };
  const pages = [];
  do
    pages.push(await lists.entries.readChanges(trainer.id, pages.at(-1)?.at(-1) ?? start, 3, Date.now() + 1));
  while (pages.at(-1).length === 3);
  expect(pages.map((page) => page.length)).toEqual([3, 3, 1]);
  expect(pages.flatMap((page) => page.map(({ id }) => id)).sort()).toEqual(ids.sort());
  expect(await lists.entries.readChanges(trainer.id, start, 3, Date.now() - YEAR)).toEqual([]);
});

it('the server takes a write twice, but not after a newer one', async () => {
  const trainer = await makeProfile(db);
  const { entries } = openDevice(trainer).lists;
  const item = { ...entryOf(), id: randomUUID(), createdAt: 1, lockedInNegotiationId: null };
  const write = (editedAt, deleted) => entries.write(trainer, [{ item, editedAt, deleted }], Date.now());
  expect(await entries.read(item.id)).toBeNull();
  await write(10, false);
  await write(10, false);
  await write(11, true);
  await expect(write(10, false)).rejects.toMatchObject({ kind: 'refused' });
  expect(await entries.read(item.id)).toMatchObject({ item: null, editedAt: 11, tradedAway: false });
});
