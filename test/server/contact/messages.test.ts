import { paths } from '@sparedex/domain/documents';
import { MAX_MESSAGE_LENGTH, MESSAGES_PER_MINUTE } from '@sparedex/domain/limits';
import { unreadConversationsQuery } from '@sparedex/domain/queries/messages';

import { deleteAccount } from '../../../server/account';
import { markThreadRead, sendMessage } from '../../../server/messages';
import { markRead } from '../../../server/messages/markRead';
import { send } from '../../../server/messages/send';
import { reportTrainer } from '../../../server/safety';
import { toQuery } from '../../../server/shared/database';
import { block, callOf, changeProfile, say } from '../../support/chat';
import { inTown } from '../trades/town';
import {
  bodiesOf,
  chatSeenBy,
  expectNoWrite,
  expectRefused,
  invalid,
  NO_CONTACT,
  NO_PROFILE,
} from './inspect';

const SLOW_DOWN = ['resource-exhausted', 'Slow down'];

test.each(Object.entries({ sendMessage, markThreadRead, reportTrainer, deleteAccount }))(
  '%s refuses a visitor',
  async (_, callable) => {
    await expect(async () => callable.run({ data: {} })).rejects.toMatchObject({ code: 'unauthenticated' });
  },
);

describe('a message', () => {
  test.each([
    ['one character', 'k'],
    ['the longest', 'x'.repeat(MAX_MESSAGE_LENGTH)],
    ['markup, lines and emoji', '<b>5 & 6</b>\n\n${body} 👨‍👩‍👧 東京'],
  ])(
    'arrives as written: %s',
    inTown(async ({ db, ann, bob }, _, body) => {
      await say(db, ann, bob, body);
      expect(await bodiesOf(db, ann, bob)).toEqual([body]);
      expect(await chatSeenBy(db, bob, ann)).toMatchObject({
        trainerName: 'Ann',
        unread: 1,
        sentByMe: false,
      });
      expect(await chatSeenBy(db, ann, bob)).toMatchObject({ trainerName: 'Bob', unread: 0, sentByMe: true });
    }),
  );

  test(
    'is previewed on one line, with no emoji cut in half',
    inTown(async ({ db, ann, bob }) => {
      await say(db, ann, bob, `Hi\n\n${'🐉'.repeat(200)}`);
      expect((await chatSeenBy(db, bob, ann)).preview).toBe(`Hi ${'🐉'.repeat(97)}`);
    }),
  );

  test.each([
    ['to a trainer who blocked the sender', ({ db, ann, bob }) => block(db, bob, ann), NO_CONTACT],
    ['to a trainer whom the sender blocked', ({ db, ann, bob }) => block(db, ann, bob), NO_CONTACT],
    ['to a deleted trainer', ({ db, bob }) => db.doc(paths.profile(bob.id)).delete(), NO_CONTACT],
    ['from a deleted trainer', ({ db, ann }) => db.doc(paths.profile(ann.id)).delete(), NO_PROFILE],
  ])(
    '%s is refused',
    inTown(async (town, _, arrange, refusal) => {
      const { db, ann, bob } = town;
      await say(db, ann, bob);
      await arrange(town);
      await expectRefused(db, () => say(db, ann, bob), refusal);
    }),
  );

  test.each([
    ['a thread', ({ db, ann, bob }) => say(db, bob, ann)],
    ['an open trade', ({ propose, ann, bob }) => propose(ann, bob)],
  ])(
    'reaches a private trainer only from someone they have %s with',
    inTown(async (town, _, meet) => {
      const { db, ann, bob, eve } = town;
      await meet(town);
      await changeProfile(db, bob, { isPublic: false });
      await say(db, ann, bob, 'Still on?');
      expect(await bodiesOf(db, ann, bob)).toContain('Still on?');
      await expectRefused(db, () => say(db, eve, bob), NO_CONTACT);
    }),
  );

  test.each([
    ['oneself as its recipient', ({ ann }) => ({ trainerId: ann.id }), invalid('yourself')],
    ['an unknown recipient', () => ({ trainerId: 'nobody' }), NO_CONTACT],
    [
      "other trainers' thread as its recipient",
      ({ bob, eve }) => ({ trainerId: `${bob.id}_${eve.id}` }),
      invalid('not an id'),
    ],
    ['no text', () => ({ body: '' }), invalid('needs some text')],
    ['only blanks', () => ({ body: ' \n\t' }), invalid('needs some text')],
    [
      'one character too many',
      () => ({ body: 'x'.repeat(MAX_MESSAGE_LENGTH + 1) }),
      invalid('at most 1,000 characters'),
    ],
    ['a number for its text', () => ({ body: 7 }), invalid('body must be')],
    ['no id', () => ({ id: undefined }), invalid('id is a required')],
    ['a path for its id', () => ({ id: 'a/b/c' }), invalid('not an id')],
    ["another message's id", () => ({ id: 'first', body: 'Rewritten' }), invalid('Another message')],
  ])(
    'with %s is refused',
    inTown(async (town, _, change, refusal) => {
      const call = callOf(town.db, town.ann);
      const allowed = { id: 'first', trainerId: town.bob.id, body: 'Hello' };
      await send(call, allowed);
      await expectRefused(town.db, () => send(call, { ...allowed, id: 'second', ...change(town) }), refusal);
    }),
  );

  test(
    'from a third trainer cannot pose as one of a pair',
    inTown(async ({ db, ann, bob, eve }) => {
      await say(db, ann, bob, 'Real');
      await send(callOf(db, eve), { id: 'forged', trainerId: bob.id, senderId: ann.id, body: 'Forged' });
      expect(await bodiesOf(db, ann, bob)).toEqual(['Real']);
      expect((await db.doc(`${paths.messages(eve.id, bob.id)}/forged`).get()).get('senderId')).toBe(eve.id);
    }),
  );

  test(
    'that is sent again, at once or later, is stored and counted once',
    inTown(async ({ db, ann, bob }) => {
      const again = () => send(callOf(db, ann), { id: 'same', trainerId: bob.id, body: 'Once' });
      await Promise.all([again(), again(), again()]);
      await expectNoWrite(db, again);
      expect(await bodiesOf(db, ann, bob)).toEqual(['Once']);
      expect((await chatSeenBy(db, bob, ann)).unread).toBe(1);
    }),
  );

  test(
    "follows the one before it though a server's clock is behind",
    inTown(async ({ db, ann, bob }) => {
      await say(db, ann, bob, 'Question', 5000);
      await say(db, bob, ann, 'Answer', 4000);
      expect(await bodiesOf(db, ann, bob)).toEqual(['Question', 'Answer']);
    }),
  );
});

