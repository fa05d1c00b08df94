import { speciesById } from '@sparedex/domain/catalog';
import { moveNames } from '@sparedex/domain/creatures/describe';
import { moveIdsOf } from '@sparedex/domain/creatures/moves';
import type { Entry, EntryFields } from '@sparedex/domain/creatures/types';
import { readCollectionFile } from '@sparedex/domain/transfer/readFile';

export const read = (text: string) => readCollectionFile(Buffer.from(text));

/** A file's creatures, with names beside the ids. */
export const creaturesIn = (text: string) =>
  read(text).rows.map(({ fields, adjustments }) => ({
    ...fields,
    name: speciesById(fields.speciesId).name,
    moves: moveNames(moveIdsOf(fields)),
    adjustments,
  }));

export const stored = (fields: EntryFields[], prefix = 'entry'): Entry[] =>
  fields.map((each, index) => ({
    ...each,
    id: `${prefix}-${index}`,
    createdAt: index,
    lockedInNegotiationId: null,
  }));

export const fieldsIn = (text: string) => read(text).rows.map(({ fields }) => fields);
