import moveRows from './data/moves.json';
import speciesRows from './data/species.json';
import type { MoveRow, SpeciesRow } from './rows';
import type { Move, Species } from './types';

const MOVES: readonly Move[] = (moveRows as MoveRow[]).map(([id, name, kind, type]) => ({
  id,
  name,
  kind,
  type,
}));
const movesById = new Map(MOVES.map((move) => [move.id, move]));

function speciesFromRow(row: SpeciesRow): Species {
  const [
    id,
    dex,
    ,
    name,
    types,
    [attack, defense, stamina],
    ordinaryMoveIds,
    eliteMoveIds,
    tradable,
    rarity,
  ] = row;
  const moveIds = ordinaryMoveIds.concat(eliteMoveIds);
  return {
    id,
    dex,
    name,
    types,
    stats: { attack, defense, stamina },
    fastMoveIds: moveIds.filter((moveId) => moveById(moveId).kind === 'fast'),
    chargedMoveIds: moveIds.filter((moveId) => moveById(moveId).kind === 'charged'),
    eliteMoveIds,
    tradable,
    rarity,
  };
}

const SPECIES: readonly Species[] = (speciesRows as unknown as SpeciesRow[]).map(speciesFromRow);
const speciesByIds = new Map(SPECIES.map((species) => [species.id, species]));
const formsByDex = new Map<number, Species[]>();
for (const species of SPECIES) formsByDex.set(species.dex, [...formsOf(species.dex), species]);

/** In dex order, each creature's default form first. */
export function allSpecies(): readonly Species[] {
  return SPECIES;
}

export function allMoves(): readonly Move[] {
  return MOVES;
}

/** The default form first; none for a number that the catalog lacks. */
export function formsOf(dex: number): readonly Species[] {
  return formsByDex.get(dex) ?? [];
}

/** Other trainers may run a newer release, so an id that this catalog lacks gets a placeholder. */
export function speciesById(id: number): Species {
  return (
    speciesByIds.get(id) ??
    speciesFromRow([id, 0, '', 'Unknown species', ['normal'], [0, 0, 0], [], [], true, 'ordinary'])
  );
}

export function moveById(id: number): Move {
  return movesById.get(id) ?? { id, name: 'Unknown move', kind: 'charged', type: 'normal' };
}
