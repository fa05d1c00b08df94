import type { City } from './types';

type CityDocument = Record<number, Omit<City, 'id'>>;

/** A city's part of the `cities` document that it shares with others. */
export function cityFields({ id, name, region, country, countryCode }: City): CityDocument {
  return { [id]: { name, region, country, countryCode } };
}

export function cityFromDocument(id: number, data: object | undefined): City {
  const city = (data as CityDocument | undefined)?.[id];
  if (!city) throw new Error(`City ${id} is not in the database. Seed the catalog.`);
  return { ...city, id };
}
