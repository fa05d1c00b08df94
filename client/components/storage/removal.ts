import { speciesById } from '@sparedex/domain/catalog';
import { creatureLabel } from '@sparedex/domain/creatures/describe';
import type { Entry, Wish } from '@sparedex/domain/creatures/types';
import { countOf } from '@sparedex/domain/wording';

interface Question {
  title: string;
  message: string;
}

export function entryRemoval(entries: readonly Entry[]): Question {
  const only = entries.length === 1 ? entries[0] : undefined;
  return {
    title: `Delete ${only ? speciesById(only.speciesId).name : countOf(entries.length, 'creature')}?`,
    message: `${only ? `${creatureLabel(only)}, leaves` : 'They leave'} your storage and any open offers. This can't be undone.`,
  };
}

export function wishRemoval({ speciesId }: Wish): Question {
  return { title: 'Delete this wish?', message: `${speciesById(speciesId).name} leaves your wishlist.` };
}
