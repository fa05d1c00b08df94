import type { MessageService } from '@/lib/services/messages';

import type { FirebaseHandles } from './handles';

export function createMessageService(_handles: FirebaseHandles): MessageService {
  return {};
}
