import type { City } from './types';

/** The layout of the generated files in `data/`: lines of text, unpacked only when a city is shown. */
export interface CityTable {
  /** By country code: `name|search words`. */
  countries: Record<string, string>;
  /** `country code|region|search words` */
  areas: string[];
  /** `id|name|position in areas`, largest first. */
  cities: string[];
}

/**
 * Every folded name that finds a city, shelved by its first character. A shelf is one string of
 * `\nname|position in cities|weight` lines, heaviest first, so a search is a few calls of `indexOf`.
 */
export type NameShelves = Record<string, string>;

export const FIELD = '|';
export const LINE = '\n';
const RADIX = 36;

export function pack(...fields: (string | number)[]): string {
  return fields.map((field) => (typeof field === 'number' ? field.toString(RADIX) : field)).join(FIELD);
}

export function unpackNumber(field: string): number {
  return parseInt(field, RADIX);
}

export function unpack(line: string | undefined): [string, string, string] {
  const [first = '', second = '', third = ''] = line?.split(FIELD) ?? [];
  return [first, second, third];
}

export function cityAt(table: CityTable, position: number): City {
  const [id, name, area] = unpack(table.cities[position]);
  const [countryCode, region] = unpack(table.areas[unpackNumber(area)]);
  const [country] = unpack(table.countries[countryCode]);
  return { id: unpackNumber(id), name, region, country, countryCode };
}

export function citiesOf(table: CityTable): City[] {
  return table.cities.map((_, position) => cityAt(table, position));
}

/** The folded words and codes of a city's region and country, each after a space. */
export function areaWordsAt(table: CityTable, position: number): string {
  const [, , area] = unpack(table.cities[position]);
  const [countryCode, , regionWords] = unpack(table.areas[unpackNumber(area)]);
  const [, countryWords] = unpack(table.countries[countryCode]);
  return ` ${regionWords} ${countryWords}`;
}
