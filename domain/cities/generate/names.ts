import { fold } from '../../text';
import { localeOf } from './areas';
import type { Settlement } from './districts';
import { MISSING_NAMES } from './missingNames';
import type { Place } from './places';

/** A folded name that finds a city. Ten more weight stands for ten times the people. */
export type WeightedName = [name: string, weight: number];

const OTHER_NAME = -13;
const DISTRICT = -3;
/** A name typed from its second word on, as "vegas". It must not outrank a name that starts so. */
const LATER_WORDS = -22;
/** GeoNames gives many districts no population. */
const LEAST_POPULATION = 1000;
const UNLISTED_DISTRICT = 100_000;
/** Some districts are given their whole city's population. */
const LARGEST_DISTRICT = 300_000;

/** GeoNames does not say which language a name is in, so size decides how many of a place's names are kept. */
const KNOWN_ABROAD = 30_000;
const KNOWN_BY_NICKNAME = 250_000;
const KNOWN_IN_EVERY_SCRIPT = 500_000;
/** Where even small towns have two names in daily use. */
const MULTILINGUAL = ['BE', 'CH', 'ES', 'FI', 'IE', 'LU'];
/** Where the listed name is the local one, and a town's others are mostly its former names. */
const ENGLISH_ONLY = ['AU', 'US'];
const INITIALS = /^[A-Z]{2,4}$/;

const UNICODE_SCRIPTS: Record<string, string[]> = {
  Hans: ['Hani'],
  Hant: ['Hani'],
  Jpan: ['Hani', 'Hira', 'Kana'],
  Kore: ['Hang'],
};
const LATIN_NAME = /^\p{Script=Latin}[\p{Script=Latin}\P{L}]*$/u;

const ABBREVIATED = { saint: 'st', sankt: 'st', sainte: 'ste', fort: 'ft', mount: 'mt' };
const RESPELT = new Map(Object.entries({ ...ABBREVIATED, st: 'saint', ft: 'fort', mt: 'mount' }));

const scriptsByCountry: Record<string, RegExp> = {};

function scriptOf(countryCode: string): RegExp {
  const { script = 'Latn' } = localeOf(countryCode);
  const scripts = UNICODE_SCRIPTS[script] ?? [script];
  return new RegExp(scripts.map((each) => `^\\p{Script=${each}}`).join('|'), 'u');
}

function isWorthKeeping(name: string, { countryCode, population }: Place): boolean {
  if (LATIN_NAME.test(name)) {
    // Names in lower case are machine transliterations.
    if (name === name.toLowerCase()) return false;
    if (INITIALS.test(name) || ENGLISH_ONLY.includes(countryCode)) return population >= KNOWN_BY_NICKNAME;
    return population >= KNOWN_ABROAD || MULTILINGUAL.includes(countryCode);
  }
  return (
    population >= KNOWN_IN_EVERY_SCRIPT ||
    (scriptsByCountry[countryCode] ??= scriptOf(countryCode)).test(name)
  );
}

export function weightOf(population: number): number {
  return Math.round(10 * Math.log10(Math.max(population, LEAST_POPULATION)));
}

function namesOfPlace(place: Place, weight: number): WeightedName[] {
  const words = fold(place.name).split(' ');
  const weigh = (names: string[], extra: number): WeightedName[] =>
    names.map((name) => [name, weight + extra]);
  return [
    ...weigh([words.join(' '), words.map((word) => RESPELT.get(word) ?? word).join(' ')], 0),
    ...weigh(place.otherNames.filter((name) => isWorthKeeping(name, place)).map(fold), OTHER_NAME),
    ...weigh(
      words.slice(1).map((_, skipped) => words.slice(skipped + 1).join(' ')),
      LATER_WORDS,
    ),
  ];
}

/** A district weighs by its own size, so that London's Richmond does not come before Virginia's. */
export function namesOf({ place, districts }: Settlement): WeightedName[] {
  const missing = MISSING_NAMES[place.id]?.split(',') ?? [];
  return [
    ...namesOfPlace(place, weightOf(place.population)),
    ...missing.map((name): WeightedName => [fold(name), weightOf(UNLISTED_DISTRICT) + DISTRICT]),
    ...districts.flatMap((district) =>
      namesOfPlace(
        district,
        weightOf(Math.min(district.population, place.population, LARGEST_DISTRICT)) + DISTRICT,
      ),
    ),
  ];
}
