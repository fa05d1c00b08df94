/** The most precise place that Sparedex knows. Its id is GeoNames'. */
export interface City {
  id: number;
  name: string;
  /** Empty where a country has no regions. */
  region: string;
  country: string;
  countryCode: string;
}

/** "Portland, Oregon", or "Berlin, Germany" where the region adds nothing. */
export function cityLabel({ name, region, country }: City): string {
  const area = [region, country].find((part) => part !== '' && part !== name);
  return area ? `${name}, ${area}` : name;
}

/** The line under a city's name in a list: "Oregon, United States". */
export function cityArea({ name, region, country }: Pick<City, 'name' | 'region' | 'country'>): string {
  return region === '' || region === name ? country : `${region}, ${country}`;
}
