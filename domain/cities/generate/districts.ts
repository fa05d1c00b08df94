import { fold } from '../../text';
import { MUNICIPAL_DEPTH, type Limits } from './boundaries';
import { isInDivision, kmBetween, type Place } from './places';

/** A city, with the districts whose names find it. */
export interface Settlement {
  place: Place;
  districts: Place[];
}

const MIN_POPULATION = 5000;
/** Below this, the places around a city are towns rather than its districts. */
const LARGE_CITY = 50_000;
/** A neighbour above this share of a city's people is a city too. */
const DISTRICT_SHARE = 0.2;
/** The share of a city's reach in which a small place is its district even though no code says so. */
const CENTRE = 0.35;
const SAME_PLACE_KM = 8;
const NAMED_DISTRICT_KM = 40;

const CAPITAL_CODE = 'PPLC';
const SEAT_CODES = [CAPITAL_CODE, 'PPLA'];
const DISTRICT_CODES = ['PPLX', 'PPLA5'];
/** Historical, abandoned and destroyed. */
const GONE_CODES = ['PPLH', 'PPLCH', 'PPLQ', 'PPLW'];

/** About how far a city is built out: 5 km for 100,000 people, 12 for a million. */
function reachOf(city: Place): number {
  return Math.min(30, 2 + Math.sqrt(city.population) / 100);
}

function compareMunicipalities(one: Place, other: Place): 'same' | 'different' | 'unknown' {
  const codes = one.divisions.slice(0, MUNICIPAL_DEPTH.get(one.countryCode));
  if (codes.every((code, level) => code !== '' && code === other.divisions[level])) return 'same';
  const differ = codes.some(
    (code, level) => code && other.divisions[level] && code !== other.divisions[level],
  );
  return differ ? 'different' : 'unknown';
}

function isWithinLimits(
  place: Place,
  city: Place,
  { divisions = [], km = Infinity, named = [] }: Limits,
): boolean {
  if (place.countryCode !== city.countryCode) return false;
  return named.includes(place.name)
    ? kmBetween(place, city) <= NAMED_DISTRICT_KM
    : divisions.some((division) => isInDivision(place, division)) && kmBetween(place, city) <= km;
}

function isUnmarkedDistrict(place: Place, city: Place): boolean {
  if (city.population < LARGE_CITY || place.population > city.population * DISTRICT_SHARE) return false;
  const share = { same: 1, unknown: CENTRE, different: 0 }[compareMunicipalities(place, city)];
  return !SEAT_CODES.includes(place.featureCode) && kmBetween(place, city) < share * reachOf(city);
}

function isRepeat(place: Place, city: Place): boolean {
  return (
    kmBetween(place, city) <= SAME_PLACE_KM &&
    place.divisions[0] === city.divisions[0] &&
    fold(place.name) === fold(city.name)
  );
}

/** Of the cities near a marked district, the one in its municipality, or else the largest and closest. */
function likeliestCity(district: Place, nearby: Settlement[]): Settlement | undefined {
  const pull = ({ place }: Settlement): number =>
    (({ same: 1e6, unknown: 20, different: 1 })[compareMunicipalities(district, place)] * place.population) /
    (1 + kmBetween(district, place));
  return nearby
    .filter(({ place }) => kmBetween(district, place) <= 2 * reachOf(place) + 2)
    .sort((one, other) => pull(other) - pull(one))[0];
}

function cityAround(place: Place, nearby: Settlement[]): Settlement | undefined {
  return DISTRICT_CODES.includes(place.featureCode)
    ? likeliestCity(place, nearby)
    : nearby.find((city) => isUnmarkedDistrict(place, city.place) || isRepeat(place, city.place));
}

/** A place's square of one degree, or one beside it. */
function squareOf({ countryCode, latitude, longitude }: Place, north = 0, east = 0): string {
  return `${countryCode} ${Math.floor(latitude) + north} ${Math.floor(longitude) + east}`;
}

function findKnownCity(key: string, largestFirst: Place[]): Place {
  const [division = '', ...words] = key.split(' ');
  const name = words.join(' ');
  const city = largestFirst.find((place) => place.name === name && isInDivision(place, division));
  if (!city) throw new Error(`boundaries.ts lists "${key}", which GeoNames does not have.`);
  return city;
}

/** Sorts places into cities and their districts. A place whose id is in `keptIds` is always a city. */
export function foldDistricts(
  places: Place[],
  keptIds: ReadonlySet<number>,
  knownLimits: Record<string, Limits>,
): Settlement[] {
  const cities = new Map<number, Settlement>();
  const bySquare: Record<string, Settlement[]> = {};
  const settle = (place: Place): Settlement => {
    const city = { place, districts: [] };
    cities.set(place.id, city);
    for (const north of [-1, 0, 1])
      for (const east of [-1, 0, 1]) (bySquare[squareOf(place, north, east)] ??= []).push(city);
    return city;
  };

  // A district can only join a city that is already settled, so marked districts go last.
  const isMarked = (place: Place): number => Number(DISTRICT_CODES.includes(place.featureCode));
  const queue = places
    .filter((place) => keptIds.has(place.id) || !GONE_CODES.includes(place.featureCode))
    .sort((one, other) => isMarked(one) - isMarked(other) || other.population - one.population);
  const known = Object.entries(knownLimits).map(([key, limits]) => ({
    ...settle(findKnownCity(key, queue)),
    limits,
  }));

  for (const place of queue.filter(({ id }) => !cities.has(id))) {
    const city =
      known.find((each) => isWithinLimits(place, each.place, each.limits)) ??
      cityAround(place, bySquare[squareOf(place)] ?? []);
    if (keptIds.has(place.id)) settle(place);
    else if (city) city.districts.push(place);
    else if (place.population >= MIN_POPULATION || place.featureCode === CAPITAL_CODE) settle(place);
  }
  return [...cities.values()].sort((one, other) => other.place.population - one.place.population);
}
