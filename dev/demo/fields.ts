import type { EntryFields, WishFields } from '@sparedex/domain/creatures/types';

/** A tradeable Dragonite, unless told otherwise. */
export function entryOf(fields: Partial<EntryFields> = {}): EntryFields {
  return {
    speciesId: 149,
    cp: 3000,
    level: 30,
    shiny: false,
    fastMoveId: null,
    chargedMoveIds: [],
    traits: [],
    gender: null,
    catchYear: null,
    note: '',
    tradeable: true,
    importKey: null,
    ...fields,
  };
}

/** A wish for any Dragonite, unless told otherwise. */
export function wishOf(fields: Partial<WishFields> = {}): WishFields {
  return { speciesId: 149, minCp: null, minLevel: null, shinyRequired: false, wantedMoveIds: [], ...fields };
}
