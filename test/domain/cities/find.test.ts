import { findCities } from '@sparedex/domain/cities/find';
import { allCities } from '@sparedex/domain/cities/list';
import { cityArea, cityLabel } from '@sparedex/domain/cities/types';
import fc from 'fast-check';

const labels = (text: string, limit?: number) => findCities(text, limit).map(cityLabel);

describe.each<[string, [string, string][]]>([
  [
    'the largest city that starts so',
    [
      ['portl', 'Portland, Oregon'],
      ['lon', 'London, England'],
      ['new', 'New York City, New York'],
      ['san j', 'San Jose, California'],
    ],
  ],
  [
    'a whole name before a larger city that only contains it',
    [
      ['bath', 'Bath, England'],
      ['york', 'York, England'],
      ['richmond', 'Richmond, Virginia'],
      ['venice', 'Venice, Veneto'],
    ],
  ],
  [
    'a name in any case, without accents or punctuation',
    [
      ['sao paulo', 'São Paulo, Brazil'],
      ['  SÃO   PAULO ', 'São Paulo, Brazil'],
      ['Koln', 'Köln, North Rhine-Westphalia'],
      ['zurich', 'Zürich, Switzerland'],
      ['winston salem', 'Winston-Salem, North Carolina'],
      ['st louis', 'St. Louis, Missouri'],
      ['saint louis', 'St. Louis, Missouri'],
      ['ft worth', 'Fort Worth, Texas'],
    ],
  ],
  [
    'local and everyday names',
    [
      ['München', 'Munich, Bavaria'],
      ['cologne', 'Köln, North Rhine-Westphalia'],
      ['den haag', 'The Hague, South Holland'],
      ['東京', 'Tokyo, Japan'],
      ['서울', 'Seoul, South Korea'],
      ['Москва', 'Moscow, Russia'],
      ['กรุงเทพ', 'Bangkok, Thailand'],
      ['nyc', 'New York City, New York'],
      ['vegas', 'Las Vegas, Nevada'],
      ['saigon', 'Ho Chi Minh City, Vietnam'],
    ],
  ],
  [
    'a name with its region or country',
    [
      ['portland maine', 'Portland, Maine'],
      ['portland mai', 'Portland, Maine'],
      ['portland, or', 'Portland, Oregon'],
      ['Portland, ME, USA', 'Portland, Maine'],
      ['portland australia', 'Portland, Victoria'],
      ['london on', 'London, Ontario'],
      ['newcastle nsw', 'Newcastle, New South Wales'],
      ['newcastle uk', 'Newcastle upon Tyne, England'],
      ['cordoba españa', 'Córdoba, Andalusia'],
      ['recife pe', 'Recife, Pernambuco'],
      ['frankfurt germany', 'Frankfurt am Main, Hesse'],
      ['japan', 'Tokyo, Japan'],
    ],
  ],
  [
    "a district's city",
    [
      ['Brooklyn', 'New York City, New York'],
      ['brooklyn ny', 'New York City, New York'],
      ['Bushwick', 'New York City, New York'],
      ['Islington', 'London, England'],
      ['Hatsudai', 'Tokyo, Japan'],
      ['Shibuya', 'Tokyo, Japan'],
      ['Iztapalapa', 'Mexico City, Mexico'],
      ['Van Nuys', 'Los Angeles, California'],
      ['North York', 'Toronto, Ontario'],
      ['Kreuzberg', 'Berlin, Germany'],
      ['Mokotów', 'Warsaw, Mazovia'],
      ['Üsküdar', 'Istanbul, Türkiye'],
      ['Izmaylovo', 'Moscow, Russia'],
      ['Soweto', 'Johannesburg, Gauteng'],
      ['Kowloon', 'Hong Kong'],
      ['Parramatta', 'Sydney, New South Wales'],
      ['Manukau', 'Auckland, New Zealand'],
    ],
  ],
  [
    'a city beside a larger one',
    [
      ['Jersey City', 'Jersey City, New Jersey'],
      ['Hoboken', 'Hoboken, New Jersey'],
      ['Santa Monica', 'Santa Monica, California'],
      ['Cambridge, Massachusetts', 'Cambridge, Massachusetts'],
      ['kansas city ks', 'Kansas City, Kansas'],
      ['Mississauga', 'Mississauga, Ontario'],
      ['Salford', 'Salford, England'],
      ['Kawasaki', 'Kawasaki, Kanagawa'],
      ['Musashino', 'Musashino, Tokyo'],
      ['Guarulhos', 'Guarulhos, São Paulo'],
      ['Shah Alam', 'Shah Alam, Selangor'],
    ],
  ],
])('finds %s', (_, cases) => {
  test.each(cases)('%s is %s', (text, label) => {
    expect(labels(text)[0]).toBe(label);
  });
});

test('a region leaves out the namesakes elsewhere', () => {
  expect(labels('portland oregon')).toEqual(['Portland, Oregon']);
});

test.each(['', '  ', '|', '\n', 'zzzqqq', 'portland narnia', '__proto__ x', 'a '.repeat(5000)])(
  'finds nothing for case %#',
  (text) => {
    expect(labels(text)).toEqual([]);
  },
);

test('gives each city once, up to the limit', () => {
  expect(new Set(findCities('s', 30).map(({ id }) => id)).size).toBe(30);
});

test('any city is found by the words of its own row', () => {
  const cities = allCities();
  fc.assert(
    fc.property(fc.noBias(fc.nat(cities.length - 1)), (position) => {
      const city = cities[position]!;
      expect(findCities(`${city.name}, ${cityArea(city)}`)).toContainEqual(city);
    }),
    { numRuns: 300 },
  );
});
