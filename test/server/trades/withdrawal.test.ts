import { countServerReads } from '../../support/serverReads';
import { entryIdsOf, inTown, kindsOf } from './town';

test.each([
  ['deleted', { deleted: true }],
  ['unlisted', { tradeable: false }],
  ['reserved elsewhere', { lockedInNegotiationId: 'other' }],
  ['given another CP', { cp: 1001 }],
  ['made shiny', { shiny: true }],
  ['taught other moves', { chargedMoveIds: [83] }],
])(
  'an entry that is %s is withdrawn from each offer, once',
  inTown(async ({ ann, bob, eve, propose, edit, expectNoWrite }, _, change) => {
    const trades = [await propose(ann, bob), await propose(eve, ann)];
    const deliver = await edit(ann.has[0], change);
    await deliver();

    const negotiations = await Promise.all(trades.map(({ read }) => read()));
    expect(negotiations.map(entryIdsOf)).toEqual([[bob.has[0]], [eve.has[0]]]);
    expect(negotiations.map(({ turnOf }) => turnOf)).toEqual([bob.id, eve.id]);
    expect(negotiations[0].history.at(-1)).toMatchObject({
      kind: 'withdraw',
      by: ann.id,
      creature: { cp: 1000 },
    });
    await expectNoWrite(deliver);
  }),
);

test.each([
  ['a new note', {}, { note: 'Raid catch' }],
  ['a move to another city', {}, { cityId: 1, ownerPublic: false }],
  ['the same moves in another order', {}, { chargedMoveIds: [277, 83] }],
  ['an edit of an unlisted entry', { tradeable: false }, { cp: 10 }],
  ['listing an entry', { tradeable: false }, { tradeable: true }],
  ['unlocking an entry', { lockedInNegotiationId: 'other' }, { lockedInNegotiationId: null }],
])(
  '%s costs no read',
  inTown(async ({ ann, edit }, _, start, change) => {
    await edit(ann.has[0], { note: '', ...start });
    expect(await countServerReads(await edit(ann.has[0], change))).toBe(0);
  }),
);

test(
  'a late delivery leaves an entry that has since been offered as it now is',
  inTown(async ({ ann, bob, propose, edit, expectNoWrite }) => {
    const deliver = await edit(ann.has[0], { cp: 1500 });
    await propose(ann, bob);
    await expectNoWrite(deliver);
  }),
);

test.each(['accept', 'decline'])(
  'a delivery after the other trainer chose to %s leaves the items',
  inTown(async ({ ann, bob, propose, edit, expectNoWrite }, action) => {
    const trade = await propose(ann, bob);
    const deliver = await edit(ann.has[0], { tradeable: false });
    await edit(ann.has[0], { tradeable: true });
    await trade.take(bob, action);
    await expectNoWrite(deliver);
  }),
);

test(
  'an emptied side stays open, and can be accepted once a counter refills it',
  inTown(async ({ ann, bob, propose, edit }) => {
    const trade = await propose(ann, bob);
    const deliver = await edit(ann.has[0], { deleted: true });
    await deliver();
    await expect(trade.take(bob, 'accept')).rejects.toThrow('Each side needs 1 to 6');
    await trade.take(bob, 'counter', [ann.has[1], bob.has[0]]);
    await trade.take(ann, 'accept');
    expect(kindsOf(await trade.read())).toEqual(['propose', 'withdraw', 'counter', 'accept']);
  }),
);
