import type { ReactNode } from 'react';

import { ErrorNotice } from '@/components/ui/Notice';
import { isRefusal } from '@/lib/serviceError';

/** Offers a retry only where one could succeed. */
export function StepFailure({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  return <ErrorNotice error={error} onRetry={isRefusal(error) ? undefined : onRetry} />;
}
