import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';

export function StaleNotice(): ReactNode {
  return (
    <Notice tone="warning" icon="cloud-off-outline" message="You're offline, so this may be out of date." />
  );
}
