import type { SearchService } from '@/lib/services/search';

import type { FirebaseHandles } from './handles';
import { callFunction } from './request';

export function createSearchService({ functions }: FirebaseHandles): SearchService {
  return { page: (request) => callFunction(functions, 'search', request) };
}
