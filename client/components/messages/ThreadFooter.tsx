import { isDeletedName } from '@sparedex/domain/messages/conversation';
import type { ReactNode } from 'react';

import { useHasBlocked, useSetBlocked, type NamedTrainer } from '@/components/safety/blocks';
import { Notice } from '@/components/ui/Notice';
import { showError } from '@/components/ui/toast';

import { Composer } from './Composer';

/** The field to write in, or why there is none. */
export function ThreadFooter(trainer: NamedTrainer): ReactNode {
  const blocked = useHasBlocked(trainer.trainerId);
  const setBlocked = useSetBlocked(trainer);
  if (isDeletedName(trainer.trainerName))
    return <Notice icon="account-off-outline" message="This trainer deleted their account." />;
  if (!blocked) return <Composer trainerId={trainer.trainerId} />;
  return (
    <Notice
      icon="account-cancel-outline"
      message="You blocked this trainer."
      action={{ label: 'Unblock', onPress: () => setBlocked(false).catch(showError) }}
    />
  );
}
