import type { MoveRow, NameRow, SpeciesRow } from '../rows';
import { FORM_ID_STEP, type CatalogFiles } from './build';

function mergeById<Row extends MoveRow | NameRow>(published: Row[], fresh: Row[]): Row[] {
  const rows = new Map([...published, ...fresh].map((row) => [row[0], row]));
  return [...rows.values()].sort(([one], [other]) => one - other);
}

function mergeSpecies(published: SpeciesRow[], fresh: SpeciesRow[]): SpeciesRow[] {
  const rows = new Map(published.map((row) => [row[0], row]));

  function freeId(candidate: number): number {
    return rows.has(candidate) ? freeId(candidate + FORM_ID_STEP) : candidate;
  }

  for (const [freshId, dex, formKey, name, types, stats, ordinary, elite, ...rest] of fresh) {
    const [id = freeId(freshId), , , , , , wereOrdinary = [], wereElite = []] =
      published.find((row) => row[1] === dex && row[2] === formKey) ?? [];
    // A move that the game stops teaching stays on the creatures that know it, and is prized like an elite one.
    const prized = [...new Set([...elite, ...wereElite, ...wereOrdinary])].filter(
      (move) => !ordinary.includes(move),
    );
    rows.set(id, [id, dex, formKey, name, types, stats, ordinary, prized, ...rest]);
  }
  return [...rows.values()].sort(
    ([oneId, oneDex], [otherId, otherDex]) => oneDex - otherDex || oneId - otherId,
  );
}

/** Players' data holds ids, so a refresh adds to what is published and never changes or drops an id. */
export function mergeCatalog(published: CatalogFiles, fresh: CatalogFiles): CatalogFiles {
  return {
    species: mergeSpecies(published.species, fresh.species),
    moves: mergeById(published.moves, fresh.moves),
    names: mergeById(published.names, fresh.names),
    cpMultipliers: fresh.cpMultipliers,
  };
}
