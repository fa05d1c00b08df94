import { paths } from '@sparedex/domain/documents';
import { EDIT_CLOCK_SLACK_MS, TOMBSTONE_DAYS } from '@sparedex/domain/limits';
import { serverTimestamp } from 'firebase/firestore';

import { CITY_IDS } from '../../dev/demo/arrange';
import { fieldCase, refusals, shapeCases } from './attempt';
import {
  DRAGONITE,
  EARLIER,
  EDITED_AT,
  entry,
  inDays,
  OWNER_DELETED,
  stored,
  tombstone,
  wish,
} from './world';

/** Room for a slow request, during which the server's clock catches up. */
const DELAY_MS = 30_000;
const DELAY_DAYS = 0.01;

describe.each([
  ['entries', entry],
  ['wishlist', wish],
])('%s', (list, item) => {
  const path = paths.item(list, 'one');
  const existing = { [path]: stored(item()) };

  describe.each([
    ['a new item', item, {}],
    ['an edit', item, existing],
    ['a deletion', tombstone, existing],
    ['a deletion of what never arrived', tombstone, {}],
  ])('%s', (_, make, given) => {
    refusals(
      ({ account, ...fields }) => ({ given: { ...given, ...account }, write: { [path]: make(fields) } }),
      [
        ['another owner', { ownerId: 'another' }],
        ['an unlisted field', { role: 'admin' }],
        ['an arrival time of its own choosing', { updatedAt: EARLIER }],
        ['the wrong deleted flag', { deleted: !make().deleted }],
        ["a deleted account's token", { account: OWNER_DELETED }],
      ],
    );
  });

  describe('an item', () => {
    refusals(
      ({ id = 'one', ...fields }) => ({ write: { [paths.item(list, id)]: item(fields) } }),
      [
        ...shapeCases(item()),
        fieldCase('id', 'a_b', 'a-b'),
        fieldCase('id', 'a'.repeat(41), 'a'.repeat(40)),
        ['a species that is not in the catalog', { speciesId: 99_999 }],
        fieldCase('speciesId', String(DRAGONITE), DRAGONITE),
        ["a city that is not its owner's", { cityId: CITY_IDS.London }],
        ["a visibility that is not its owner's", { ownerPublic: false }],
        ...['createdAt', 'editedAt'].flatMap((time) => [fieldCase(time, -1, 0), fieldCase(time, 0.5, 1)]),
      ],
    );

    for (const time of ['createdAt', 'editedAt']) {
      refusals(
        ({ ahead }) => ({ write: { [path]: item({ [time]: Date.now() + ahead }) } }),
        [
          [
            `${time} in the future`,
            { ahead: EDIT_CLOCK_SLACK_MS + DELAY_MS },
            { ahead: EDIT_CLOCK_SLACK_MS },
          ],
        ],
      );
    }
  });

  describe('a tombstone', () => {
    const lasting = (days) => ({ expiresAt: inDays(days) });
    refusals(
      (fields) => ({ write: { [path]: tombstone(fields) } }),
      [
        ...shapeCases(tombstone()),
        ['what was deleted', { speciesId: DRAGONITE }],
        ['a claim that a trade removed it', { tradedAway: true }],
        ['an early expiry', lasting(TOMBSTONE_DAYS - DELAY_DAYS), lasting(TOMBSTONE_DAYS + DELAY_DAYS)],
        ['a late expiry', lasting(TOMBSTONE_DAYS + 2 + DELAY_DAYS), lasting(TOMBSTONE_DAYS + 2)],
      ],
    );
  });

  describe.each([
    ['an edit over an edit', item, item],
    ['a deletion over an edit', tombstone, item],
    ['an edit over a deletion', item, tombstone],
  ])('%s', (_, next, previous) => {
    refusals(
      (fields) => ({ given: { [path]: stored(previous(fields)) }, write: { [path]: next() } }),
      [
        ['the older of the two', { editedAt: EDITED_AT + 1 }, { editedAt: EDITED_AT }],
        ["taking over another trainer's", { ownerId: 'another' }],
      ],
    );
  });
});

describe('a clock', () => {
  refusals(
    ({ given, ...fields }) => ({
      given,
      write: { [paths.clock('owner')]: { now: serverTimestamp(), ...fields } },
    }),
    [
      ...shapeCases({ now: EARLIER }),
      ['a time of its own choosing', { now: EARLIER }],
      ["a deleted account's token", { given: OWNER_DELETED }],
    ],
  );
});
