import { readdirSync } from 'node:fs';
import path from 'node:path';

import { allMoves, allSpecies, formsOf } from '@sparedex/domain/catalog';
import { NO_FILTERS } from '@sparedex/domain/search/filters';

import config from '../../server/firestore.indexes.json';
import { isServed, isWithinLimits, singleFieldModes } from '../support/indexPlanner';

const FOLDER = path.join(__dirname, '../../domain/queries');
const BUILDERS = readdirSync(FOLDER)
  .flatMap((file) => Object.entries(jest.requireActual(path.join(FOLDER, file))))
  .filter(([, exported]) => typeof exported === 'function');

const LISTS = ['entries', 'wishlist'];
const EITHER = [false, true];
const [FAST_MOVE, CHARGED_MOVE] = [204, 83];

const idsOf = (rows) => rows.map(({ id }) => id);
const [mostForms] = [...allSpecies()].sort(
  (one, other) => formsOf(other.dex).length - formsOf(one.dex).length,
);

/** Every way to take one value from each list. */
const combinations = (...lists) =>
  lists.reduce((rows, values) => rows.flatMap((row) => values.map((value) => [...row, value])), [[]]);

const searches = combinations(LISTS, [null, mostForms.id], EITHER, [null, FAST_MOVE, CHARGED_MOVE]).map(
  ([list, speciesId, shinyOnly, moveId]) => ({
    cityId: 1,
    filters: { ...NO_FILTERS, list, speciesId, shinyOnly, moveId },
  }),
);
const profileFilters = combinations(EITHER, [
  null,
  { speciesIds: idsOf(allSpecies()), moveIds: idsOf(allMoves()) },
]).map(([shinyOnly, terms]) => ({ shinyOnly, terms }));

/** For each function, arguments that bring out every shape of query it can build, at its largest. */
const EXAMPLES = {
  belongingsQueries: [['ash']],
  bestOffersQuery: [['ash']],
  blockedTrainersQuery: [['ash', 20]],
  blocksQuery: combinations(['blockerId', 'blockedId'], ['ash']),
  changesQuery: combinations(LISTS, ['ash'], [20], [undefined], [undefined, 1]),
  everyConversationQuery: [['ash']],
  everyNegotiationQuery: [['ash']],
  lastEditQuery: combinations(LISTS, ['ash']),
  latestConversationsQuery: [['ash', 20]],
  latestMessagesQuery: [['ash', 'misty', 20]],
  listedQuery: combinations(LISTS, ['ash'], EITHER),
  listingQueries: combinations(['ash'], searches, [20]),
  offersOfEntryQuery: [['entry']],
  openBetweenQuery: [['ash', 'misty']],
  openNegotiationsQuery: [['ash']],
  outdatedItemQueries: combinations(LISTS, ['ash'], [{ cityId: 1, isPublic: true }]),
  pageQueries: combinations(LISTS, ['ash'], profileFilters),
  tradesQuery: [['ash', 20]],
  turnsQuery: [['ash']],
  unreadConversationsQuery: [['ash']],
};

const built = BUILDERS.map(([name, build]) => [
  name,
  (EXAMPLES[name] ?? []).flatMap((args) => build(...args)),
]);

describe('the queries', () => {
  test('each has an example', () => {
    expect(BUILDERS.map(([name]) => name).sort()).toEqual(Object.keys(EXAMPLES).sort());
  });

  test.each(built)("%s has its indexes, and is within Firestore's limits", (_, queries) => {
    expect(queries).not.toEqual([]);
    expect(queries.filter((query) => !isServed(config, query))).toEqual([]);
    expect(queries.filter((query) => !isWithinLimits(query))).toEqual([]);
  });
});

