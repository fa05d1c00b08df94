import type { Trainer } from '@sparedex/domain/profile/types';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from './app';

/** Another trainer's profile: null if it is unavailable. */
export function useTrainerById(uid: string): UseQueryResult<Trainer | null> {
  const { profiles } = useServices();
  return useQuery({ queryKey: ['trainer', 'id', uid], queryFn: () => profiles.byId(uid) });
}
