import { fold } from '../../text';
import { cityArea, type City } from '../types';
import { regionOf } from './areas';
import type { Limits } from './boundaries';
import { foldDistricts, type Settlement } from './districts';
import { kmBetween, type Place } from './places';

/** A row of the picker. */
export interface Choice extends Settlement {
  region: string;
}

/** Stands in for a published city that GeoNames has since removed. */
function retiredChoice({ id, name, region, countryCode }: City): Choice {
  const unknown = { otherNames: [], latitude: NaN, longitude: NaN, featureCode: '', divisions: [] };
  return {
    place: { id, name, countryCode, region, county: '', population: 0, ...unknown },
    districts: [],
    region,
  };
}

function nearestLargerCity(place: Place, larger: Choice[]): string {
  const [nearest] = larger
    .map((choice) => choice.place)
    .filter((city) => city.countryCode === place.countryCode && city.name !== place.name)
    .map((city) => ({ name: city.name, km: kmBetween(place, city) }))
    .sort((one, other) => one.km - other.km);
  return nearest ? `near ${nearest.name}` : '';
}

/** Ever more exact ways to say where a city is. The largest of several namesakes gets the plainest. */
function* regionsOf(place: Place, larger: Choice[]): Generator<string> {
  const region = regionOf(place);
  const inRegion = (part: string): string => [...new Set([part, region])].filter(Boolean).join(', ');
  yield region;
  yield inRegion(place.county);
  yield inRegion(nearestLargerCity(place, larger));
  throw new Error(`Nothing tells ${place.name} (${place.id}) from its namesake.`);
}

function lookOf({ name, countryCode }: Place, region: string): string {
  return fold(`${name} ${cityArea({ name, region, country: countryCode })}`);
}

/** The picker's rows, largest first. No two look the same, and every published city is among them. */
export function chooseCities(
  places: Place[],
  published: readonly City[],
  knownLimits: Record<string, Limits>,
): Choice[] {
  const settlements = foldDistricts(places, new Set(published.map(({ id }) => id)), knownLimits);
  const found = new Set(settlements.map(({ place }) => place.id));
  const retired = published.filter(({ id }) => !found.has(id)).map(retiredChoice);

  const looks = new Set(retired.map(({ place, region }) => lookOf(place, region)));
  const choices: Choice[] = [];
  for (const settlement of settlements) {
    for (const region of regionsOf(settlement.place, choices)) {
      const look = lookOf(settlement.place, region);
      if (looks.has(look)) continue;
      looks.add(look);
      choices.push({ ...settlement, region });
      break;
    }
  }
  return [...choices, ...retired];
}
