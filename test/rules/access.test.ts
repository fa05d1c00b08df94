import { paths } from '@sparedex/domain/documents';
import { latestConversationsQuery, unreadConversationsQuery } from '@sparedex/domain/queries/messages';
import { blockedTrainersQuery } from '@sparedex/domain/queries/safety';
import { blocksQuery, listingQueries } from '@sparedex/domain/queries/search';
import { listedQuery } from '@sparedex/domain/queries/showcase';
import { DOCUMENT_ID } from '@sparedex/domain/queries/spec';
import { changesQuery } from '@sparedex/domain/queries/sync';
import { tradesQuery, turnsQuery } from '@sparedex/domain/queries/trades';
import { NO_FILTERS } from '@sparedex/domain/search/filters';
import { serverTimestamp } from 'firebase/firestore';

import { CITY_IDS } from '../../dev/demo/arrange';
import { ALLOWED, attempt, attemptTogether, REFUSED } from './attempt';
import {
  block,
  EARLIER,
  entry,
  OWNER_DELETED,
  OWNER_PRIVATE,
  OWNER_UNKNOWN,
  profile,
  stored,
  tombstone,
  trainer,
  wish,
} from './world';

const EVERYONE = ['owner', 'another', 'blocked', 'partner', 'visitor'];
const UNBLOCKED = ['owner', 'another', 'partner', 'visitor'];
const BOTH = ['owner', 'partner'];
const OWNER = ['owner'];

async function expectOnly(allowed, request) {
  const requests = EVERYONE.map((as) => ({ ...request, as }));
  const outcomes = [];
  if (request.write) for (const each of requests) outcomes.push(await attempt(each));
  else outcomes.push(...(await attemptTogether(requests, request.given)));
  expect(EVERYONE.map((actor, index) => `${actor}: ${outcomes[index]}`)).toEqual(
    EVERYONE.map((actor) => `${actor}: ${allowed.includes(actor) ? ALLOWED : REFUSED}`),
  );
}

const everything = (collection) => ({ collection, where: [] });

/** Tries every operation on a document as everyone. Whatever `who` leaves out, nobody may do. */
function access(name, { path, sent = { ownerId: 'owner' }, kept = sent, query, given = {}, creation }, who) {
  const present = { ...given, [path]: kept };
  const requests = {
    get: { given: present, get: path },
    list: { given: present, list: query ?? everything(path.replace(/\/[^/]+$/, '')) },
    create: creation ?? { given: { ...given, [path]: null }, write: { [path]: sent } },
    update: { given: present, write: { [path]: sent } },
    delete: { given: present, write: { [path]: null } },
  };
  describe(name, () => {
    for (const [operation, request] of Object.entries(requests)) {
      const allowed = who[operation] ?? [];
      test(`${operation}: ${allowed.join(', ') || 'nobody'}`, () => expectOnly(allowed, request));
    }
  });
}

describe.each([
  ['a public trainer', true, {}],
  ['a private trainer', false, OWNER_PRIVATE],
])('of %s', (_, isPublic, given) => {
  const readers = isPublic ? UNBLOCKED : OWNER;
  const pickers = isPublic ? UNBLOCKED : BOTH;
  const edits = { create: OWNER, update: OWNER };
  const creation = {
    given: OWNER_UNKNOWN,
    write: trainer('owner', { isPublic, createdAt: serverTimestamp() }),
  };
  // What is stored still says that its owner is public, as it does until the trigger has run.
  const item = (list, make, fields, query) => ({
    path: paths.item(list, 'one'),
    sent: make({ ...fields, ownerPublic: make === tombstone ? undefined : isPublic }),
    kept: stored(make(fields)),
    query,
    given,
  });

  access(
    'the profile',
    { path: paths.profile('owner'), sent: profile('owner', { isPublic }), creation },
    { get: readers, ...edits },
  );
  access('the name', { path: paths.name('owner'), given, creation }, { get: readers, create: OWNER });
  access('a tradeable entry', item('entries', entry, {}, listedQuery('entries', 'owner')), {
    get: pickers,
    list: pickers,
    ...edits,
  });
  access('a wish', item('wishlist', wish, {}, listedQuery('wishlist', 'owner')), {
    get: readers,
    list: readers,
    ...edits,
  });

  for (const [name, list, make, fields] of [
    ['an untradeable entry', 'entries', entry, { tradeable: false }],
    ["an entry's tombstone", 'entries', tombstone, {}],
    ["a wish's tombstone", 'wishlist', tombstone, {}],
  ]) {
    access(name, item(list, make, fields, changesQuery(list, 'owner', 10)), {
      get: OWNER,
      list: OWNER,
      ...edits,
    });
  }
});

