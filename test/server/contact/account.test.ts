import { paths } from '@sparedex/domain/documents';
import { WORDING } from '@sparedex/domain/wording';

import { addEntries, addWishes, makeProfile } from '../../../dev/demo/arrange';
import { beginDeletion, finishDeletion } from '../../../server/account/deletion';
import { spreadName } from '../../../server/account/names';
import { block, callOf, changeProfile, say } from '../../support/chat';
import { appProject } from '../../support/stack';
import { interceptCommit } from '../interceptCommit';
import { inTown } from '../trades/town';
import { bodiesOf, chatSeenBy, everyDocument, expectNoWrite, expectRefused } from './inspect';

const { auth } = appProject();

describe('a rename', () => {
  const namesShownTo = async ({ db, ann, bob }, trade) => [
    (await chatSeenBy(db, bob, ann)).trainerName,
    (await trade.read()).names[ann.id],
  ];

  test(
    'reaches conversations and negotiations, and its trigger can come twice',
    inTown(async (town) => {
      const { db, ann, bob } = town;
      const [trade] = await Promise.all([town.propose(ann, bob), say(db, ann, bob)]);
      await changeProfile(db, ann, { trainerName: 'Anna' });
      await spreadName(db, ann.id);
      expect(await namesShownTo(town, trade)).toEqual(['Anna', 'Anna']);
      await expectNoWrite(db, () => spreadName(db, ann.id));
    }),
  );

  test.each([
    ['another rename', ({ db, ann }) => changeProfile(db, ann, { trainerName: 'Annika' }), 'Annika'],
    ['deletion', ({ db, ann }) => beginDeletion(callOf(db, ann)), WORDING.deletedTrainer],
  ])(
    'that is overtaken by %s leaves no old name',
    inTown(async (town, _, overtake, name) => {
      const { db, ann, bob } = town;
      const [trade] = await Promise.all([town.propose(ann, bob), say(db, ann, bob)]);
      await changeProfile(db, ann, { trainerName: 'Anna' });
      interceptCommit(1, () => overtake(town).then(() => spreadName(db, ann.id)));
      await spreadName(db, ann.id);
      expect(await namesShownTo(town, trade)).toEqual([name, name]);
    }),
  );

  describe('after a block', () => {
    async function blockAndRename({ db, ann, bob, eve, propose }) {
      const [trade] = await Promise.all([propose(ann, bob), say(db, bob, ann), say(db, eve, ann)]);
      await block(db, ann, bob);
      await changeProfile(db, ann, { trainerName: 'Anna' });
      await spreadName(db, ann.id);
      return trade;
    }

    test(
      'is hidden from the blocked trainer only',
      inTown(async (town) => {
        const trade = await blockAndRename(town);
        expect(await namesShownTo(town, trade)).toEqual(['Ann', 'Ann']);
        expect((await chatSeenBy(town.db, town.eve, town.ann)).trainerName).toBe('Anna');
      }),
    );

    test(
      'still shows the blocked trainer that the account was deleted',
      inTown(async (town) => {
        const trade = await blockAndRename(town);
        await beginDeletion(callOf(town.db, town.ann));
        await finishDeletion(town.db, auth, town.ann.id);
        expect(await namesShownTo(town, trade)).toEqual([WORDING.deletedTrainer, WORDING.deletedTrainer]);
      }),
    );

    test('is delivered by the running trigger when the block is deleted', async () => {
      const { db } = appProject();
      const [blocker, blocked] = await Promise.all([makeProfile(db), makeProfile(db)]);
      const conversation = db.doc(paths.conversation(blocker.id, blocked.id));
      await say(db, blocked, blocker);
      await block(db, blocker, blocked);
      await conversation.set({ names: { [blocker.id]: 'OldName' } }, { merge: true });

      await db.doc(paths.block(blocker.id, blocked.id)).delete();

      const updatedName = await new Promise((resolve, reject) => {
        const unsubscribe = conversation.onSnapshot((snapshot) => {
          const name = snapshot.get('names')[blocker.id];
          if (name === 'OldName') return;
          unsubscribe();
          resolve(name);
        }, reject);
      });
      expect(updatedName).toBe(blocker.trainerName);
    });
  });
});

