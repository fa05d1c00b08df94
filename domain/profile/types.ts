import type { City } from '../cities/types';

/** A `profiles` document, without its creation time. */
export interface Profile {
  trainerName: string;
  cityId: number;
  trainerLevel: number | null;
  isPublic: boolean;
  /** Earlier names whose links still lead here, in lower case, oldest first. */
  formerNames: string[];
}

/** A profile as screens show it. */
export interface Trainer extends Profile {
  id: string;
  city: City;
}