describe('the limit', () => {
  test(
    'lets exactly 30 of 60 sent at once arrive',
    inTown(async ({ db, ann, bob }) => {
      const results = await Promise.allSettled(
        Array.from({ length: 60 }, (_, number) => say(db, ann, bob, `${number}`)),
      );
      const accepted = results.flatMap(({ status }, number) => (status === 'fulfilled' ? [`${number}`] : []));
      expect(results.flatMap(({ reason }) => reason?.message ?? [])).toEqual(Array(30).fill('Slow down'));
      expect((await bodiesOf(db, ann, bob)).sort()).toEqual(accepted.sort());
      expect((await chatSeenBy(db, bob, ann)).unread).toBe(30);
    }),
  );

  test(
    "is each sender's own, over all their threads and in any minute",
    inTown(async ({ db, ann, bob, eve }) => {
      await say(db, ann, bob, 'First', 30_000);
      for (let sent = 1; sent < MESSAGES_PER_MINUTE; sent++) await say(db, ann, bob, 'More', 59_000);
      await expectRefused(db, () => say(db, ann, eve, 'Too soon', 89_999), SLOW_DOWN);
      await say(db, bob, ann, 'Not held up', 89_999);
      await say(db, ann, eve, 'The first has aged out', 90_000);
      await expectRefused(db, () => say(db, ann, eve, 'The rest have not', 90_001), SLOW_DOWN);
    }),
  );
});

describe('a read mark', () => {
  const mark = (db, reader, other, count) => markRead(callOf(db, reader), { trainerId: other.id, count });
  const isBadged = async (db, { id }) => !(await toQuery(db, unreadConversationsQuery(id)).get()).empty;

  test(
    'clears only what its reader had been shown',
    inTown(async ({ db, ann, bob }) => {
      await Promise.all([say(db, ann, bob), say(db, ann, bob), say(db, bob, ann)]);
      await mark(db, bob, ann, 1);
      expect((await chatSeenBy(db, bob, ann)).unread).toBe(1);
      expect([await isBadged(db, ann), await isBadged(db, bob)]).toEqual([true, true]);

      await mark(db, bob, ann, 999);
      await expectNoWrite(db, () => mark(db, bob, ann, 1));
      expect([await isBadged(db, ann), await isBadged(db, bob)]).toEqual([true, false]);

      await say(db, ann, bob);
      expect((await chatSeenBy(db, bob, ann)).unread).toBe(1);
    }),
  );

  test(
    'works after a block',
    inTown(async ({ db, ann, bob }) => {
      await say(db, ann, bob);
      await block(db, bob, ann);
      await mark(db, bob, ann, 1);
      expect(await isBadged(db, bob)).toBe(false);
    }),
  );

  test.each([
    ['from a third trainer', ({ db, eve, ann }) => mark(db, eve, ann, 1), NO_CONTACT],
    ['on oneself', ({ db, bob }) => mark(db, bob, bob, 1), NO_CONTACT],
    ['with a negative count', ({ db, bob, ann }) => mark(db, bob, ann, -1), invalid('count')],
    ['with text for a count', ({ db, bob, ann }) => mark(db, bob, ann, '1'), invalid('count')],
  ])(
    '%s is refused',
    inTown(async (town, _, call, refusal) => {
      await say(town.db, town.ann, town.bob);
      await expectRefused(town.db, () => call(town), refusal);
    }),
  );
});
