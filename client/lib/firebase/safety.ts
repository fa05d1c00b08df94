import type { SafetyService } from '@/lib/services/safety';

import type { FirebaseHandles } from './handles';

export function createSafetyService(_handles: FirebaseHandles): SafetyService {
  return {};
}