describe('deleting an account', () => {
  /** Gives Ann some of everything, and resolves to a check that all of it has gone and nothing else. */
  async function settleIn({ db, ann, bob, eve, propose, locks }, entries) {
    const trade = await propose(ann, bob);
    await Promise.all([
      trade.take(bob, 'accept'),
      auth.createUser({ uid: ann.id }),
      addEntries(db, ann, Array(entries).fill({})),
      addWishes(db, ann, [{}]),
      db.doc('entries/tombstone').set({ ownerId: ann.id, deleted: true }),
      db.doc(paths.name('OldAnn')).set({ ownerId: ann.id }),
      db.doc(paths.clock(ann.id)).set({}),
      say(db, ann, bob, 'Goodbye'),
      block(db, ann, eve),
      block(db, eve, ann),
      block(db, eve, bob),
    ]);
    const isAnns = (each) => (each.ref.path + JSON.stringify(each.data())).includes(ann.id);
    const pathsOfOthers = (documents) => documents.filter((each) => !isAnns(each)).map(({ ref }) => ref.path);
    const before = await everyDocument(db);

    return async () => {
      const after = await everyDocument(db);
      expect(
        after
          .filter(isAnns)
          .map(({ ref }) => ref.parent.id)
          .sort(),
      ).toEqual(['conversations', 'deletions', 'messages', 'negotiations']);
      expect(pathsOfOthers(after)).toEqual(pathsOfOthers(before));
      expect(JSON.stringify(after.map((each) => each.data()))).not.toContain('Ann');
      expect((await chatSeenBy(db, bob, ann)).trainerName).toBe(WORDING.deletedTrainer);
      expect(await bodiesOf(db, ann, bob)).toEqual(['Goodbye']);
      expect(await trade.read()).toMatchObject({
        status: 'cancelled',
        names: { [ann.id]: WORDING.deletedTrainer },
      });
      expect(await locks()).toEqual({});
      await expect(auth.getUser(ann.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
    };
  }

  test(
    'needs a sign-in within five minutes',
    inTown(async ({ db, ann }) => {
      const request = (minutesAgo) =>
        beginDeletion({ db, uid: ann.id, signedInAt: Date.now() - minutesAgo * 60_000 });
      for (const minutesAgo of [5.1, NaN])
        await expectRefused(db, () => request(minutesAgo), ['failed-precondition', "Confirm that it's you"]);
      await request(4.5);
      const [profile, marker] = await db.getAll(
        db.doc(paths.profile(ann.id)),
        db.doc(paths.deletion(ann.id)),
      );
      expect([profile.exists, marker.exists]).toEqual([false, true]);
    }),
  );

  test(
    "removes all that is the trainer's, though request and trigger each come twice",
    inTown(async (town) => {
      const { db, ann } = town;
      const expectGone = await settleIn(town, 0);
      await beginDeletion(callOf(db, ann));
      await finishDeletion(db, auth, ann.id);
      await finishDeletion(db, auth, ann.id);
      await beginDeletion(callOf(db, ann));
      await expectGone();
    }),
  );

  test(
    'finishes when two deliveries of the trigger run concurrently',
    inTown(async (town) => {
      const { db, ann } = town;
      const expectGone = await settleIn(town, 20);
      await beginDeletion(callOf(db, ann));
      await Promise.all([finishDeletion(db, auth, ann.id), finishDeletion(db, auth, ann.id)]);
      await expectGone();
    }),
  );

  test(
    'keeps the name when another trainer claims it between two deliveries',
    inTown(async ({ db, ann, eve }) => {
      const nameClaim = db.doc(paths.name('Ann'));
      await beginDeletion(callOf(db, ann));
      interceptCommit(1, async () => {
        await finishDeletion(db, auth, ann.id);
        await nameClaim.create({ ownerId: eve.id });
      });
      await finishDeletion(db, auth, ann.id);
      expect((await nameClaim.get()).data()).toEqual({ ownerId: eve.id });
    }),
  );

  test(
    'fails while Firebase Authentication is unavailable, and finishes on the retry',
    inTown(async (town) => {
      const { db, ann } = town;
      const expectGone = await settleIn(town, 0);
      await beginDeletion(callOf(db, ann));
      jest.spyOn(auth, 'deleteUser').mockRejectedValueOnce(new Error('unavailable'));
      await expect(finishDeletion(db, auth, ann.id)).rejects.toThrow('unavailable');
      await finishDeletion(db, auth, ann.id);
      await expectGone();
    }),
  );

  test(
    'finishes though it is cut short again and again, each time a little later',
    inTown(async (town) => {
      const { db, ann } = town;
      const expectGone = await settleIn(town, 450);
      await beginDeletion(callOf(db, ann));
      const isFinished = async () =>
        (await db.doc(paths.deletion(ann.id)).get()).get('finishedAt') !== undefined;

      let runs = 0;
      while (!(await isFinished())) {
        interceptCommit(++runs, () => Promise.reject(new Error('cut short')));
        await finishDeletion(db, auth, ann.id).catch(({ message }) => expect(message).toBe('cut short'));
      }
      expect(runs).toBeGreaterThan(3);
      await expectGone();
    }),
  );
});
