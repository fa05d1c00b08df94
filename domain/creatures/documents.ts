import type { Creature, Entry, Wish } from './types';

/** Just what the creature is, from anything that holds one. */
export function creatureOf(source: Creature): Creature {
  const { speciesId, cp, level, shiny, fastMoveId, chargedMoveIds, traits, gender, catchYear } = source;
  return { speciesId, cp, level, shiny, fastMoveId, chargedMoveIds, traits, gender, catchYear };
}

/** A live `entries` document, which the rules have checked, without its sync and index fields. */
export function entryFromDocument(id: string, data: object): Entry {
  const { note, tradeable, importKey, createdAt, lockedInNegotiationId } = data as Entry;
  return { id, ...creatureOf(data as Entry), note, tradeable, importKey, createdAt, lockedInNegotiationId };
}

/** A live `wishlist` document, which the rules have checked, without its sync and index fields. */
export function wishFromDocument(id: string, data: object): Wish {
  const { speciesId, minCp, minLevel, shinyRequired, wantedMoveIds, createdAt } = data as Wish;
  return { id, speciesId, minCp, minLevel, shinyRequired, wantedMoveIds, createdAt };
}
