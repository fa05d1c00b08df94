import { setTimeout as sleep } from 'node:timers/promises';

import { paths } from '@sparedex/domain/documents';
import { TOMBSTONE_DAYS } from '@sparedex/domain/limits';
import { addDays } from 'date-fns';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  serverTimestamp,
  setDoc,
  setLogLevel,
} from 'firebase/firestore';

import { addEntries, makeProfile } from '../../../dev/demo/arrange';
import { proposeTrade, readItems } from '../../../dev/demo/trades';
import { PROJECT_ID } from '../../../dev/stack/addresses';
import { addresses, appProject } from '../../support/stack';
import { entryIdsOf, inTown, kindsOf, locksOf } from './town';

/** "done", or the code of each refusal. */
const race = (...calls) =>
  Promise.all(calls.map((call) => call.then(() => 'done').catch(({ code }) => code)));

test(
  'of two acceptances of one entry, one locks it and the other is refused',
  inTown(async ({ ann, bob, eve, propose, locks }) => {
    const trades = [await propose(ann, bob), await propose(ann, eve)];
    const outcomes = await race(trades[0].take(bob, 'accept'), trades[1].take(eve, 'accept'));
    expect([...outcomes].sort()).toEqual(['done', 'failed-precondition']);

    const [won, lost] = outcomes[0] === 'done' ? trades : trades.reverse();
    expect(await locks()).toEqual(locksOf(await won.read()));
    expect((await lost.read()).status).toBe('proposed');
  }),
);

test(
  'of an acceptance and a counter from two devices, one stands',
  inTown(async ({ db, ann, bob, propose, send, locks }) => {
    const trade = await propose(ann, bob);
    const items = await readItems(db, [ann.has[1], bob.has[1]]);
    const request = { negotiationId: trade.id, counterpartId: ann.id, revision: 1, items };
    const outcomes = await race(...['accept', 'counter'].map((action) => send(bob, { ...request, action })));
    expect([...outcomes].sort()).toEqual(['done', 'failed-precondition']);

    const negotiation = await trade.read();
    expect([negotiation.status, entryIdsOf(negotiation), await locks()]).toEqual(
      outcomes[0] === 'done'
        ? ['accepted', [ann.has[0], bob.has[0]], locksOf(negotiation)]
        : ['countered', [ann.has[1], bob.has[1]], {}],
    );
  }),
);

test(
  'an acceptance against a cancellation ends cancelled and unlocked',
  inTown(async ({ ann, bob, propose, locks }) => {
    const trade = await propose(ann, bob);
    await race(trade.take(bob, 'accept'), trade.take(ann, 'cancel'));
    expect([(await trade.read()).status, await locks()]).toEqual(['cancelled', {}]);
  }),
);

test(
  'both parties completing at once complete it',
  inTown(async ({ ann, bob, propose, readEntry }) => {
    const trade = await propose(ann, bob);
    await trade.take(bob, 'accept');
    expect(await race(trade.take(ann, 'complete'), trade.take(bob, 'complete'))).toEqual(['done', 'done']);
    expect((await trade.read()).status).toBe('completed');
    for (const { has } of [ann, bob]) expect((await readEntry(has[0])).tradedAway).toBe(true);
  }),
);

test.each([
  ['propose', []],
  ['counter', ['propose']],
  ['accept', ['propose']],
  ['decline', ['propose']],
  ['cancel', ['propose', 'accept']],
  ['complete', ['propose', 'accept']],
])(
  '%s sent twice at once happens once',
  inTown(async ({ db, ann, bob, proposal, send }, action, earlier) => {
    const request = { ...(await proposal()), revision: 1 };
    const items = await readItems(db, [ann.has[1], bob.has[1]]);
    const take = (step) =>
      step === 'propose'
        ? send(ann, request)
        : send(bob, { ...request, action: step, counterpartId: ann.id, items });
    for (const step of earlier) await take(step);

    expect(await race(take(action), take(action))).toEqual(['done', 'done']);
    const { docs } = await db.collection('negotiations').get();
    expect(docs.map((each) => kindsOf(each.data()))).toEqual([[...earlier, action]]);
  }),
);

describe("an acceptance against the owner's own write, under the real rules and trigger", () => {
  const { db } = appProject();
  // The SDK logs every refusal.
  setLogLevel('silent');

  async function writeAs(owner, id, data) {
    const app = initializeApp({ projectId: PROJECT_ID }, id);
    const firestore = getFirestore(app);
    connectFirestoreEmulator(firestore, addresses.host, addresses.ports.firestore, {
      mockUserToken: { sub: owner.id },
    });
    const edit = { ...data, editedAt: Date.now(), updatedAt: serverTimestamp() };
    await setDoc(doc(firestore, paths.item('entries', id)), edit).finally(() => deleteApp(app));
  }

  const WRITES = {
    delete: ({ ownerId }) => ({ ownerId, deleted: true, expiresAt: addDays(Date.now(), TOMBSTONE_DAYS + 1) }),
    edit: (entry) => ({ ...entry, cp: 10 }),
  };
  const ACCEPTED = ['done', 'permission-denied'];
  const WITHDRAWN = ['failed-precondition', 'done'];
  const ORDERS = [
    [
      'the acceptance first',
      async (accept, write) => [await race(accept()), await race(write())].flat(),
      [ACCEPTED],
    ],
    [
      'the write first',
      async (accept, write) => [await race(write()), await race(accept())].flat().reverse(),
      [WITHDRAWN],
    ],
    ['both at once', (accept, write) => race(accept(), write()), [ACCEPTED, WITHDRAWN]],
  ];

  describe.each(Object.keys(WRITES))('%s', (kind) => {
    test.each(ORDERS)('%s', async (_, run, possible) => {
      const [ann, bob] = [await makeProfile(db), await makeProfile(db)];
      const [[given], [wanted]] = [await addEntries(db, ann, [{}]), await addEntries(db, bob, [{}])];
      const trade = await proposeTrade(db, ann, bob, [given, wanted]);
      const readEntry = async (id) => (await db.doc(paths.item('entries', id)).get()).data();
      const data = WRITES[kind](await readEntry(given));

      const outcomes = await run(
        () => trade.take(bob, 'accept'),
        () => writeAs(ann, given, data),
      );

      expect(possible).toContainEqual(outcomes);
      if (outcomes[0] === 'done') {
        expect(await readEntry(given)).toMatchObject({ cp: 3000, lockedInNegotiationId: trade.id });
      } else {
        const deadline = Date.now() + 40_000;
        while ((await trade.read()).revision === 1 && Date.now() < deadline) await sleep(100);
        expect(entryIdsOf(await trade.read())).toEqual([wanted]);
        expect((await readEntry(wanted)).lockedInNegotiationId).toBeNull();
      }
    });
  });
});
