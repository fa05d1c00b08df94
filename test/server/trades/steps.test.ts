import { paths } from '@sparedex/domain/documents';
import { TOMBSTONE_DAYS } from '@sparedex/domain/limits';
import { Timestamp } from 'firebase-admin/firestore';

import { readItems, seedTrades } from '../../../dev/demo/trades';
import { spreadName } from '../../../server/account/names';
import { cancelOpenNegotiations } from '../../../server/trades/cancel';
import { changeProfile } from '../../support/chat';
import { entryIdsOf, inTown, kindsOf, locksOf } from './town';

test(
  'a trade locks its entries when accepted, and removes them when both have marked it',
  inTown(async ({ ann, bob, propose, locks, readEntry, arePartners }) => {
    const traded = [ann.has[0], ann.has[1], bob.has[0]];
    const unlocked = await readEntry(ann.has[0]);
    const trade = await propose(ann, bob);
    await trade.take(bob, 'counter', traded);
    expect([await locks(), await arePartners(ann, bob)]).toEqual([{}, true]);

    await trade.take(ann, 'accept');
    const locked = await readEntry(ann.has[0]);
    expect(locked).toEqual({ ...unlocked, lockedInNegotiationId: trade.id, updatedAt: expect.anything() });
    expect(locked.updatedAt > unlocked.updatedAt).toBe(true);

    await trade.take(ann, 'complete');
    expect(Object.keys(await locks()).sort()).toEqual([...traded].sort());

    await trade.take(bob, 'complete');
    const done = await trade.read();
    expect(done).toMatchObject({ status: 'completed', names: { [ann.id]: 'Ann', [bob.id]: 'Bob' } });
    expect(kindsOf(done)).toEqual(['propose', 'counter', 'accept', 'complete', 'complete']);
    expect(entryIdsOf(done)).toEqual(traded);
    for (const { entryId, ownerId } of done.items) {
      const { expiresAt, ...tombstone } = await readEntry(entryId);
      expect(tombstone).toEqual({
        ownerId,
        deleted: true,
        tradedAway: true,
        editedAt: done.updatedAt,
        updatedAt: expect.any(Timestamp),
      });
      expect(expiresAt.toMillis()).toBeGreaterThan(Date.now() + TOMBSTONE_DAYS * 86_400_000);
    }
    expect((await readEntry(bob.has[1])).deleted).toBe(false);
    expect(await arePartners(ann, bob)).toBe(false);
  }),
);

test.each(['decline', 'cancel'])(
  'to %s an accepted trade unlocks it',
  inTown(async ({ ann, bob, propose, locks, readEntry, arePartners }, action) => {
    const trade = await propose(ann, bob);
    await trade.take(bob, 'accept');
    const locked = await readEntry(ann.has[0]);
    await trade.take(ann, action);
    const unlocked = await readEntry(ann.has[0]);
    expect([unlocked.editedAt, unlocked.updatedAt > locked.updatedAt]).toEqual([locked.editedAt, true]);
    expect([await locks(), await arePartners(ann, bob)]).toEqual([{}, false]);
  }),
);

test(
  "cancelling an offer leaves another trade's lock on the same entry",
  inTown(async ({ ann, bob, eve, propose, locks }) => {
    const [won, lost] = [await propose(ann, bob), await propose(ann, eve)];
    await won.take(bob, 'accept');
    await lost.take(eve, 'cancel');
    expect(await locks()).toEqual(locksOf(await won.read()));
  }),
);

test(
  'two trainers stay partners until their last open negotiation ends',
  inTown(async ({ ann, bob, propose, arePartners }) => {
    const [first, second] = [await propose(ann, bob), await propose(bob, ann)];
    await first.take(ann, 'cancel');
    expect(await arePartners(ann, bob)).toBe(true);
    await second.take(ann, 'decline');
    expect(await arePartners(ann, bob)).toBe(false);
  }),
);

