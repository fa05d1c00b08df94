import type { AccountService } from '@/lib/services/account';

import type { FirebaseHandles } from './handles';

export function createAccountService(_handles: FirebaseHandles): AccountService {
  return {};
}
