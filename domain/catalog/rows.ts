import type { ElementType, Move, Species } from './types';

/** The rows of the files in data/, which the generator writes and the catalog reads. */

export type MoveRow = [id: number, name: string, kind: Move['kind'], type: ElementType];

export type SpeciesRow = [
  id: number,
  dex: number,
  /** The game's key for the form, such as `ALOLA`. With the dex number, it ties the row to its id for good. */
  formKey: string,
  name: string,
  types: Species['types'],
  stats: [attack: number, defense: number, stamina: number],
  ordinaryMoveIds: number[],
  eliteMoveIds: number[],
  tradable: boolean,
  rarity: Species['rarity'],
];

/** A creature's name in English, then in each other language that spells it differently. */
export type NameRow = [dex: number, english: string, ...translations: string[]];
