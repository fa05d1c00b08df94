import type { AccountService } from '@/lib/services/account';

import type { FirebaseHandles } from './handles';
import { callFunction } from './request';

export function createAccountService({ functions }: FirebaseHandles): AccountService {
  return { remove: () => callFunction(functions, 'deleteAccount', null) };
}
