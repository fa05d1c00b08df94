import { PALETTE } from '@sparedex/domain/look';
import type { Trainer } from '@sparedex/domain/profile/types';
import { COUNTS, trainerCaption } from '@sparedex/domain/showcase/describe';
import type { Counts } from '@sparedex/domain/showcase/types';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { StatRow } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';

interface Props {
  trainer: Trainer;
  /** Undefined while they load. */
  counts: Counts | undefined;
  /** Its buttons. */
  children: ReactNode;
}

export function TrainerCard({ trainer, counts, children }: Props): ReactNode {
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={trainer.trainerName} size={56} />
        <View className="flex-1">
          <Text variant="title" role="heading" aria-level={2}>
            {trainer.trainerName}
          </Text>
          <Text variant="caption">
            <Icon name="city-variant" size={13} color={PALETTE.muted} /> {trainerCaption(trainer)}
          </Text>
        </View>
      </View>
      <StatRow stats={COUNTS.map(({ key, label, tone }) => ({ label, tone, value: counts?.[key] }))} />
      <ButtonRow>{children}</ButtonRow>
    </Card>
  );
}
