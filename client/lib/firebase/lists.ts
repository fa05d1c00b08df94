import type { ListService } from '@/lib/services/lists';

import type { FirebaseHandles } from './handles';

export function createListService(_handles: FirebaseHandles): ListService {
  return {};
}
