import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useTrainer } from '@/context/account';

/** Shows nothing while the trainer is public. */
export function PrivateNotice({ onOpenSettings }: { onOpenSettings?: () => void }): ReactNode {
  if (useTrainer().isPublic) return null;
  return (
    <Notice
      tone="warning"
      icon="eye-off-outline"
      message="Your profile is private, so its link and image won't open for anyone."
      action={onOpenSettings && { label: 'Settings', onPress: onOpenSettings }}
    />
  );
}
