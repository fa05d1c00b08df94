import { Timestamp, WriteBatch, type Firestore } from 'firebase-admin/firestore';

import { relistTrainer } from '../../server/profile/relist';
import { countServerReads } from '../support/serverReads';
import { freshDatabase } from '../support/stack';
import { interceptCommit } from './interceptCommit';

const [TOKYO, BERLIN, PORTLAND] = [1850147, 2950159, 5746545];
const times = { editedAt: 1000, updatedAt: Timestamp.fromMillis(2000) };
const item = { ownerId: 'ash', deleted: false, speciesId: 149, cityId: BERLIN, ownerPublic: true, ...times };
const tombstone = { ownerId: 'ash', deleted: true, expiresAt: Timestamp.fromMillis(3000), ...times };

let db: Firestore;
beforeEach(() => {
  db = freshDatabase();
});
afterEach(async () => {
  jest.restoreAllMocks();
  await db.terminate();
});

const setProfile = (cityId: number, isPublic = true) => db.doc('profiles/ash').set({ cityId, isPublic });
const read = async (path: string) => (await db.doc(path).get()).data();
const countIn = async (cityId: number, list = 'entries') =>
  (await db.collection(list).where('cityId', '==', cityId).count().get()).data().count;

async function store(count: number, list = 'entries') {
  for (let first = 0; first < count; first += 500) {
    const batch = db.batch();
    for (let id = first; id < Math.min(count, first + 500); id++) batch.set(db.doc(`${list}/${id}`), item);
    await batch.commit();
  }
}

test.each([
  ['moving to a city with a lower id', TOKYO, true],
  ['moving to a city with a higher id', PORTLAND, true],
  ['going private', BERLIN, false],
  ['both at once', TOKYO, false],
])("%s changes two fields of the trainer's live items, and nothing else", async (_, cityId, isPublic) => {
  const documents = {
    'entries/live': item,
    'entries/reserved': { ...item, lockedInNegotiationId: 'trade' },
    'wishlist/live': item,
    'entries/gone': tombstone,
    'wishlist/gone': tombstone,
    'entries/theirs': { ...item, ownerId: 'misty' },
  };
  await Promise.all(Object.entries(documents).map(([path, data]) => db.doc(path).set(data)));
  await setProfile(cityId, isPublic);

  await relistTrainer(db, 'ash');

  const moved = { ...item, cityId, ownerPublic: isPublic };
  expect(await Promise.all(Object.keys(documents).map(read))).toEqual([
    moved,
    { ...moved, lockedInNegotiationId: 'trade' },
    moved,
    tombstone,
    tombstone,
    documents['entries/theirs'],
  ]);
});

test('a second delivery writes nothing', async () => {
  await Promise.all([store(3), setProfile(TOKYO)]);
  await relistTrainer(db, 'ash');
  const commit = jest.spyOn(WriteBatch.prototype, 'commit');
  await relistTrainer(db, 'ash');
  expect(commit).not.toHaveBeenCalled();
});

test('deliveries at the same time all finish', async () => {
  await Promise.all([store(900), setProfile(TOKYO)]);
  await Promise.all([relistTrainer(db, 'ash'), relistTrainer(db, 'ash')]);
  expect(await countIn(TOKYO)).toBe(900);
});

test('a run that fails is retried from where it stopped', async () => {
  await Promise.all([store(500), setProfile(TOKYO)]);
  interceptCommit(2, () => Promise.reject(new Error('unavailable')));
  await expect(relistTrainer(db, 'ash')).rejects.toThrow('unavailable');
  expect(await countIn(TOKYO)).toBe(400);

  expect(await countServerReads(() => relistTrainer(db, 'ash'))).toBeLessThan(120);
  expect(await countIn(TOKYO)).toBe(500);
});

test.each([
  ['on to a third city', PORTLAND],
  ['back again', BERLIN],
])('a run overtaken by a move %s leaves the newer city', async (_, cityId) => {
  await Promise.all([store(3), setProfile(TOKYO)]);
  interceptCommit(1, () => setProfile(cityId).then(() => relistTrainer(db, 'ash')));
  await relistTrainer(db, 'ash');
  expect(await countIn(cityId)).toBe(3);
});

test('an entry deleted during a run stays a bare tombstone', async () => {
  await Promise.all([store(3), setProfile(TOKYO)]);
  interceptCommit(1, () => db.doc('entries/1').set(tombstone));
  await relistTrainer(db, 'ash');
  expect(await read('entries/1')).toEqual(tombstone);
  expect(await countIn(TOKYO)).toBe(2);
});

test('an account deleted during a run is not written back', async () => {
  await Promise.all([store(1), setProfile(TOKYO)]);
  interceptCommit(1, () => db.batch().delete(db.doc('profiles/ash')).delete(db.doc('entries/0')).commit());
  await relistTrainer(db, 'ash');
  expect(await read('entries/0')).toBeUndefined();
});

test('lists of several batches move, at about one read an item', async () => {
  await Promise.all([store(900), store(500, 'wishlist'), setProfile(TOKYO, false)]);
  const reads = await countServerReads(() => relistTrainer(db, 'ash'));
  expect([await countIn(TOKYO), await countIn(TOKYO, 'wishlist')]).toEqual([900, 500]);
  expect(reads).toBeLessThan(1400 * 1.02);
});