test(
  'a trade goes on after both have gone private',
  inTown(async ({ db, ann, bob, propose }) => {
    const trade = await propose(ann, bob);
    for (const { id } of [ann, bob]) await db.doc(paths.profile(id)).update({ isPublic: false });
    await trade.take(bob, 'counter', [ann.has[1], bob.has[0]]);
    await trade.take(ann, 'accept');
    expect((await trade.read()).status).toBe('accepted');
  }),
);

test.each([
  'ann propose, bob counter, ann accept, ann complete, bob complete',
  'ann propose, bob decline',
  'ann propose, bob accept, ann cancel',
])(
  'each step sent again succeeds and writes nothing: %s',
  inTown(async (town, story) => {
    const { db, ann, bob, send, proposal, expectNoWrite } = town;
    const { negotiationId } = await proposal();
    const negotiation = db.doc(paths.negotiation(negotiationId));
    for (const [name, action] of story.split(', ').map((step) => step.split(' '))) {
      const request = {
        action,
        negotiationId,
        counterpartId: name === 'ann' ? bob.id : ann.id,
        revision: (await negotiation.get()).get('revision'),
        items: await readItems(db, [ann.has[0], bob.has[action === 'counter' ? 1 : 0]]),
      };
      await send(town[name], request);
      expect(kindsOf((await negotiation.get()).data()).at(-1)).toBe(action);
      await expectNoWrite(() => send(town[name], request));
    }
  }),
);

test.each([
  ['with one trainer', 'bob', ['cancelled', 'cancelled', 'proposed', 'proposed', 'declined']],
  ['with everyone', undefined, ['cancelled', 'cancelled', 'cancelled', 'proposed', 'declined']],
])(
  "cancelling a trainer's open negotiations %s unlocks them and spares the rest",
  inTown(async (town, _, other, statuses) => {
    const { db, ann, bob, eve, propose, locks, arePartners, expectNoWrite } = town;
    const trades = [
      await propose(ann, bob),
      await propose(bob, ann),
      await propose(eve, ann),
      await propose(bob, eve),
      await propose(ann, bob),
    ];
    await trades[0].take(bob, 'accept');
    await trades[4].take(bob, 'decline');

    const cancel = () => cancelOpenNegotiations(db, ann.id, town[other]?.id);
    await cancel();
    expect(await Promise.all(trades.map(async ({ read }) => (await read()).status))).toEqual(statuses);
    expect([await locks(), await arePartners(ann, bob)]).toEqual([{}, false]);
    await expectNoWrite(cancel);
  }),
);

test(
  "a new name reaches more than a batch of negotiations, and nobody else's",
  inTown(async ({ db, ann, bob, eve, propose, expectNoWrite }) => {
    const own = await (await propose(ann, bob)).read();
    const theirs = await propose(bob, eve);
    const batch = db.batch();
    for (let id = 0; id < 420; id++)
      batch.set(db.doc(paths.negotiation(`${id}`)), { partyIds: own.partyIds, names: own.names });
    await batch.commit();

    await changeProfile(db, ann, { trainerName: 'Annie' });
    await spreadName(db, ann.id);

    const renamed = await db.collection('negotiations').where(`names.${ann.id}`, '==', 'Annie').count().get();
    expect(renamed.data().count).toBe(421);
    expect((await db.doc(paths.negotiation(own.id)).get()).data()).toEqual({
      ...own,
      names: { [ann.id]: 'Annie', [bob.id]: 'Bob' },
    });
    expect(Object.values((await theirs.read()).names).sort()).toEqual(['Bob', 'Eve']);
    await expectNoWrite(() => spreadName(db, ann.id));
  }),
);

test(
  'the demo has a trade in each status',
  inTown(async ({ db, ann, bob, eve }) => {
    await seedTrades(db, [ann, bob, eve]);
    const { docs } = await db
      .collection('negotiations')
      .where('partyIds', 'array-contains', ann.id)
      .orderBy('statusOrder')
      .get();
    expect(docs.map((each) => each.get('status'))).toEqual([
      'proposed',
      'countered',
      'accepted',
      'completed',
      'declined',
      'cancelled',
    ]);
  }),
);
