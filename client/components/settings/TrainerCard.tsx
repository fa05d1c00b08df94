import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAccount, useTrainer } from '@/context/account';

export function TrainerCard({ onView }: { onView: (trainerName: string) => void }): ReactNode {
  const { trainerName } = useTrainer();
  const { email } = useAccount();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={trainerName} size={56} />
        <View className="flex-1">
          <Text variant="figure">{trainerName}</Text>
          <Text variant="caption">{email}</Text>
        </View>
      </View>
      <Button
        kind="secondary"
        icon="eye-outline"
        label="View my profile"
        onPress={() => onView(trainerName)}
      />
    </Card>
  );
}
