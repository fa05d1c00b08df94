import type { ShowcaseService } from '@/lib/services/showcase';

import type { FirebaseHandles } from './handles';

export function createShowcaseService(_handles: FirebaseHandles): ShowcaseService {
  return {};
}
