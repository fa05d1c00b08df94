import { useQuery, useQueryClient } from '@tanstack/react-query';

import { showToast } from '@/components/ui/toast';
import { useAccount } from '@/context/account';
import { useServices } from '@/context/app';

export interface NamedTrainer {
  trainerId: string;
  trainerName: string;
}

/** Whether the signed-in trainer is known to have blocked this one. */
export function useHasBlocked(trainerId: string): boolean {
  const { safety } = useServices();
  const { uid } = useAccount();
  return (
    useQuery({ queryKey: ['blocked', trainerId], queryFn: () => safety.hasBlocked(uid, trainerId) }).data ??
    false
  );
}

export function useSetBlocked({ trainerId, trainerName }: NamedTrainer): (blocked: boolean) => Promise<void> {
  const { safety } = useServices();
  const { uid } = useAccount();
  const queries = useQueryClient();
  return async (blocked) => {
    await (blocked ? safety.block(uid, trainerId) : safety.unblock(uid, trainerId));
    queries.setQueryData(['blocked', trainerId], blocked);
    // A block changes who appears in whatever was fetched before it.
    void queries.invalidateQueries();
    showToast(`${trainerName} is ${blocked ? 'blocked' : 'unblocked'}`);
  };
}
