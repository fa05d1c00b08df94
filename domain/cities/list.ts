import table from './data/cities.json';
import { citiesOf } from './format';
import type { City } from './types';

/** Every city that a trainer can choose, largest first. */
export function allCities(): readonly City[] {
  return citiesOf(table);
}
