import { allMoves, allSpecies, moveById, speciesById } from '@sparedex/domain/catalog';
import { moveIdsOf } from '@sparedex/domain/creatures/moves';
import { readPage } from '@sparedex/domain/showcase/read';
import { filterListings } from '@sparedex/domain/showcase/search';

import { randomEntries, randomWishes } from '../../dev/demo/collections';
import { countServerReads } from '../support/serverReads';
import { openSite } from '../support/site';

const { get, trainerWith } = openSite();

const POOL = allSpecies().filter(({ dex }) => [6, 25, 37, 147, 148, 149, 201, 230, 283, 373].includes(dex));

// Each listing has a CP of its own, by which a page shows which it is. Many share a time, as imported ones do.
const entries = randomEntries(260, 7, POOL).map((entry, index) => ({
  ...entry,
  cp: 100 + index,
  createdAt: 1000 - Math.floor(index / 50),
}));
const wishes = randomWishes(90, 8, POOL).map((wish, index) => ({ ...wish, minCp: 100 + index }));
const LISTED = { entries: entries.filter(({ tradeable }) => tradeable), wishlist: wishes };

const cpsOn = ({ body }) => [...body.matchAll(/CP (?:<b>)?(\d+)/g)].map(([, cp]) => Number(cp));
const nextOf = ({ body }) => /rel="next" href="([^"#]*)/.exec(body)?.[1].replaceAll('&amp;', '&');

async function walk(name, first) {
  const pages = [];
  for (let query = first; query; query = nextOf(pages.at(-1)))
    pages.push(await get(`/profile/${name}${query}`));
  return pages.map(cpsOn);
}

beforeAll(() => trainerWith({ trainerName: 'Many' }, entries, wishes));

describe.each(['entries', 'wishlist'])('the pages of %s hold every match once', (list) => {
  const named = (pattern) => (item) => pattern.test(speciesById(item.speciesId).name);
  const knowing = (pattern) => (item) =>
    (item.wantedMoveIds ?? moveIdsOf(item)).some((id) => pattern.test(moveById(id).name));
  const shiny = (item) => item.shiny ?? item.shinyRequired;
  const cpOf = (item) => item.cp ?? item.minCp;

  test.each([
    ['no filter', '', false, () => true],
    ['shiny only', '', true, shiny],
    ['a name', 'PIKA', false, named(/Pikachu/)],
    ['a number, with its forms', '#037', false, named(/Vulpix/)],
    ['more forms than one query takes', 'unown', false, named(/Unown/)],
    ['those, shiny', 'unown', true, (item) => shiny(item) && named(/Unown/)(item)],
    [
      'names, fast moves and charged moves at once',
      'dragon',
      false,
      (item) => named(/Dragon/)(item) || knowing(/Dragon/)(item),
    ],
    ['a typo', 'charzard', false, named(/Charizard/)],
  ])('%s', async (_, text, shinyOnly, matches) => {
    const expected = LISTED[list].filter(matches).map(cpOf);
    expect(expected).not.toEqual([]);
    const pages = await walk('Many', `?${new URLSearchParams({ list, q: text, shiny: Number(shinyOnly) })}`);
    expect(pages.flat().sort()).toEqual(expected);
    expect(pages).toHaveLength(Math.ceil(expected.length / 24));
    expect(filterListings(LISTED[list], { list, text, shinyOnly }).map(cpOf)).toEqual(expected);
  });
});

test.each([
  [24, [24]],
  [25, [24, 1]],
])('%d listings make pages of %j, newest first', async (count, sizes) => {
  const cps = Array.from({ length: count }, (_, index) => 100 + index);
  const { trainerName } = await trainerWith(
    {},
    cps.map((cp) => ({ cp })),
  );
  const pages = await walk(trainerName, '?');
  expect(pages.map((page) => page.length)).toEqual(sizes);
  expect(pages.flat()).toEqual(cps);
});

test.each([
  ['q=mewtwo', 'Nothing matches'],
  ['q=zzzzzz', 'Nothing matches'],
  ['q=a', 'Type a little more'],
  ['list=entries&after=0_a', 'Nothing more'],
])('?%s says "%s"', async (query, message) => {
  const page = await get(`/profile/Many?${query}`);
  expect(cpsOn(page)).toEqual([]);
  expect(page.body).toContain(message);
});

test('the first three letters of any name are enough to search by', async () => {
  const nothing = { read: async () => [] };
  const tooBroad = [];
  for (const text of new Set([...allSpecies(), ...allMoves()].map(({ name }) => name.slice(0, 3))))
    if ((await readPage(nothing, 'owner', { list: 'entries', text, shinyOnly: false })).tooBroad)
      tooBroad.push(text);
  expect(tooBroad).toEqual([]);
});

test.each([
  ['no parameters', '', 55],
  ['a page size of its own', 'limit=5000&pageSize=5000&page=9', 55],
  ['one list', 'list=entries', 30],
  ['a letter', 'q=a', 5],
  ['a very long search', `q=${'dragon+'.repeat(1000)}`, 5],
  ['a wide search', 'q=un', 305],
])('a request with %s reads a bounded number of documents', async (_, query, most) => {
  expect(await countServerReads(() => get(`/profile/Many?${query}`))).toBeLessThanOrEqual(most);
});
