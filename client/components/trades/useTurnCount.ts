import type { Negotiation } from '@sparedex/domain/trades/types';

import { useTrainer } from '@/context/account';
import { useServices } from '@/context/app';
import { useLive } from '@/context/live';

/** How many negotiations are waiting for the signed-in trainer. */
export function useTurnCount(): number {
  const { trades } = useServices();
  const { id } = useTrainer();
  return useLive<Negotiation[]>(id, (watcher) => trades.watchTurns(id, watcher)).value?.length ?? 0;
}
