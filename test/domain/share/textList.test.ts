import { textList } from '@sparedex/domain/share/textList';
import fc from 'fast-check';

import { entryOf, wishOf } from '../../../dev/demo/arrange';
import { randomEntries, randomWishes } from '../../../dev/demo/collections';

const CITY = { id: 1, name: 'Portland', region: 'Oregon', country: 'United States', countryCode: 'US' };
const LINK = 'https://example.com/profile/Mossy';

const stored = (items) => items.map((item, index) => ({ ...item, id: `id${index}`, createdAt: -index }));
const listOf = (entries, wishes) =>
  textList({ entries: stored(entries), wishlist: stored(wishes) }, CITY, LINK);

test('a short list is given whole, best first, without notes', () => {
  const entries = [
    entryOf({ speciesId: 25, cp: 431, level: 18, note: '@everyone **look**' }),
    entryOf({ speciesId: 150, cp: 2300, level: 20, traits: ['purified'], catchYear: 2019 }),
    entryOf({ shiny: true, fastMoveId: 204, chargedMoveIds: [277] }),
  ];
  const wishes = [wishOf({ speciesId: 1 }), wishOf({ speciesId: 94, shinyRequired: true, minLevel: 30 })];
  expect(listOf(entries, wishes)).toEqual({
    detailed: true,
    leftOut: 0,
    text: `Trading in Portland, Oregon

FOR TRADE (3)
- ✨Dragonite · CP 3000 · Level 30 · Dragon Breath, Outrage
- Mewtwo · CP 2300 · Level 20 · Purified, Caught 2019
- Pikachu · CP 431 · Level 18

WISHLIST (2)
- ✨Gengar · Level 30+
- Bulbasaur · Any CP or level

Always up to date: ${LINK}`,
  });
});

test('with nothing listed there is still the city and the link', () => {
  expect(listOf([], []).text).toBe(`Trading in Portland, Oregon\n\nAlways up to date: ${LINK}`);
});

test('details go before any creature does', () => {
  const { text, ...rest } = listOf([...Array(99).fill(entryOf()), entryOf({ shiny: true })], []);
  expect(rest).toEqual({ detailed: false, leftOut: 0 });
  expect(text).toContain(
    'FOR TRADE (100)\n✨Dragonite, Dragonite ×99\n\nFull list, with CP, levels and moves',
  );
});

test('5,000 offers leave room for the wishes', () => {
  const { text } = listOf(randomEntries(5000, 1), [wishOf({ speciesId: 1 }), wishOf({ speciesId: 4 })]);
  expect(text).toMatch(
    /FOR TRADE \(5,000\)\n✨.*, and [\d,]+ more\n\nWISHLIST \(2\)\nBulbasaur, Charmander\n/,
  );
  expect(text.length).toBeGreaterThan(1950);
  expect(text.length).toBeLessThanOrEqual(2000);
});

test('any collection fits one message, ends with the link and accounts for every listing', () => {
  const size = fc.integer({ min: 0, max: 300 });
  fc.assert(
    fc.property(size, size, fc.nat(), (offers, wishes, seed) => {
      const { text, detailed, leftOut } = listOf(randomEntries(offers, seed), randomWishes(wishes, seed));
      expect(text.length).toBeLessThanOrEqual(2000);
      expect(text.endsWith(` ${LINK}`)).toBe(true);

      const lines = text
        .split('\n\n')
        .slice(1, -1)
        .flatMap((section) => section.split('\n').slice(1));
      const parts = detailed ? lines : lines.flatMap((line) => line.split(', '));
      const total = (some) =>
        some.reduce((sum, part) => sum + Number(/(?:×|^and )(\d+)/.exec(part)?.[1] ?? 1), 0);
      expect(total(parts)).toBe(offers + wishes);
      expect(total(parts.filter((part) => part.startsWith('and ')))).toBe(leftOut);
    }),
    { numRuns: 40 },
  );
});
