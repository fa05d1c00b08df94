import { knowsMove } from './moves';
import type { Creature, WishFields } from './types';

/** The one test of whether a creature fills a wish. */
export function fillsWish(creature: Creature, wish: WishFields): boolean {
  return (
    creature.speciesId === wish.speciesId &&
    creature.cp >= (wish.minCp ?? 0) &&
    creature.level >= (wish.minLevel ?? 0) &&
    (creature.shiny || !wish.shinyRequired) &&
    wish.wantedMoveIds.every((id) => knowsMove(creature, id))
  );
}
