import { formsOf } from '@sparedex/domain/catalog';
import { paths } from '@sparedex/domain/documents';
import { PAGE_SIZE } from '@sparedex/domain/limits';
import { NO_FILTERS } from '@sparedex/domain/search/filters';

import { addEntries, addWishes, CITY_IDS, entryOf, makeProfile } from '../../dev/demo/arrange';
import { search as searchFunction } from '../../server/search';
import { openCursor, sealCursor } from '../../server/search/cursor';
import { ROWS_PER_CALL, searchPage } from '../../server/search/scan';
import { block, callOf } from '../support/chat';
import { countServerReads } from '../support/serverReads';
import { freshDatabase } from '../support/stack';

const [VULPIX, ALOLAN_VULPIX, DRAGONITE, UNOWN] = [37, 10037, 149, 201];
const [DRAGON_BREATH, DRAGON_CLAW, OUTRAGE] = [204, 83, 277];

let db, me, owner;
beforeEach(async () => {
  db = freshDatabase();
  [me, owner] = await Promise.all([makeProfile(db), makeProfile(db)]);
});
afterEach(() => db.terminate());

const times = (count, fields = {}) => Array(count).fill(fields);
const range = (from, to) => ({ from, to });
const idsOf = ({ results }) => results.map(({ item }) => item.id);

const search = (filters = {}, rest = {}, caller = me) =>
  searchPage(
    { db, uid: caller.id, signedInAt: 0 },
    { cityId: CITY_IDS.Portland, filters: { ...NO_FILTERS, ...filters }, cursor: null, ...rest },
  );

async function allPages(filters = {}) {
  const pages = [await search(filters)];
  while (pages.at(-1).cursor) pages.push(await search(filters, { cursor: pages.at(-1).cursor }));
  return pages;
}

async function namesFound(add, items, filters) {
  const ids = await add(db, owner, Object.values(items));
  return idsOf(await search(filters)).map((id) => Object.keys(items)[ids.indexOf(id)]);
}

describe('filters', () => {
  const entries = {
    weak: { cp: 1000, level: 24.5, fastMoveId: DRAGON_BREATH },
    shiny: { cp: 1500, level: 25, shiny: true, chargedMoveIds: [DRAGON_CLAW, OUTRAGE] },
    strong: { cp: 3500, level: 35.5 },
    vulpix: { speciesId: VULPIX, cp: 500, level: 35 },
    alolan: { speciesId: ALOLAN_VULPIX, cp: 400, level: 20, shiny: true },
    kept: { tradeable: false },
  };

  test.each([
    ['nothing, newest first', {}, ['weak', 'shiny', 'strong', 'vulpix', 'alolan']],
    ['species', { speciesId: DRAGONITE }, ['weak', 'shiny', 'strong']],
    ['every form', { speciesId: VULPIX }, ['vulpix', 'alolan']],
    ['the default form', { speciesId: VULPIX, allForms: false }, ['vulpix']],
    ['another form', { speciesId: ALOLAN_VULPIX, allForms: false }, ['alolan']],
    ['a species of a newer catalog', { speciesId: 9999 }, []],
    ['level, ends included', { level: range(25, 35) }, ['shiny', 'vulpix']],
    ['lowest CP', { cp: range(1500, null) }, ['shiny', 'strong']],
    ['highest CP', { cp: range(null, 500) }, ['vulpix', 'alolan']],
    ['shiny', { shinyOnly: true }, ['shiny', 'alolan']],
    ['fast move', { moveId: DRAGON_BREATH }, ['weak']],
    ['second charged move', { moveId: OUTRAGE }, ['shiny']],
    ['species and shiny', { speciesId: DRAGONITE, shinyOnly: true }, ['shiny']],
    ['species and move', { speciesId: DRAGONITE, moveId: DRAGON_BREATH }, ['weak']],
    ['move and shiny', { moveId: DRAGON_BREATH, shinyOnly: true }, []],
  ])('storage by %s', async (_, filters, expected) => {
    expect(await namesFound(addEntries, entries, filters)).toEqual(expected);
  });

  const wishes = {
    any: {},
    shiny: { shinyRequired: true },
    strong: { minCp: 3000, minLevel: 30 },
    moves: { wantedMoveIds: [DRAGON_BREATH, OUTRAGE] },
    alolan: { speciesId: ALOLAN_VULPIX },
  };

  test.each([
    ['every form', { speciesId: VULPIX }, ['alolan']],
    ['one form', { speciesId: VULPIX, allForms: false }, []],
    ['shiny', { shinyOnly: true }, ['shiny']],
    ['species and shiny', { speciesId: DRAGONITE, shinyOnly: true }, ['shiny']],
    ['move', { moveId: DRAGON_BREATH }, ['moves']],
    ['species and move', { speciesId: DRAGONITE, moveId: OUTRAGE }, ['moves']],
    ['tops that reach the minimums', { level: range(1, 30), cp: range(10, 3000) }, Object.keys(wishes)],
    ['ranges above the minimums', { level: range(40, null), cp: range(4000, null) }, Object.keys(wishes)],
    ['a level below the minimum', { level: range(null, 29.5) }, ['any', 'shiny', 'moves', 'alolan']],
    ['a CP below the minimum', { cp: range(null, 2999) }, ['any', 'shiny', 'moves', 'alolan']],
  ])('wishlists by %s', async (_, filters, expected) => {
    expect(await namesFound(addWishes, wishes, { list: 'wishlist', ...filters })).toEqual(expected);
  });

  test('a result holds the listing and the live name, and only in its own city', async () => {
    const [id] = await addEntries(db, owner, [{}]);
    await db.doc(paths.profile(owner.id)).update({ trainerName: 'Renamed' });
    const item = { id, ...entryOf(), createdAt: expect.any(Number), lockedInNegotiationId: null };
    expect(await search()).toEqual({
      results: [{ list: 'entries', item, trainerName: 'Renamed' }],
      cursor: null,
    });
    expect(await search({}, { cityId: CITY_IDS.London })).toEqual({ results: [], cursor: null });
  });
});

