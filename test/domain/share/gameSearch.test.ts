import { speciesById } from '@sparedex/domain/catalog';
import { fillsWish } from '@sparedex/domain/creatures/matching';
import { offerSearch, wishSearch } from '@sparedex/domain/share/gameSearch';
import fc from 'fast-check';

import { entryOf, wishOf } from '../../../dev/demo/arrange';
import { randomEntries } from '../../../dev/demo/collections';

const ALOLAN_VULPIX = 10037;
const dexOf = ({ speciesId }) => speciesById(speciesId).dex;

function holds(term, creature) {
  if (term.startsWith('!')) return !holds(term.slice(1), creature);
  if (term === 'shiny') return creature.shiny;
  if (term === 'traded' || term === 'shadow') return creature.traits.includes(term);
  const [, cp, low, dash, high] = /^(cp)?(\d+)(-)?(\d+)?$/.exec(term);
  const value = cp ? creature.cp : dexOf(creature);
  return value >= Number(low) && value <= Number(dash ? (high ?? Infinity) : low);
}

/** The game's search box: `,` is OR and binds tighter than `&`, which is AND. */
const finds = (search, creature) =>
  search.split('&').every((clause) => clause.split(',').some((term) => holds(term, creature)));

const speciesId = fc.constantFrom(1, 2, 3, 4, 6, 37, ALOLAN_VULPIX);
const cp = fc.constantFrom(10, 499, 500, 501, 1500);
const offer = fc.record({ speciesId, cp, shiny: fc.boolean() }).map(entryOf);
const wish = fc
  .record({ speciesId, minCp: fc.option(cp, { freq: 2 }), shinyRequired: fc.boolean() })
  .map(wishOf);
const collection = fc.array(
  fc
    .tuple(offer, fc.constantFrom([], [], [], ['traded'], ['shadow']))
    .map(([creature, traits]) => ({ ...creature, traits })),
  { minLength: 40 },
);

describe('the search for wishes', () => {
  test.each([
    ['a shiny and any of another', [{ speciesId: 1, shinyRequired: true }, { speciesId: 4 }], '1,4&shiny,4'],
    ['only shinies', [{ speciesId: 1, shinyRequired: true }], '1&shiny'],
    ['neighbours, out of order', [3, 25, 1, 2].map((id) => ({ speciesId: id })), '1-3,25'],
    ['two forms', [{ speciesId: 37 }, { speciesId: ALOLAN_VULPIX, shinyRequired: true }], '37'],
    ['a minimum CP', [{ speciesId: 1, minCp: 500 }, { speciesId: 4 }], '1,4&!1,cp500-'],
  ])('%s', (_, wishes, search) => {
    expect(wishSearch(wishes.map(wishOf))).toBe(`${search}&!traded&!shadow`);
  });

  test('finds exactly the tradeable creatures that fill a wish, forms aside', () => {
    const formless = (item) => ({ ...item, speciesId: dexOf(item) });
    fc.assert(
      fc.property(fc.array(wish, { minLength: 1 }), collection, (wishes, creatures) => {
        const search = wishSearch(wishes);
        expect(creatures.filter((creature) => finds(search, creature))).toEqual(
          creatures.filter(
            (creature) =>
              creature.traits.length === 0 &&
              wishes.some((one) => fillsWish(formless(creature), formless(one))),
          ),
        );
      }),
    );
  });
});

describe('the search for offers', () => {
  test('tells a listed creature from its unlisted twin', () => {
    const offers = [entryOf({ speciesId: 1, cp: 500, shiny: true }), entryOf({ speciesId: 4, cp: 320 })];
    expect(offerSearch(offers)).toBe('1,4&shiny,4&!shiny,1&cp320,cp500&!traded&!shadow');
  });

  test('finds every offer, and nothing of a kind or CP that is not offered', () => {
    fc.assert(
      fc.property(fc.array(offer, { minLength: 1 }), collection, (offers, others) => {
        const search = offerSearch(offers);
        const looksOffered = (creature) =>
          creature.traits.length === 0 &&
          offers.some((one) => dexOf(one) === dexOf(creature) && one.shiny === creature.shiny) &&
          offers.some((one) => one.cp === creature.cp);
        expect([...offers, ...others].filter((creature) => finds(search, creature))).toEqual([
          ...offers,
          ...others.filter(looksOffered),
        ]);
      }),
    );
  });

  test('drops the CPs of a long list, and still finds all of it', () => {
    const offers = randomEntries(800, 1).filter(({ tradeable }) => tradeable);
    const search = offerSearch(offers);
    expect(search).not.toContain('cp');
    expect(offers.filter((one) => !finds(search, one))).toEqual([]);
  });
});

test('there is no search for nothing, since a blank one would find everything', () => {
  expect(wishSearch([])).toBeNull();
  expect(offerSearch([])).toBeNull();
  expect(offerSearch([entryOf({ speciesId: 999_999 })])).toBeNull();
});
