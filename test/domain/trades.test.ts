import { MAX_HISTORY_EVENTS } from '@sparedex/domain/trades/limits';
import { emptyDraft, turnOf } from '@sparedex/domain/trades/negotiation';
import { mayTake, transition, withdraw } from '@sparedex/domain/trades/transition';
import { ACTIONS, STATUSES } from '@sparedex/domain/trades/types';

import { entryOf } from '../../dev/demo/arrange';

const item = (ownerId, number = 0) => ({ entryId: `${ownerId}-${number}`, ownerId, creature: entryOf() });
const side = (ownerId, count) => Array.from({ length: count }, (_, number) => item(ownerId, number));
const offer = (ann, bob) => [...side('ann', ann), ...side('bob', bob)];

function attempt(negotiation, actor, action, terms = {}) {
  const items = offer(1, 1 + (negotiation.revision % 2));
  const step = { action, items, revision: negotiation.revision, ...terms };
  return transition(negotiation, actor, step, negotiation.updatedAt + 1);
}
const after = (...move) => attempt(...move).next;

const draft = emptyDraft('id', { id: 'ann', trainerName: 'Ann' }, { id: 'bob', trainerName: 'Bob' }, 0);
const proposed = after(draft, 'ann', 'propose');
const countered = after(proposed, 'bob', 'counter');
const accepted = after(proposed, 'bob', 'accept');
const marked = after(accepted, 'ann', 'complete');

const ANSWER = { counter: 'countered', accept: 'accepted', decline: 'declined', cancel: 'cancelled' };
const CANCEL = { cancel: 'cancelled' };

/** The status that each action leads to, for each party. All that is not listed is refused. */
const TABLE = [
  ['draft', draft, { ann: { propose: 'proposed' } }, null],
  ['proposed', proposed, { ann: CANCEL, bob: ANSWER }, 'bob'],
  ['countered', countered, { ann: ANSWER, bob: CANCEL }, 'ann'],
  [
    'emptied by its proposer',
    withdraw(proposed, item('ann'), 9),
    { ann: CANCEL, bob: { ...ANSWER, accept: undefined } },
    'bob',
  ],
  [
    'thinned by the trainer whose turn it was',
    withdraw(after(draft, 'ann', 'propose', { items: offer(1, 2) }), item('bob'), 9),
    { ann: ANSWER, bob: CANCEL },
    'ann',
  ],
  [
    'accepted',
    accepted,
    {
      ann: { ...CANCEL, decline: 'declined', complete: 'accepted' },
      bob: { ...CANCEL, complete: 'accepted' },
    },
    null,
  ],
  [
    'marked by one',
    marked,
    { ann: CANCEL, bob: { ...CANCEL, decline: 'declined', complete: 'completed' } },
    'bob',
  ],
  ['completed', after(marked, 'bob', 'complete'), {}, null],
  ['declined', after(proposed, 'bob', 'decline'), {}, null],
  ['cancelled', after(proposed, 'ann', 'cancel'), {}, null],
];

test('the table holds every status', () => {
  expect(new Set(TABLE.map(([, { status }]) => status))).toEqual(new Set(STATUSES));
});

describe.each(TABLE)('%s', (_, negotiation, allowed, turn) => {
  const cases = ['ann', 'bob', 'eve'].flatMap((actor) =>
    ACTIONS.map((action) => [actor, action, allowed[actor]?.[action] ?? 'refused']),
  );

  test.each(cases)('%s, %s: %s', (actor, action, outcome) => {
    const { next, refusal } = attempt(negotiation, actor, action);
    expect(refusal ? 'refused' : next.status).toBe(outcome);
    expect(mayTake(negotiation, actor, action)).toBe(outcome !== 'refused');
  });

  test(`waits for ${turn ?? 'nobody'}`, () => expect(turnOf(negotiation)).toBe(turn));
});

describe.each([
  ['proposal', draft, 'ann', 'propose'],
  ['counter', countered, 'ann', 'counter'],
])('a %s', (_, negotiation, actor, action) => {
  const SIZES = 'Each side needs 1 to 6 creatures.';
  test.each([
    ['of one for one', offer(1, 1), undefined],
    ['of six for six', offer(6, 6), undefined],
    ['that gives nothing', offer(0, 1), SIZES],
    ['that wants nothing', offer(1, 0), SIZES],
    ['that gives seven', offer(7, 1), SIZES],
    ['that wants seven', offer(1, 7), SIZES],
    ['with one entry twice', [...offer(1, 1), item('ann')], 'A creature can be in the offer only once.'],
    [
      "with a third trainer's entry",
      [...offer(1, 1), item('eve')],
      'Every creature must belong to one of you.',
    ],
  ])('%s', (_name, items, refusal) => {
    expect(attempt(negotiation, actor, action, { items }).refusal).toBe(refusal);
  });
});

test('a draft can propose the items that it holds', () => {
  expect(after({ ...draft, items: proposed.items }, 'ann', 'propose')).toEqual(proposed);
});

test('a counter that only reorders the items is refused', () => {
  expect(attempt(proposed, 'bob', 'counter', { items: offer(1, 1).reverse() }).refusal).toMatch(
    /Add or remove/,
  );
});

test.each(['accept', 'counter'])('to %s an earlier revision is refused', (action) => {
  expect(attempt(countered, 'ann', action, { revision: proposed.revision }).refusal).toMatch(/has changed/);
});

test('an item remembers who added it, and holds nothing but the creature', () => {
  expect(countered.items.map(({ entryId, addedBy }) => [entryId, addedBy])).toEqual([
    ['ann-0', 'ann'],
    ['bob-0', 'ann'],
    ['bob-1', 'bob'],
  ]);
  expect(countered.items[0].creature).not.toHaveProperty('note');
});

test('endless haggling keeps the latest history, and can still complete', () => {
  let negotiation = proposed;
  for (let round = 0; round < 2 * MAX_HISTORY_EVENTS; round++)
    negotiation = after(negotiation, turnOf(negotiation), 'counter');
  negotiation = after(after(after(negotiation, 'bob', 'accept'), 'bob', 'complete'), 'ann', 'complete');
  expect(negotiation.status).toBe('completed');
  expect(negotiation.history).toHaveLength(MAX_HISTORY_EVENTS);
});
