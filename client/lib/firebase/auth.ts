import type { AuthService } from '@/lib/services/auth';

import type { FirebaseHandles } from './handles';

export function createAuthService(_handles: FirebaseHandles): AuthService {
  return {};
}
