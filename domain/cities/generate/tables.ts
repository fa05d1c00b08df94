import { fold } from '../../text';
import { LINE, pack, type CityTable, type NameShelves } from '../format';
import { countryName, countryWords, regionAbbreviation, regionOf, searchWords } from './areas';
import type { Choice } from './choices';
import { namesOf, weightOf, type WeightedName } from './names';

/** A region or country typed alone finds its largest cities, after any city of that name. */
const AREA = { weight: -25, cities: 6, minPopulation: 50_000 };

function countryCodesOf(choices: Choice[]): string[] {
  return [...new Set(choices.map(({ place }) => place.countryCode))].sort();
}

export function toCityTable(choices: Choice[]): CityTable {
  const areas = new Map<string, number>();
  const cities = choices.map(({ place, region }) => {
    const area = pack(place.countryCode, region, searchWords(region, regionAbbreviation(place)));
    const position = areas.get(area) ?? areas.size;
    areas.set(area, position);
    return pack(place.id, place.name, position);
  });
  const countries = countryCodesOf(choices).map((code) => [
    code,
    pack(countryName(code), countryWords(code)),
  ]);
  return { countries: Object.fromEntries(countries), areas: [...areas.keys()], cities };
}

export function toNameShelves(choices: Choice[]): NameShelves {
  const countries = new Map(countryCodesOf(choices).map((code) => [code, countryName(code)]));
  const citiesSoFar = new Map<string, number>();
  const areaNames = ({ place }: Choice): WeightedName[] =>
    [regionOf(place), countries.get(place.countryCode) ?? ''].flatMap((area): WeightedName[] => {
      const count = (citiesSoFar.get(place.countryCode + area) ?? 0) + 1;
      citiesSoFar.set(place.countryCode + area, count);
      const isLeading = count === 1 || (count <= AREA.cities && place.population >= AREA.minPopulation);
      return isLeading ? [[fold(area), weightOf(place.population) + AREA.weight]] : [];
    });

  const lines = choices.flatMap((choice, position) => {
    const lightestFirst = [...namesOf(choice), ...areaNames(choice)].sort((one, other) => one[1] - other[1]);
    return [...new Map(lightestFirst)].map(([name, weight]) => ({ name, position, weight }));
  });
  lines.sort((one, other) => other.weight - one.weight);

  const shelves: NameShelves = {};
  for (const { name, position, weight } of lines.filter((line) => line.name !== '')) {
    const initial = name.charAt(0);
    shelves[initial] = (shelves[initial] ?? LINE) + pack(name, position, weight) + LINE;
  }
  return shelves;
}
