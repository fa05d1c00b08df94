import { GENDERS, TRAITS, type Entry, type Wish } from '@sparedex/domain/creatures/types';
import type { ListName } from '@sparedex/domain/documents';
import { MAX_ENTRIES, MAX_WISHES } from '@sparedex/domain/limits';
import { formatCount } from '@sparedex/domain/wording';

import { isFlag, isNumber, isText, listOf, oneOf, orNull, rowFormat, type RowFormat } from './savedFormat';

/** All that differs between storage and the wishlist. */
export interface ListKind<Item> {
  name: ListName;
  limit: number;
  overLimit: string;
  missing: string;
  /** A change to these columns or their order needs a new format version. */
  format: RowFormat<Item>;
}

export const ENTRIES: ListKind<Entry> = {
  name: 'entries',
  limit: MAX_ENTRIES,
  overLimit: `Storage holds up to ${formatCount(MAX_ENTRIES)} creatures. Delete some to make room.`,
  missing: 'That creature is no longer in your storage.',
  format: rowFormat<Entry>({
    id: isText,
    createdAt: isNumber,
    speciesId: isNumber,
    cp: isNumber,
    level: isNumber,
    shiny: isFlag,
    fastMoveId: orNull(isNumber),
    chargedMoveIds: listOf(isNumber),
    traits: listOf(oneOf(TRAITS)),
    gender: orNull(oneOf(GENDERS)),
    catchYear: orNull(isNumber),
    note: isText,
    tradeable: isFlag,
    importKey: orNull(isText),
    lockedInNegotiationId: orNull(isText),
  }),
};

export const WISHLIST: ListKind<Wish> = {
  name: 'wishlist',
  limit: MAX_WISHES,
  overLimit: `A wishlist holds up to ${formatCount(MAX_WISHES)} wishes. Delete some to make room.`,
  missing: 'That wish is no longer on your wishlist.',
  format: rowFormat<Wish>({
    id: isText,
    createdAt: isNumber,
    speciesId: isNumber,
    minCp: orNull(isNumber),
    minLevel: orNull(isNumber),
    shinyRequired: isFlag,
    wantedMoveIds: listOf(isNumber),
  }),
};
