import type { SearchService } from '@/lib/services/search';

import type { FirebaseHandles } from './handles';

export function createSearchService(_handles: FirebaseHandles): SearchService {
  return {};
}