describe('the indexes', () => {
  const servesAll = (change) =>
    built.every(([, queries]) => queries.every((query) => isServed({ ...config, ...change }, query)));
  const without = (index, { indexes }) => ({ indexes: indexes.filter((each) => each !== index) });

  test('no composite index can be spared', () => {
    expect(config.indexes.filter((index) => servesAll(without(index, config)))).toEqual([]);
  });

  test('no single-field index that the file names can be spared', () => {
    const isSpare = (index) =>
      servesAll({
        fieldOverrides: config.fieldOverrides.map((each) => ({ ...each, ...without(index, each) })),
      });
    expect(config.fieldOverrides.filter(({ indexes }) => indexes.some(isSpare))).toEqual([]);
  });

  // An index that starts with a time caps its collection at 500 writes a second.
  test.each([
    ...combinations(LISTS, ['createdAt', 'editedAt', 'updatedAt', 'expiresAt']),
    ...combinations(['negotiations'], ['createdAt', 'updatedAt']),
    ['conversations', 'lastMessageAt'],
    ...combinations(['profiles', 'blocks'], ['createdAt']),
    ['clocks', 'now'],
    ['sendLogs', 'sentAt'],
  ])('none of %s starts with %s', (group, time) => {
    expect(singleFieldModes(config, group, time)).toEqual([]);
    const composites = config.indexes.filter(({ collectionGroup }) => collectionGroup === group);
    expect(composites.map(({ fields }) => fields[0].fieldPath)).not.toContain(time);
  });

  test.each(LISTS)('the tombstones of %s expire', (collectionGroup) => {
    expect(config.fieldOverrides).toContainEqual({
      collectionGroup,
      fieldPath: 'expiresAt',
      ttl: true,
      indexes: [],
    });
  });
});

describe('the planner that judges them', () => {
  /** "a -t" is a ascending, then t descending. */
  const ordering = (text) =>
    text.match(/\S+/g)?.map((word) => [word.replace('-', ''), word[0] === '-' ? 'desc' : 'asc']);
  const composite = (text) => ({
    collectionGroup: 'things',
    queryScope: 'COLLECTION',
    fields: ordering(text).map(([fieldPath, way]) => ({ fieldPath, order: `${way.toUpperCase()}ENDING` })),
  });

  test.each([
    ['equalities merge single-field indexes', 'a ==, b in', '', [], true],
    ['an array condition does not merge them', 'a ==, b array-contains', '', [], false],
    ['an exempt field has none', 'a ==, exempt ==', '', [], false],
    ['one field ranges and orders by itself', 't >', '-t', [], true],
    ['an equality and an order need a composite', 'a ==', '-t', [], false],
    ['which serves them', 'a ==', '-t', ['a -t'], true],
    ['but not in the other direction', 'a ==', 't', ['a -t'], false],
    ['nor with ids the other way', 'a ==', '-t __name__', ['a -t'], false],
    ['nor without the order', 'exempt ==', '', ['exempt t'], false],
    ['nor for an array', 'a array-contains', '-t', ['a -t'], false],
    ['nor with a field that the query leaves open', 'a ==', '-t', ['a b -t'], false],
    ['composites with the same order merge', 'a ==, b ==', 't', ['a t', 'b t'], true],
    ['but not under an inequality', 'a ==, b ==, t >', '', ['a t', 'b t'], false],
    ['which takes one whole index', 'a ==, b ==, t >', '', ['b a t'], true],
  ])('%s', (_, conditions, order, indexes, served) => {
    const fieldOverrides = [{ collectionGroup: 'things', fieldPath: 'exempt', indexes: [] }];
    const where = conditions.split(', ').map((condition) => condition.split(' '));
    const query = { collection: 'things', where, orderBy: ordering(order) };
    expect(isServed({ indexes: indexes.map(composite), fieldOverrides }, query)).toBe(served);
  });

  test.each([
    [1, 30, true],
    [1, 31, false],
    [4, 24, true],
    [4, 25, false],
  ])('%i filters, one with %i values, are within the limits: %s', (filters, values, within) => {
    const where = [['a', 'in', Array(values).fill(1)], ...Array(filters - 1).fill(['b', '==', 1])];
    expect(isWithinLimits({ collection: 'things', where })).toBe(within);
  });
});
