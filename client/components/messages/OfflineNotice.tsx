import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';

export function OfflineNotice(): ReactNode {
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      message="You're offline. You can read saved messages, but not send any."
    />
  );
}
