import type { City } from '@sparedex/domain/cities/types';
import { NO_FILTERS } from '@sparedex/domain/search/filters';
import { searchFiltersSchema } from '@sparedex/domain/search/schema';
import type { SearchFilters } from '@sparedex/domain/search/types';
import { object } from 'yup';

import type { AccountScope } from './accountScope';
import { citySchema } from './ownProfile';
import { createSavedStore, type SavedStore } from './savedStore';

interface LastSearch {
  filters: SearchFilters;
  /** Null is the trainer's own city, wherever they move. */
  otherCity: City | null;
}

export function createSearchFilters({ storage }: Pick<AccountScope, 'storage'>): SavedStore<LastSearch> {
  return createSavedStore<LastSearch>(storage, {
    name: 'search',
    version: 1,
    schema: object({ filters: searchFiltersSchema.required(), otherCity: citySchema.nullable().defined() }),
    initial: { filters: NO_FILTERS, otherCity: null },
  });
}
