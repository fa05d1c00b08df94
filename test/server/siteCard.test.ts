import { allSpecies } from '@sparedex/domain/catalog';
import { cityFields } from '@sparedex/domain/cities/documents';
import { allCities } from '@sparedex/domain/cities/list';
import { cityLabel } from '@sparedex/domain/cities/types';
import { paths } from '@sparedex/domain/documents';
import { PALETTE } from '@sparedex/domain/look';
import { drawable, FONTS } from '@sparedex/server/site/card/font';
import { PNG } from 'pngjs';
import satori from 'satori';

import { openSite } from '../support/site';

const { db, get, trainerWith } = openSite();

async function cardOf(fields, entries?, wishes?) {
  const { trainerName } = await trainerWith(fields, entries, wishes);
  const { headers, body } = await get(`/card/${trainerName}.png`);
  expect(headers['Content-Type']).toBe('image/png');
  return body;
}

const longest = (items, textOf) => [...items].sort((one, other) => textOf(other).length - textOf(one).length);

test.each([0, 1, 2, 3, 50])(
  'a card of %d creatures with the longest names keeps within its margins',
  async (count) => {
    const [city] = longest(allCities(), cityLabel);
    await db.doc(paths.city(city.id)).set(cityFields(city));
    const species = longest(allSpecies(), ({ name }) => name).slice(0, count);
    const { width, height, data } = PNG.sync.read(
      await cardOf(
        { trainerName: 'W'.repeat(20), cityId: city.id, trainerLevel: 50 },
        species.map(({ id }) => ({ speciesId: id, cp: 9999, level: 49.5, shiny: true })),
        species.map(({ id }) => ({ speciesId: id, minCp: 9999, minLevel: 49.5, shinyRequired: true })),
      ),
    );
    expect([width, height]).toEqual([1200, 630]);

    const inMargin = new Set();
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) {
        const at = 4 * (y * width + x);
        if (x < 38 || x >= width - 38 || y < 16 || y >= height - 16) inMargin.add(data.readUIntBE(at, 3));
      }
    }
    expect([...inMargin]).toEqual([parseInt(PALETTE.page.slice(1), 16)]);
  },
);

describe('what a card shows', () => {
  const strong = Array.from({ length: 45 }, (_, index) => ({ speciesId: index + 1, cp: 3000 - index }));
  const weak = { speciesId: 60, cp: 10 };

  test.each([
    ['a note with markup', [{}], [{ note: '</text><image href="x"/><b>&' }], false],
    [
      'a creature that is not for trade',
      [{}],
      [{}, { speciesId: 150, shiny: true, tradeable: false }],
      false,
    ],
    [
      'which weak creature is last of many',
      [...strong, weak],
      [...strong, { ...weak, speciesId: 61 }],
      false,
    ],
    [
      'which shiny is last of many',
      [...strong, { ...weak, shiny: true }],
      [...strong, { ...weak, speciesId: 61, shiny: true }],
      true,
    ],
  ])('%s', async (_, some, others, shows) => {
    const one = await cardOf({ trainerName: 'Twin' }, some);
    const other = await cardOf({ trainerName: 'Twin' }, others);
    expect(!one.equals(other)).toBe(shows);
  });
});

test.each([
  ['Nidoran♀', 'Nidoran (Female)'],
  ['Flabébé', 'Flabébé'],
  ['Łódź', 'Łódź'],
  ['Hải Dương', 'Hai Duong'],
])('%s is drawn as %s', (name, drawn) => {
  expect(drawable(name)).toBe(drawn);
});

test('the font has every letter that a species or a city needs', async () => {
  const names = [...allSpecies().map(({ name }) => name), ...allCities().map(cityLabel)];
  const children = [...new Set(drawable(names.join('')))].join(' ');
  const loadAdditionalAsset = jest.fn(async () => []);
  await satori({ type: 'div', props: { children } }, { width: 1200, fonts: FONTS, loadAdditionalAsset });
  expect(loadAdditionalAsset.mock.calls).toEqual([]);
});
