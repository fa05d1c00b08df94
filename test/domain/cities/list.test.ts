import { allCities } from '@sparedex/domain/cities/list';
import { cityArea } from '@sparedex/domain/cities/types';
import { fold } from '@sparedex/domain/text';

const cities = allCities();

test('no published city has been dropped', () => {
  expect(cities.length).toBeGreaterThanOrEqual(48_141);
});

test.each([
  [5746545, 'Portland', 'Oregon', 'United States', 'US'],
  [2950159, 'Berlin', 'Berlin', 'Germany', 'DE'],
  [1566083, 'Ho Chi Minh City', 'Ho Chi Minh City', 'Vietnam', 'VN'],
  [1880252, 'Singapore', '', 'Singapore', 'SG'],
])('%i is %s, and says nothing more of where it is', (id, name, region, country, countryCode) => {
  expect(cities.find((city) => city.id === id)).toStrictEqual({ id, name, region, country, countryCode });
});

test('no two cities share an id or look the same', () => {
  expect(new Set(cities.map(({ id }) => id)).size).toBe(cities.length);
  expect(new Set(cities.map((city) => fold(`${city.name} ${cityArea(city)}`))).size).toBe(cities.length);
});

test.each([
  ['Brooklyn', 5110302],
  ['Bushwick', 5110918],
  ['Islington', 2646003],
  ['Hatsudai', 8573533],
  ['Iztapalapa', 3526683],
])('%s is a district, not a choice', (_, id) => {
  expect(cities.find((city) => city.id === id)).toBeUndefined();
});
