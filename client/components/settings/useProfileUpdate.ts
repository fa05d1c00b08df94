import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useTrainer } from '@/context/account';
import { useServices } from '@/context/app';
import type { ProfileChange } from '@/lib/services/profiles';

export function useProfileUpdate(): UseMutationResult<void, Error, ProfileChange> {
  const { profiles } = useServices();
  const { id } = useTrainer();
  return useMutation({ mutationFn: (change: ProfileChange) => profiles.update(id, change) });
}
