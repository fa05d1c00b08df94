import { boolean, number, object, string, type ObjectSchema } from 'yup';

import { boundsField } from '../bounds';
import { CP, LEVEL } from '../limits';
import type { SearchFilters, SearchRequest } from './types';

const catalogId = number().integer().positive().max(Number.MAX_SAFE_INTEGER);

export const searchFiltersSchema: ObjectSchema<SearchFilters> = object({
  list: string().oneOf(['entries', 'wishlist']).required(),
  speciesId: catalogId.nullable().defined(),
  allForms: boolean().required(),
  level: boundsField('Level', LEVEL),
  cp: boundsField('CP', CP),
  shinyOnly: boolean().required(),
  moveId: catalogId.nullable().defined(),
});

export const searchRequestSchema: ObjectSchema<SearchRequest> = object({
  cityId: catalogId.required(),
  filters: searchFiltersSchema.required(),
  cursor: string().max(500).nullable().defined(),
});
