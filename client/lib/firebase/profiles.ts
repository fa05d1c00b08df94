import type { ProfileService } from '@/lib/services/profiles';

import type { FirebaseHandles } from './handles';

export function createProfileService(_handles: FirebaseHandles): ProfileService {
  return {};
}
