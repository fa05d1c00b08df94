import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { fold } from '../../text';
import { LINE, pack, type CityTable, type NameShelves } from '../format';
import { countryName, countryWords, regionOf, regionWords } from './areas';
import { readPlaces } from './places';

const places = readPlaces()
  .filter((place) => place.population >= 5000 && !/^PPL(X|A5|H|Q|W|CH)$/.test(place.featureCode))
  .sort((one, other) => other.population - one.population);
const table: CityTable = { countries: {}, areas: [], cities: [] };
const shelves: NameShelves = {};
const areas = new Map<string, number>();
places.forEach((place, position) => {
  table.countries[place.countryCode] ??= pack(
    countryName(place.countryCode),
    countryWords(place.countryCode),
  );
  const area = pack(place.countryCode, regionOf(place), regionWords(regionOf(place), place));
  if (!areas.has(area)) areas.set(area, table.areas.push(area) - 1);
  table.cities.push(pack(place.id, place.name, areas.get(area) ?? 0));
  const name = fold(place.name);
  const line = pack(name, position, Math.round(10 * Math.log10(place.population)));
  shelves[name.charAt(0)] = (shelves[name.charAt(0)] ?? LINE) + line + LINE;
});
writeFileSync(path.join(__dirname, '../data/cities.json'), JSON.stringify(table));
writeFileSync(path.join(__dirname, '../data/names.json'), JSON.stringify(shelves));
