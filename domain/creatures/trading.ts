import { speciesById } from '../catalog';
import type { Creature, Trait } from './types';

const BANNING_TRAITS: Partial<Record<Trait, string>> = {
  shadow: "The game won't trade shadow creatures.",
  lucky: "The game won't trade lucky creatures.",
  traded: "The game won't trade a creature twice.",
};

/** Why a creature cannot be listed, or null if it can. */
export function tradeBan({ speciesId, traits }: Pick<Creature, 'speciesId' | 'traits'>): string | null {
  const species = speciesById(speciesId);
  if (!species.tradable) return `The game won't trade ${species.name}.`;
  return traits.map((trait) => BANNING_TRAITS[trait]).find(Boolean) ?? null;
}
