import { randomUUID } from 'node:crypto';

import { paths } from '@sparedex/domain/documents';

import { addEntries, makeProfile } from '../../../dev/demo/arrange';
import { proposeTrade, readItems } from '../../../dev/demo/trades';
import { takeStep } from '../../../server/trades/act';
import { withdrawChangedEntry } from '../../../server/trades/withdraw';
import { freshDatabase } from '../../support/stack';

/** Three trainers with three tradeable entries each, in a database of their own. */
async function newTown() {
  const db = freshDatabase();
  const [ann, bob, eve] = await Promise.all(
    ['Ann', 'Bob', 'Eve'].map(async (trainerName) => {
      const trainer = await makeProfile(db, { trainerName });
      const entries = [1000, 2000, 3000].map((cp) => ({ cp, chargedMoveIds: [83, 277] }));
      return { ...trainer, has: await addEntries(db, trainer, entries) };
    }),
  );
  const entry = (id) => db.doc(paths.item('entries', id));

  return {
    db,
    ann,
    bob,
    eve,
    readEntry: async (id) => (await entry(id).get()).data(),
    send: (actor, request) => takeStep({ db, uid: actor.id, signedInAt: 0 }, request),

    /** By default, each one's first entry. */
    propose: (from, to, entryIds = [from.has[0], to.has[0]]) => proposeTrade(db, from, to, entryIds),

    /** A request that Ann could send to Bob. */
    proposal: async () => ({
      action: 'propose',
      negotiationId: randomUUID(),
      counterpartId: bob.id,
      items: await readItems(db, [ann.has[0], bob.has[0]]),
    }),

    /** The negotiation that holds each locked entry. */
    async locks() {
      const { docs } = await db.collection('entries').where('lockedInNegotiationId', '!=', null).get();
      return Object.fromEntries(docs.map((each) => [each.id, each.get('lockedInNegotiationId')]));
    },

    arePartners: async (one, other) => (await db.doc(paths.partners(one.id, other.id)).get()).exists,

    /** Changes an entry, and resolves to a function that delivers its trigger. */
    async edit(id, change) {
      const before = await entry(id).get();
      await (change.deleted
        ? entry(id).set({ ownerId: before.get('ownerId'), ...change })
        : entry(id).update(change));
      const after = await entry(id).get();
      return () => withdrawChangedEntry(db, before, after);
    },

    async expectNoWrite(work) {
      const versions = async () => {
        const lists = await Promise.all(
          ['entries', 'negotiations', 'partners'].map((name) => db.collection(name).get()),
        );
        return lists.flatMap(({ docs }) => docs.map(({ id, updateTime }) => [id, updateTime]));
      };
      const before = await versions();
      await work();
      expect(await versions()).toEqual(before);
    },
  };
}

/** Runs a test's body in a new town. A table's values follow it. */
export const inTown =
  (body) =>
  async (...values) => {
    const town = await newTown();
    try {
      await body(town, ...values);
    } finally {
      await town.db.terminate();
    }
  };

export const kindsOf = ({ history }) => history.map(({ kind }) => kind);
export const entryIdsOf = ({ items }) => items.map(({ entryId }) => entryId);
export const locksOf = (negotiation) =>
  Object.fromEntries(entryIdsOf(negotiation).map((id) => [id, negotiation.id]));
