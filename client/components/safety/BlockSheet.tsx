import { useState, type ReactNode } from 'react';

import { PrivateSwitch } from '@/components/settings/PrivateSwitch';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Text } from '@/components/ui/Text';
import { useTrainer } from '@/context/account';

import { useSetBlocked, type NamedTrainer } from './blocks';

export function BlockSheet({ onClose, ...trainer }: NamedTrainer & { onClose: () => void }): ReactNode {
  const setBlocked = useSetBlocked(trainer);
  const [wasPublic] = useState(useTrainer().isPublic);
  return (
    <ConfirmSheet
      title={`Block ${trainer.trainerName}?`}
      message="They won't see your profile or find you in search. Neither of you can message the other or start a trade, and your open trades with them are cancelled. We don't tell them."
      confirmLabel="Block"
      onConfirm={() => setBlocked(true)}
      onClose={onClose}
    >
      {wasPublic && (
        <Card>
          <Text variant="detail">
            If they sign out, they can see your public profile as any visitor can. Go private to hide it from
            everyone.
          </Text>
          <PrivateSwitch />
        </Card>
      )}
    </ConfirmSheet>
  );
}
