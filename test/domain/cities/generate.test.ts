import { citiesOf } from '@sparedex/domain/cities/format';
import { chooseCities } from '@sparedex/domain/cities/generate/choices';
import type { Place } from '@sparedex/domain/cities/generate/places';
import { toCityTable } from '@sparedex/domain/cities/generate/tables';
import { cityLabel, type City } from '@sparedex/domain/cities/types';

const place = (id: number, name: string, population: number, km: number, rest?: Partial<Place>): Place => ({
  id,
  name,
  population,
  otherNames: [],
  latitude: 40 + km / 111,
  longitude: -83,
  featureCode: 'PPL',
  countryCode: 'US',
  divisions: ['OH', '049', String(id)],
  region: 'Ohio',
  county: 'Franklin County',
  ...rest,
});

const generate = (places: Place[], published: City[] = [], limits = {}) =>
  citiesOf(toCityTable(chooseCities(places, published, limits)));

const columbus = place(1, 'Columbus', 900_000, 0);
const bexley = place(2, 'Bexley', 13_000, 5);

describe.each<[string, Partial<Place>]>([
  ['is marked as a district', { featureCode: 'PPLX' }],
  ["shares the city's municipality", { divisions: columbus.divisions }],
  ['is abandoned', { featureCode: 'PPLQ' }],
  ['has fewer than 5,000 people', { population: 4999 }],
])('a town that %s', (_, change) => {
  const places = [columbus, { ...bexley, ...change }];

  test('does not become a choice', () => {
    expect(generate(places).map(({ id }) => id)).toEqual([1]);
  });

  test('stays a choice once it has been published', () => {
    expect(generate(places, generate([columbus, bexley])).map(({ id }) => id)).toEqual([1, 2]);
  });
});

test('a published city outlives its removal from GeoNames, refresh after refresh', () => {
  const published = generate([columbus, bexley]);
  expect(generate([columbus], generate([columbus], published))).toEqual(published);
});

test('a renamed city keeps its id', () => {
  const [, renamed] = generate([columbus, { ...bexley, name: 'New Bexley' }], generate([columbus, bexley]));
  expect(renamed).toMatchObject({ id: 2, name: 'New Bexley' });
});

test('namesakes in one region are told apart, and a place listed twice is one choice', () => {
  const oakwoods = [100, 200, 300, 101].map((km, index) => place(10 + index, 'Oakwood', 9000 - index, km));
  expect(generate([columbus, ...oakwoods]).map(cityLabel)).toEqual([
    'Columbus, Ohio',
    'Oakwood, Ohio',
    'Oakwood, Franklin County, Ohio',
    'Oakwood, near Columbus, Ohio',
  ]);
});

test('listed limits fold what the codes cannot, and a listed city that is missing stops the run', () => {
  expect(generate([columbus, bexley], [], { 'US Columbus': { divisions: ['US.OH.049'] } })).toHaveLength(1);
  expect(() => generate([bexley], [], { 'US Columbus': {} })).toThrow('"US Columbus"');
});
