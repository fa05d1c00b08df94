import type { TradeService } from '@/lib/services/trades';

import type { FirebaseHandles } from './handles';

export function createTradeService(_handles: FirebaseHandles): TradeService {
  return {};
}
