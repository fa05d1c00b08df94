import { fold } from '../../text';
import type { Place } from './places';

/** Their regions are districts of their one city. */
const CITY_STATES = ['HK', 'MC', 'MO', 'SG'];
/** Unicode's full names for these are "Hong Kong SAR China" and the like. */
const SHORT_NAMED = ['HK', 'MO', 'MM', 'PS'];

const EVERYDAY_COUNTRY_NAMES: Record<string, string> = {
  AE: 'UAE',
  CI: 'Ivory Coast',
  CZ: 'Czech Republic',
  GB: 'UK Great Britain',
  NL: 'Holland',
  TR: 'Turkey',
  US: 'USA of America',
};

/** Postal abbreviations in the order of GeoNames' region numbers, where it does not use them as its codes. */
const REGION_ABBREVIATIONS: Record<string, string> = {
  AU: 'ACT NSW NT QLD SA TAS VIC WA',
  BR: 'AC AL AP AM BA CE DF ES - - MS - MA MT MG PA PB PR - PI RJ RN RS RO RR SC SP SE GO PE TO',
  CA: 'AB BC MB NB NL - NS ON PE QC SK YT NT NU',
};

export function regionOf(place: Place): string {
  if (CITY_STATES.includes(place.countryCode)) return '';
  const bare = place.region.replace(/^(State|City|(Urban )?Municipality) of | City$| \(.*\)$/g, '');
  // A region that only repeats the city is spelt like it, so that labels leave it out.
  return fold(bare) === fold(place.name) ? place.name : place.region;
}

export function regionAbbreviation({ countryCode, divisions: [code = ''] }: Place): string {
  if (/^[A-Z]{2,3}$/.test(code)) return code;
  return REGION_ABBREVIATIONS[countryCode]?.split(' ')[Number(code) - 1] ?? '';
}

/** The language and script most used in a country. */
export function localeOf(countryCode: string): Intl.Locale {
  return new Intl.Locale(`und-${countryCode}`).maximize();
}

export function countryName(countryCode: string, language = 'en'): string {
  const style = SHORT_NAMED.includes(countryCode) ? 'short' : 'long';
  return new Intl.DisplayNames([language, 'en'], { type: 'region', style }).of(countryCode) ?? countryCode;
}

export function searchWords(...texts: string[]): string {
  return [...new Set(fold(texts.join(' ')).split(' '))].join(' ');
}

export function countryWords(countryCode: string): string {
  return searchWords(
    countryName(countryCode),
    countryName(countryCode, localeOf(countryCode).baseName),
    countryCode,
    EVERYDAY_COUNTRY_NAMES[countryCode] ?? '',
  );
}
