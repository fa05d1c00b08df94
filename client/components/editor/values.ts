import { moveIdsOf, toMoveset } from '@sparedex/domain/creatures/moves';
import type { EntryInput, WishInput } from '@sparedex/domain/creatures/schema';
import { tradeBan } from '@sparedex/domain/creatures/trading';
import type { EntryFields, WishFields } from '@sparedex/domain/creatures/types';

/** What both editors hold while they are open. Numbers are the text as typed. */
export interface SharedValues {
  speciesId: number | null;
  cp: string;
  level: string;
  shiny: boolean;
  moveIds: number[];
}

export interface EntryValues
  extends SharedValues, Pick<EntryFields, 'traits' | 'gender' | 'note' | 'tradeable'> {
  catchYear: string;
}

const typed = (value: number | null | undefined): string => String(value ?? '');

export function entryValues(entry?: EntryFields): EntryValues {
  return {
    speciesId: entry?.speciesId ?? null,
    cp: typed(entry?.cp),
    level: typed(entry?.level),
    shiny: entry?.shiny ?? false,
    moveIds: entry ? moveIdsOf(entry) : [],
    traits: entry?.traits ?? [],
    gender: entry?.gender ?? null,
    catchYear: typed(entry?.catchYear),
    note: entry?.note ?? '',
    tradeable: entry?.tradeable ?? true,
  };
}

export function entryFields({ moveIds, ...input }: EntryInput): Omit<EntryFields, 'importKey'> {
  return { ...input, ...toMoveset(moveIds), tradeable: input.tradeable && tradeBan(input) === null };
}

export function wishValues(wish?: WishFields): SharedValues {
  return {
    speciesId: wish?.speciesId ?? null,
    cp: typed(wish?.minCp),
    level: typed(wish?.minLevel),
    shiny: wish?.shinyRequired ?? false,
    moveIds: wish?.wantedMoveIds ?? [],
  };
}

export function wishFields({ speciesId, cp, level, shiny, moveIds }: WishInput): WishFields {
  return { speciesId, minCp: cp, minLevel: level, shinyRequired: shiny, wantedMoveIds: moveIds };
}
