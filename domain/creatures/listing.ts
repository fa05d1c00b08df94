import { boundsLabel, isWithin, UNBOUNDED, type Bounds } from '../bounds';
import { allSpecies, moveById, speciesById } from '../catalog';
import { meaningsOf } from '../catalog/find';
import type { ElementType } from '../catalog/types';
import { typeLabel } from './describe';
import { knowsMove } from './moves';
import type { Creature, Entry, WishFields } from './types';

/** The filters of Storage's filter sheet. */
export interface Refinements {
  types: ElementType[];
  cp: Bounds;
  level: Bounds;
  moveId: number | null;
  /** Only species of which storage holds more than one. */
  duplicates: boolean;
}

/** What a trainer asks to see of their storage. */
export interface Listing extends Refinements {
  text: string;
  shiny: boolean;
  tradeable: boolean;
  sort: SortOrder;
}

export const NO_REFINEMENTS: Refinements = {
  types: [],
  cp: UNBOUNDED,
  level: UNBOUNDED,
  moveId: null,
  duplicates: false,
};
export const EVERYTHING: Listing = {
  ...NO_REFINEMENTS,
  text: '',
  shiny: false,
  tradeable: false,
  sort: 'newest',
};

function idsMeantBy(text: string): Record<'speciesIds' | 'moveIds', Set<number | null>> {
  const { species, moves } = meaningsOf(text);
  return { speciesIds: new Set(species.map(({ id }) => id)), moveIds: new Set(moves.map(({ id }) => id)) };
}

/** A test for a typed name, number or move. */
export function entryMatchesText(text: string): (creature: Creature) => boolean {
  if (text.trim() === '') return () => true;
  const { speciesIds, moveIds } = idsMeantBy(text);
  const isMeant = (id: number): boolean => moveIds.has(id);
  return ({ speciesId, fastMoveId, chargedMoveIds }) =>
    speciesIds.has(speciesId) || moveIds.has(fastMoveId) || chargedMoveIds.some(isMeant);
}

export function wishMatchesText(text: string): (wish: WishFields) => boolean {
  if (text.trim() === '') return () => true;
  const { speciesIds, moveIds } = idsMeantBy(text);
  return ({ speciesId, wantedMoveIds }) =>
    speciesIds.has(speciesId) || wantedMoveIds.some((id) => moveIds.has(id));
}

function groupBy(entries: readonly Entry[], keyOf: (entry: Entry) => number): Map<number, Entry[]> {
  const groups = new Map<number, Entry[]>();
  for (const entry of entries) {
    const key = keyOf(entry);
    const group = groups.get(key);
    if (group) group.push(entry);
    else groups.set(key, [entry]);
  }
  return groups;
}

type Test = (entry: Entry) => boolean;

/** Each filter's label, which is null while it is off, and its test. */
const REFINEMENTS: {
  [Key in keyof Refinements]: {
    label: (chosen: Refinements) => string | null;
    test: (chosen: Refinements, all: readonly Entry[]) => Test;
  };
} = {
  types: {
    label: ({ types }) => types.map(typeLabel).join(' or ') || null,
    test({ types }) {
      const ofType = allSpecies().filter((species) => species.types.some((type) => types.includes(type)));
      const ids = new Set(ofType.map(({ id }) => id));
      return ({ speciesId }) => ids.has(speciesId);
    },
  },
  cp: {
    label: ({ cp }) => boundsLabel('CP', cp),
    test: (chosen) => (entry) => isWithin(entry.cp, chosen.cp),
  },
  level: {
    label: ({ level }) => boundsLabel('Level', level),
    test: (chosen) => (entry) => isWithin(entry.level, chosen.level),
  },
  moveId: {
    label: ({ moveId }) => (moveId === null ? null : moveById(moveId).name),
    test: (chosen) => (entry) => knowsMove(entry, chosen.moveId!),
  },
  duplicates: {
    label: ({ duplicates }) => (duplicates ? 'Duplicates' : null),
    test(_chosen, all) {
      const bySpecies = groupBy(all, ({ speciesId }) => speciesId);
      return ({ speciesId }) => bySpecies.get(speciesId)!.length > 1;
    },
  },
};

export function activeRefinements(chosen: Refinements): { key: keyof Refinements; label: string }[] {
  return (Object.keys(REFINEMENTS) as (keyof Refinements)[]).flatMap((key) => {
    const label = REFINEMENTS[key].label(chosen);
    return label === null ? [] : [{ key, label }];
  });
}

export const SORT_LABELS = {
  newest: 'Newest',
  name: 'Name',
  number: 'Number',
  cp: 'CP',
  level: 'Level',
} as const;
export type SortOrder = keyof typeof SORT_LABELS;

const highestFirst = (one: number, other: number): number => other - one;

const ORDERS: Record<
  Exclude<SortOrder, 'newest'>,
  { field: 'speciesId' | 'cp' | 'level'; compare: typeof highestFirst }
> = {
  name: {
    field: 'speciesId',
    compare: (one, other) => (speciesById(one).name < speciesById(other).name ? -1 : 1),
  },
  number: {
    field: 'speciesId',
    compare: (one, other) => speciesById(one).dex - speciesById(other).dex || one - other,
  },
  cp: { field: 'cp', compare: highestFirst },
  level: { field: 'level', compare: highestFirst },
};

/** Sorts the distinct values rather than the entries, so a large storage costs one pass. Ties stay newest first. */
function sortEntries(entries: readonly Entry[], sort: SortOrder): readonly Entry[] {
  if (sort === 'newest') return entries;
  const { field, compare } = ORDERS[sort];
  const groups = groupBy(entries, (entry) => entry[field]);
  return [...groups.keys()].sort(compare).flatMap((value) => groups.get(value)!);
}

/** The rows to show, from entries that come newest first. */
export function listEntries(entries: readonly Entry[], listing: Listing): readonly Entry[] {
  const tests: Test[] = [
    entryMatchesText(listing.text),
    ...activeRefinements(listing).map(({ key }) => REFINEMENTS[key].test(listing, entries)),
  ];
  if (listing.shiny) tests.push((entry) => entry.shiny);
  if (listing.tradeable) tests.push((entry) => entry.tradeable);
  return sortEntries(
    tests.reduce((rows, test) => rows.filter(test), entries),
    listing.sort,
  );
}
