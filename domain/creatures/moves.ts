import { moveById, speciesById } from '../catalog';
import type { Move } from '../catalog/types';
import { MAX_CHARGED_MOVES } from '../limits';
import type { Creature } from './types';

type Moveset = Pick<Creature, 'fastMoveId' | 'chargedMoveIds'>;

const SLOTS: Record<Move['kind'], number> = { fast: 1, charged: MAX_CHARGED_MOVES };

function ofKind(moveIds: readonly number[], kind: Move['kind']): number[] {
  return moveIds.filter((id) => moveById(id).kind === kind);
}

/** A creature's moves, fast first. */
export function moveIdsOf({ fastMoveId, chargedMoveIds }: Moveset): number[] {
  return fastMoveId === null ? chargedMoveIds : [fastMoveId, ...chargedMoveIds];
}

export function toMoveset(moveIds: readonly number[]): Moveset {
  return { fastMoveId: ofKind(moveIds, 'fast')[0] ?? null, chargedMoveIds: ofKind(moveIds, 'charged') };
}

export function knowsMove(moveset: Moveset, moveId: number): boolean {
  return moveset.fastMoveId === moveId || moveset.chargedMoveIds.includes(moveId);
}

/** Those of the moves that the species can know. */
export function movesFitting(speciesId: number, moveIds: readonly number[]): number[] {
  const { fastMoveIds, chargedMoveIds } = speciesById(speciesId);
  return moveIds.filter((id) => fastMoveIds.includes(id) || chargedMoveIds.includes(id));
}

export function fitsSlots(moveIds: readonly number[]): boolean {
  return ofKind(moveIds, 'fast').length <= SLOTS.fast && ofKind(moveIds, 'charged').length <= SLOTS.charged;
}

/** Picks or drops a move. When its slots are full, it replaces the earliest pick of its kind. */
export function toggleMove(moveIds: readonly number[], moveId: number): number[] {
  if (moveIds.includes(moveId)) return moveIds.filter((id) => id !== moveId);
  const picked = [...moveIds, moveId];
  return [...ofKind(picked, 'fast').slice(-SLOTS.fast), ...ofKind(picked, 'charged').slice(-SLOTS.charged)];
}
