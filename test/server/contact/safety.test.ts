import { paths } from '@sparedex/domain/documents';
import { MAX_REPORT_LENGTH } from '@sparedex/domain/limits';

import { enforceBlock } from '../../../server/safety/block';
import { fileReport } from '../../../server/safety/report';
import { block, callOf, changeProfile, say } from '../../support/chat';
import { inTown } from '../trades/town';
import { expectNoWrite, expectRefused, invalid, NO_PROFILE } from './inspect';

describe("a block's trigger", () => {
  test(
    "cancels and unlocks that pair's trades, and does nothing more when delivered twice",
    inTown(async ({ db, ann, bob, eve, propose, locks }) => {
      const accepted = await propose(ann, bob);
      await accepted.take(bob, 'accept');
      const unrelated = await propose(ann, eve, [ann.has[1], eve.has[0]]);
      await block(db, ann, bob);
      await enforceBlock(db, ann.id, bob.id);

      expect([(await accepted.read()).status, (await unrelated.read()).status]).toEqual([
        'cancelled',
        'proposed',
      ]);
      expect(await locks()).toEqual({});
      await expectNoWrite(db, () => enforceBlock(db, ann.id, bob.id));
    }),
  );

  test(
    'does nothing when delivered after the block was lifted',
    inTown(async ({ db, ann, bob, propose }) => {
      await block(db, ann, bob);
      await db.doc(paths.block(ann.id, bob.id)).delete();
      await propose(ann, bob);
      await expectNoWrite(db, () => enforceBlock(db, ann.id, bob.id));
    }),
  );

  const hide = ({ db, bob }) => changeProfile(db, bob, { isPublic: false });
  test.each([
    ['notes the name of a public trainer', async () => undefined, 'Bob'],
    [
      'notes the name of a private trainer who wrote',
      (town) => say(town.db, town.bob, town.ann).then(() => hide(town)),
      'Bob',
    ],
    ["does not reveal a private stranger's name", hide, undefined],
    [
      'does not reveal the name of a stranger who blocked first',
      ({ db, ann, bob }) => block(db, bob, ann),
      undefined,
    ],
  ])(
    '%s',
    inTown(async (town, _, arrange, name) => {
      const { db, ann, bob } = town;
      await arrange(town);
      await block(db, ann, bob);
      await enforceBlock(db, ann.id, bob.id);
      expect((await db.doc(paths.block(ann.id, bob.id)).get()).get('blockedName')).toBe(name);
    }),
  );
});

describe('a report', () => {
  const report = ({ db, ann, bob }, change = {}) =>
    fileReport(callOf(db, ann), { trainerId: bob.id, reason: 'spam', details: '', ...change });

  test(
    'reaches a trainer who hid and blocked, is kept beside the next, and is not doubled',
    inTown(async (town) => {
      const { db, ann, bob } = town;
      const details = 'x'.repeat(MAX_REPORT_LENGTH);
      await Promise.all([block(db, bob, ann), changeProfile(db, bob, { isPublic: false })]);
      await report(town);
      await report(town);
      await report(town, { reason: 'scam', details });

      expect((await db.collection('reports').get()).docs.map((each) => each.data())).toMatchObject([
        {
          reporterId: ann.id,
          reportedId: bob.id,
          complaints: [
            { reason: 'spam', details: '', trainerName: 'Bob' },
            { reason: 'scam', details, trainerName: 'Bob' },
          ],
        },
      ]);
    }),
  );

  test.each([
    ['of oneself', ({ ann }) => ({ trainerId: ann.id }), invalid('yourself')],
    ['of nobody', () => ({ trainerId: 'nobody' }), ['failed-precondition', 'Profile unavailable']],
    ['of a path', () => ({ trainerId: 'a/b/c' }), invalid('not an id')],
    ['for an unknown reason', () => ({ reason: 'dislike' }), invalid('Choose a reason')],
    ['that is too long', () => ({ details: 'x'.repeat(MAX_REPORT_LENGTH + 1) }), invalid('at most 500')],
    [
      'from a deleted trainer',
      async ({ db, ann }) => void (await db.doc(paths.profile(ann.id)).delete()),
      NO_PROFILE,
    ],
  ])(
    '%s is refused',
    inTown(async (town, _, arrange, refusal) => {
      await report(town);
      const change = await arrange(town);
      await expectRefused(town.db, () => report(town, change), refusal);
    }),
  );
});
