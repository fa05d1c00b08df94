import { isWithin, UNBOUNDED, type Bounds } from '../bounds';
import { formsOf, speciesById } from '../catalog';
import { knowsMove } from '../creatures/moves';
import type { Listing, SearchFilters } from './types';

export const NO_FILTERS: SearchFilters = {
  list: 'entries',
  speciesId: null,
  allForms: true,
  level: UNBOUNDED,
  cp: UNBOUNDED,
  shinyOnly: false,
  moveId: null,
};

export function isFiltered({ speciesId, level, cp, shinyOnly, moveId }: SearchFilters): boolean {
  return (
    shinyOnly || [speciesId, moveId, level.from, level.to, cp.from, cp.to].some((value) => value !== null)
  );
}

export function hasForms(speciesId: number): boolean {
  return formsOf(speciesById(speciesId).dex).length > 1;
}

/** The forms that a search finds; none stands for every species. */
export function soughtSpeciesIds({ speciesId, allForms }: SearchFilters): number[] {
  if (speciesId === null) return [];
  return allForms && hasForms(speciesId)
    ? formsOf(speciesById(speciesId).dex).map(({ id }) => id)
    : [speciesId];
}

/** Whether something in the range would be enough for a wish. */
function canReach(minimum: number | null, { to }: Bounds): boolean {
  return minimum === null || to === null || minimum <= to;
}

export function passesFilters({ list, item }: Listing, filters: SearchFilters): boolean {
  const { speciesId, level, cp, shinyOnly, moveId } = filters;
  if (speciesId !== null && !soughtSpeciesIds(filters).includes(item.speciesId)) return false;
  return list === 'entries'
    ? isWithin(item.level, level) &&
        isWithin(item.cp, cp) &&
        (item.shiny || !shinyOnly) &&
        (moveId === null || knowsMove(item, moveId))
    : canReach(item.minLevel, level) &&
        canReach(item.minCp, cp) &&
        (item.shinyRequired || !shinyOnly) &&
        (moveId === null || item.wantedMoveIds.includes(moveId));
}
