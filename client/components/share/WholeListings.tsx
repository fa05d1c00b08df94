import type { ReactNode } from 'react';

import { FailedState, LoadingState } from '@/components/ui/States';

import { useOwnListings } from './useOwnListings';

/** Holds its children back until the device has both lists, so that nothing is shared with rows missing. */
export function WholeListings({ children }: { children: ReactNode }): ReactNode {
  const { complete, error, retry } = useOwnListings();
  if (complete) return children;
  return error ? <FailedState error={error} onRetry={retry} /> : <LoadingState />;
}