describe.each([
  ['entries', addEntries],
  ['wishlist', addWishes],
])('who is left out of %s', (list, add) => {
  const profile = () => db.doc(paths.profile(owner.id));

  test.each([
    ['has just gone private', () => profile().update({ isPublic: false })],
    ['has just moved', () => profile().update({ cityId: CITY_IDS.Tokyo })],
    ['is being deleted', () => profile().delete()],
    ['blocks the searcher', () => block(db, owner, me)],
    ['is blocked by the searcher', () => block(db, me, owner)],
  ])('a trainer who %s', async (_, hide) => {
    await add(db, owner, [{}]);
    const others = await add(db, await makeProfile(db), [{}]);
    expect(idsOf(await search({ list }))).toHaveLength(2);
    await hide();
    expect(idsOf(await search({ list }))).toEqual(others);
  });

  test('the searcher, whose own rows cost no reads', async () => {
    const others = await add(db, owner, [{}]);
    await add(db, me, times(50));
    expect(idsOf(await search({ list }))).toEqual(others);
    expect(await countServerReads(() => search({ list }))).toBe(5);
  });
});

describe('paging', () => {
  test('neither skips nor repeats rows made in the same millisecond', async () => {
    const twins = times(25, { createdAt: 1000 });
    const ids = [
      ...(await addEntries(db, owner, twins)),
      ...(await addEntries(db, await makeProfile(db), twins)),
    ];
    const pages = await allPages();
    expect(pages.map(({ results }) => results.length)).toEqual([20, 20, 10]);
    expect(pages.flatMap(idsOf).sort()).toEqual(ids.sort());
  });

  test('keeps the order across more forms than one query holds', async () => {
    const forms = formsOf(UNOWN).map(({ id }) => ({ speciesId: id }));
    const ids = await addEntries(db, owner, [...forms, ...forms].reverse());
    expect((await allPages({ speciesId: UNOWN })).flatMap(idsOf)).toEqual(ids);
  });

  test('fills each page when few rows pass', async () => {
    const passes = (index) => index > 40 && index % 3 === 0;
    const ids = await addEntries(
      db,
      owner,
      times(150).map((_, index) => ({ level: passes(index) ? 40 : 30 })),
    );
    const pages = await allPages({ level: range(40, null) });
    expect(pages.map(({ results }) => results.length)).toEqual([20, 16]);
    expect(pages.flatMap(idsOf)).toEqual(ids.filter((_, index) => passes(index)));
  });

  test('a call stops at its share of hidden rows, with a cursor that names none and leads on', async () => {
    const wanted = await addEntries(db, await makeProfile(db), [{ createdAt: 1 }]);
    const hidden = await addEntries(db, owner, times(ROWS_PER_CALL + 50));
    await block(db, owner, me);

    const [first, ...rest] = await allPages();
    expect(first.results).toEqual([]);
    const told = first.cursor + Buffer.from(first.cursor, 'base64url').toString('latin1');
    expect([owner.id, owner.trainerName, ...hidden].filter((secret) => told.includes(secret))).toEqual([]);
    expect(rest.flatMap(idsOf)).toEqual(wanted);
    expect(await countServerReads(search)).toBe(ROWS_PER_CALL + 3);
  });

  test('a cursor outlives its row, and serves only the trainer who got it', async () => {
    const ids = await addEntries(db, owner, times(PAGE_SIZE + 1));
    const { cursor } = await search();
    await db.doc(paths.item('entries', ids[PAGE_SIZE - 1])).delete();
    expect(idsOf(await search({}, { cursor }))).toEqual(ids.slice(PAGE_SIZE));
    await expect(search({}, { cursor }, await makeProfile(db))).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });

  test('concurrent first searches agree on one cursor key', async () => {
    const call = callOf(db, me);
    const positions = Array.from({ length: 80 }, (_, createdAt) => [createdAt, owner.id, 'entry']);
    const cursors = await Promise.all(positions.map((position) => sealCursor(call, position)));
    expect(await Promise.all(cursors.map((cursor) => openCursor(call, cursor)))).toEqual(positions);
  });

  test('a page by city and species reads at most 50 documents, with 20 owners and 3 blocked among them', async () => {
    const owners = await Promise.all(times(30).map(() => makeProfile(db)));
    await Promise.all(
      owners.map((each, index) => addEntries(db, each, [{ createdAt: 100 - index }, { speciesId: VULPIX }])),
    );
    await Promise.all(owners.slice(0, 3).map((each) => block(db, me, each)));
    // An instance reads the cursor key once, on its first search.
    await search();
    const reads = await countServerReads(async () => {
      expect(idsOf(await search({ speciesId: DRAGONITE }))).toHaveLength(PAGE_SIZE);
    });
    expect(reads).toBeLessThanOrEqual(50);
  });
});

describe('refusals', () => {
  test.each([
    ['another collection', { list: 'blocks' }, {}, /list/],
    ['a species by name', { speciesId: 'Dragonite' }, {}, /speciesId/],
    ['a level out of range', { level: range(0, 51) }, {}, /Level must be from 1 to 50/],
    ['a range backwards', { cp: range(2000, 1000) }, {}, /lower to the higher/],
    ['no city', {}, { cityId: null }, /cityId/],
    ['no filters', {}, { filters: undefined }, /filters/],
    ['an empty cursor', {}, { cursor: '' }, /Start it again/],
    ['a made-up cursor', {}, { cursor: 'A'.repeat(208) }, /Start it again/],
    ['an oversized cursor', {}, { cursor: 'A'.repeat(100_000) }, /cursor/],
  ])('%s', async (_, filters, rest, message) => {
    await expect(search(filters, rest)).rejects.toMatchObject({
      code: 'invalid-argument',
      message: expect.stringMatching(message),
    });
  });

  test('a visitor', async () => {
    await expect(searchFunction.run({ data: {} })).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('a deleted account', async () => {
    await db.doc(paths.profile(me.id)).delete();
    await expect(search()).rejects.toMatchObject({ code: 'failed-precondition' });
  });
});
