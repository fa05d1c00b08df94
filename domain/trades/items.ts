import { creatureOf } from '../creatures/documents';
import type { Entry } from '../creatures/types';
import type { TradeItem } from './types';

export function toItem(entry: Entry, ownerId: string): TradeItem {
  return { entryId: entry.id, ownerId, creature: creatureOf(entry) };
}

export function canBeOffered({ tradeable, lockedInNegotiationId }: Entry): boolean {
  return tradeable && lockedInNegotiationId === null;
}

export function sideOf(items: readonly TradeItem[], ownerId: string): TradeItem[] {
  return items.filter((item) => item.ownerId === ownerId);
}

function signatureOf({ entryId, ownerId, creature }: TradeItem): string {
  const { chargedMoveIds, traits, ...rest } = creatureOf(creature);
  return JSON.stringify([entryId, ownerId, rest, [...chargedMoveIds].sort(), [...traits].sort()]);
}

/** The order of a creature's moves and traits is no part of what it is. */
export function isSameItem(one: TradeItem, other: TradeItem): boolean {
  return signatureOf(one) === signatureOf(other);
}

export function areSameItems(some: readonly TradeItem[], others: readonly TradeItem[]): boolean {
  return some.map(signatureOf).sort().join() === others.map(signatureOf).sort().join();
}
