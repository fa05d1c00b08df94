import { paths } from '@sparedex/domain/documents';
import { MAX_OPEN_NEGOTIATIONS_PER_PAIR } from '@sparedex/domain/trades/limits';

import { negotiate } from '../../../server/trades';
import { inTown } from './town';

const NO_CONTACT = ['permission-denied', "You can't contact this trainer."];
const UNAVAILABLE = ['permission-denied', 'Negotiation unavailable'];
const LAPSED = ['failed-precondition', 'Dragonite, CP 1000, level 30 has changed or is no longer available.'];

const expectRefused = (town, call, [code, message]) =>
  town.expectNoWrite(() =>
    expect(call()).rejects.toMatchObject({ code, message: expect.stringContaining(message) }),
  );

const block = ({ db }, blocker, blocked) => db.doc(paths.block(blocker.id, blocked.id)).set({});
const profile = ({ db }, { id }) => db.doc(paths.profile(id));

test(
  'a visitor is refused',
  inTown(async (town) => {
    const data = await town.proposal();
    await expectRefused(town, async () => negotiate.run({ data }), ['unauthenticated', 'Sign in']);
  }),
);

test.each([
  ['to a trainer who blocked the caller', (town) => block(town, town.bob, town.ann), NO_CONTACT],
  ['to a trainer whom the caller blocked', (town) => block(town, town.ann, town.bob), NO_CONTACT],
  ['to a private trainer', (town) => profile(town, town.bob).update({ isPublic: false }), NO_CONTACT],
  ['to a deleted trainer', (town) => profile(town, town.bob).delete(), NO_CONTACT],
  [
    'from a deleted trainer',
    (town) => profile(town, town.ann).delete(),
    ['failed-precondition', 'Set up your profile'],
  ],
  ['of an unlisted entry', ({ edit, ann }) => edit(ann.has[0], { tradeable: false }), LAPSED],
  ['for a deleted entry', ({ edit, bob }) => edit(bob.has[0], { deleted: true }), LAPSED],
  ['for a reserved entry', ({ edit, bob }) => edit(bob.has[0], { lockedInNegotiationId: 'other' }), LAPSED],
  ['for an entry edited since it was picked', ({ edit, bob }) => edit(bob.has[0], { cp: 10 }), LAPSED],
])(
  'a proposal %s is refused',
  inTown(async (town, _, arrange, refusal) => {
    const request = await town.proposal();
    await town.send(town.ann, { ...request, negotiationId: 'allowed-twin' });
    await arrange(town);
    await expectRefused(town, () => town.send(town.ann, request), refusal);
  }),
);

const invalid = (message) => ['invalid-argument', message];
const withItem = (change) => (request, town) => ({
  ...request,
  items: [request.items[0], { ...request.items[1], ...change(request.items[1], town) }],
});

test.each([
  ['nothing', () => null, invalid('required')],
  ['text', () => 'propose', invalid('must be a `object`')],
  ['an unknown action', (request) => ({ ...request, action: 'steal' }), invalid('action must be one of')],
  ['a path for an id', (request) => ({ ...request, negotiationId: 'a/b/c' }), invalid('is not an id')],
  ['an oversized id', (request) => ({ ...request, counterpartId: 'x'.repeat(41) }), invalid('is not an id')],
  ['no items', (request) => ({ ...request, items: undefined }), invalid('items is a required field')],
  ['a null item', (request) => ({ ...request, items: [null] }), invalid('items[0]')],
  [
    '50,000 items',
    (request) => ({ ...request, items: Array(50_000).fill(request.items[0]) }),
    invalid('12 items'),
  ],
  ['an acceptance of no revision', (request) => ({ ...request, action: 'accept' }), invalid('revision')],
  ['a CP as text', withItem(({ creature }) => ({ creature: { ...creature, cp: '1000' } })), invalid('cp')],
  [
    'a proposal to oneself',
    (request, { ann }) => ({ ...request, counterpartId: ann.id }),
    invalid('yourself'),
  ],
  ['an entry that never was', withItem(() => ({ entryId: 'missing' })), LAPSED],
  [
    "a third trainer's entry as the counterpart's",
    withItem((_, { eve }) => ({ entryId: eve.has[0] })),
    LAPSED,
  ],
  [
    'an empty side',
    (request) => ({ ...request, items: [request.items[0]] }),
    ['failed-precondition', 'Each side'],
  ],
  ['a step of a negotiation that never was', (request) => ({ ...request, action: 'decline' }), UNAVAILABLE],
])(
  'sending %s is refused',
  inTown(async (town, _, spoil, refusal) => {
    const request = await town.proposal();
    await expectRefused(town, () => town.send(town.ann, spoil(request, town)), refusal);
    await town.send(town.ann, request);
  }),
);

test(
  'a third trainer can take no step, nor reuse the id',
  inTown(async (town) => {
    const { ann, bob, eve, propose, proposal, send } = town;
    const request = { ...(await proposal()), negotiationId: (await propose(bob, ann)).id, revision: 1 };
    for (const action of ['propose', 'counter', 'accept', 'decline', 'cancel', 'complete'])
      await expectRefused(town, () => send(eve, { ...request, action }), UNAVAILABLE);
    await send(ann, { ...request, action: 'accept' });
  }),
);

test(
  'a blocked party can only cancel, whichever counterpart they name',
  inTown(async (town) => {
    const { ann, bob, eve, propose, send } = town;
    const trade = await propose(ann, bob);
    await block(town, ann, bob);
    for (const action of ['counter', 'accept', 'decline', 'complete'])
      await expectRefused(town, () => trade.take(bob, action, [ann.has[1], bob.has[0]]), NO_CONTACT);
    const disguised = { action: 'accept', negotiationId: trade.id, counterpartId: eve.id, revision: 1 };
    await expectRefused(town, () => send(bob, disguised), UNAVAILABLE);

    await trade.take(bob, 'cancel');
    expect((await trade.read()).status).toBe('cancelled');
  }),
);

test(
  'one proposal too many to the same trainer is refused until another ends',
  inTown(async (town) => {
    const { ann, bob, propose } = town;
    let last;
    for (let count = 0; count < MAX_OPEN_NEGOTIATIONS_PER_PAIR; count++) last = await propose(ann, bob);
    await expectRefused(town, () => propose(ann, bob), ['resource-exhausted', 'Finish or cancel one first']);
    await last.take(ann, 'cancel');
    await propose(ann, bob);
  }),
);
