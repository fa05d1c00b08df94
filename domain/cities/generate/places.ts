/** A populated place as GeoNames has it. Its coordinates never leave the generator. */
export interface Place {
  id: number;
  name: string;
  otherNames: string[];
  latitude: number;
  longitude: number;
  featureCode: string;
  countryCode: string;
  /** The codes of the divisions that hold it, from the region down. Unknown ones are empty. */
  divisions: string[];
  region: string;
  county: string;
  population: number;
}

const KM_PER_DEGREE = 111.2;

export function kmBetween(one: Place, other: Place): number {
  const east = (one.longitude - other.longitude) * Math.cos((one.latitude * Math.PI) / 180);
  return Math.hypot(east, one.latitude - other.latitude) * KM_PER_DEGREE;
}

/** "US.NY.047" for Brooklyn at depth 2. */
export function divisionCode(place: Pick<Place, 'countryCode' | 'divisions'>, depth: number): string {
  return [place.countryCode, ...place.divisions.slice(0, depth)].join('.');
}

export function isInDivision(place: Place, code: string): boolean {
  return code.startsWith(place.countryCode) && divisionCode(place, code.split('.').length - 1) === code;
}
