export const ELEMENT_TYPES = [
  'normal',
  'fire',
  'water',
  'grass',
  'electric',
  'ice',
  'fighting',
  'poison',
  'ground',
  'flying',
  'psychic',
  'bug',
  'rock',
  'ghost',
  'dragon',
  'dark',
  'steel',
  'fairy',
] as const;
export type ElementType = (typeof ELEMENT_TYPES)[number];

export interface Move {
  id: number;
  name: string;
  kind: 'fast' | 'charged';
  type: ElementType;
}

/** One form that a player can own. Forms of a creature share its dex number. */
export interface Species {
  id: number;
  dex: number;
  /** The display name, such as "Alolan Vulpix". */
  name: string;
  types: readonly [ElementType, ...ElementType[]];
  stats: { attack: number; defense: number; stamina: number };
  /** Every move it can know, elite ones included. */
  fastMoveIds: readonly number[];
  chargedMoveIds: readonly number[];
  eliteMoveIds: readonly number[];
  /** Whether the game ever lets this form be traded. */
  tradable: boolean;
  rarity: 'ordinary' | 'legendary' | 'mythical' | 'ultraBeast';
}
