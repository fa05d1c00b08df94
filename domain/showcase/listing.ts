import { speciesById } from '../catalog';
import { moveIdsOf } from '../creatures/moves';
import type { Entry } from '../creatures/types';
import type { Listing } from './types';

export function isOffer(listing: Listing): listing is Entry {
  return 'cp' in listing;
}

export function isShiny(listing: Listing): boolean {
  return isOffer(listing) ? listing.shiny : listing.shinyRequired;
}

export function listedMoveIds(listing: Listing): number[] {
  return isOffer(listing) ? moveIdsOf(listing) : listing.wantedMoveIds;
}

/** The order of a profile's pages. */
export function newestFirst(one: Listing, other: Listing): number {
  return other.createdAt - one.createdAt || (one.id < other.id ? 1 : -1);
}

function appealOf(listing: Listing): number {
  return 2 * Number(isShiny(listing)) + Number(speciesById(listing.speciesId).rarity !== 'ordinary');
}

/** Shinies first, then the rare; among those, the strongest offers or the newest wishes. */
export function bestFirst(one: Listing, other: Listing): number {
  return (
    appealOf(other) - appealOf(one) ||
    (isOffer(one) && isOffer(other) ? other.cp - one.cp : 0) ||
    newestFirst(one, other)
  );
}

/** Listings of one species and shininess. */
export interface Kind {
  best: Listing;
  count: number;
}

export function bestKinds(listings: readonly Listing[]): Kind[] {
  const kinds = new Map<string, Kind>();
  for (const listing of [...listings].sort(bestFirst)) {
    const key = `${listing.speciesId} ${isShiny(listing)}`;
    const { best = listing, count = 0 } = kinds.get(key) ?? {};
    kinds.set(key, { best, count: count + 1 });
  }
  return [...kinds.values()];
}