access(
  'a clock',
  { path: paths.clock('owner'), sent: { now: serverTimestamp() }, kept: { now: EARLIER } },
  { get: OWNER, create: OWNER, update: OWNER },
);

const blockPath = paths.block('owner', 'blocked');
access(
  'a block',
  {
    path: blockPath,
    sent: block('owner', 'blocked', { createdAt: serverTimestamp() })[blockPath],
    kept: block('owner', 'blocked')[blockPath],
    query: blockedTrainersQuery('owner', 10),
  },
  { get: OWNER, list: OWNER, create: OWNER, delete: OWNER },
);

const shared = { partyIds: BOTH };
access(
  'a negotiation',
  { path: paths.negotiation('trade'), sent: shared, query: tradesQuery('owner', 10) },
  { get: BOTH, list: OWNER },
);
access(
  'a conversation',
  { path: paths.conversation(...BOTH), sent: shared, query: latestConversationsQuery('owner', 10) },
  { get: BOTH, list: OWNER },
);
access(
  'a message',
  { path: `${paths.messages(...BOTH)}/one`, sent: { senderId: 'owner', body: 'Hello' } },
  { get: BOTH, list: BOTH },
);

for (const path of [paths.city(1), paths.species(1), paths.move(1)])
  access(path, { path }, { get: EVERYONE });

for (const path of [
  paths.partners(...BOTH),
  paths.sendLog('owner'),
  paths.report('one'),
  paths.deletion('owner'),
  'meta/searchKey',
  'roles/owner',
  `${paths.profile('owner')}/places/home`,
]) {
  access(path, { path }, {});
}

describe('queries', () => {
  const search = (list) =>
    listingQueries('another', { cityId: CITY_IDS.Portland, filters: { ...NO_FILTERS, list } }, 10)[0];
  test.each([
    ["a city's entries", search('entries'), []],
    ["a city's wishes", search('wishlist'), []],
    ["a trainer's names", { collection: 'names', where: [['ownerId', '==', 'owner']] }, []],
    ['public profiles', { collection: 'profiles', where: [['isPublic', '==', true]] }, []],
    ['profiles by id', { collection: 'profiles', where: [[DOCUMENT_ID, '==', 'owner']] }, []],
    ['the blocks against a trainer', blocksQuery('blockedId', 'blocked'), []],
    ...['entries', 'wishlist', 'blocks', 'negotiations', 'conversations'].map((name) => [
      `all ${name}`,
      everything(name),
      [],
    ]),
    ["a trainer's turns in negotiations", turnsQuery('owner'), OWNER],
    ["a trainer's unread conversations", unreadConversationsQuery('owner'), OWNER],
  ])('%s', (_, list, allowed) => expectOnly(allowed, { list }));
});

describe('what is not there', () => {
  const SIGNED_IN = EVERYONE.filter((actor) => actor !== 'visitor');
  test.each([
    ['a profile is refused like a private one', paths.profile('owner'), OWNER],
    ['a name is refused like a private one', paths.name('owner'), []],
    ['an entry is missing to any account', paths.item('entries', 'none'), SIGNED_IN],
    ['a wish is missing to any account', paths.item('wishlist', 'none'), SIGNED_IN],
    ['a block is missing only to who could make it', paths.block('owner', 'another'), OWNER],
    ['a conversation is missing only to its pair', paths.conversation(...BOTH), BOTH],
  ])('%s', (_, get, allowed) => expectOnly(allowed, { given: OWNER_UNKNOWN, get }));
});

describe('tradeable entries', () => {
  test.each([
    ['hide from a partner who is blocked', { ...OWNER_PRIVATE, ...block('owner', 'partner') }, OWNER],
    [
      'show to a partner whichever uid sorts first',
      { ...OWNER_PRIVATE, [paths.partners('owner', 'another')]: {} },
      [...BOTH, 'another'],
    ],
    ['show to a trainer who blocks their owner', block('another', 'owner'), UNBLOCKED],
    ['hide from strangers as soon as deletion starts', OWNER_DELETED, BOTH],
  ])('%s', (_, given, allowed) => expectOnly(allowed, { given, list: listedQuery('entries', 'owner') }));
});
