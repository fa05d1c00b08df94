export const TRAITS = [
  'shadow',
  'purified',
  'lucky',
  'traded',
  'costume',
  'background',
  'dynamax',
  'gigantamax',
] as const;
export type Trait = (typeof TRAITS)[number];

export const GENDERS = ['male', 'female'] as const;
export type Gender = (typeof GENDERS)[number];

/** What a creature is. A change to any of this withdraws it from open negotiations. */
export interface Creature {
  speciesId: number;
  cp: number;
  level: number;
  shiny: boolean;
  fastMoveId: number | null;
  chargedMoveIds: number[];
  traits: Trait[];
  gender: Gender | null;
  catchYear: number | null;
}

/** What a trainer edits of a storage entry. */
export interface EntryFields extends Creature {
  note: string;
  tradeable: boolean;
  /** The fingerprint of the file row it came from, so that the row is never imported twice. */
  importKey: string | null;
}

export interface Entry extends EntryFields {
  id: string;
  /** Milliseconds since 1970. */
  createdAt: number;
  lockedInNegotiationId: string | null;
}

/** What a trainer edits of a wish. */
export interface WishFields {
  speciesId: number;
  minCp: number | null;
  minLevel: number | null;
  shinyRequired: boolean;
  /** At most one fast move and two charged moves. */
  wantedMoveIds: number[];
}

export interface Wish extends WishFields {
  id: string;
  /** Milliseconds since 1970. */
  createdAt: number;
}
