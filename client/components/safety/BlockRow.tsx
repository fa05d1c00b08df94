import type { Block } from '@sparedex/domain/safety/types';
import { useMutation } from '@tanstack/react-query';
import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { showError } from '@/components/ui/toast';

import { useSetBlocked } from './blocks';

export function BlockRow({ blockedId, blockedName, createdAt }: Block): ReactNode {
  const trainerName = blockedName ?? 'Hidden trainer';
  const setBlocked = useSetBlocked({ trainerId: blockedId, trainerName });
  const unblock = useMutation({ mutationFn: () => setBlocked(false), onError: showError });
  return (
    <Card role="group" aria-label={trainerName} className="flex-row items-center">
      <View className="flex-1">
        <Text variant="heading">{trainerName}</Text>
        <Text variant="caption">Blocked {formatDistanceToNow(createdAt)} ago</Text>
      </View>
      <Button kind="secondary" label="Unblock" busy={unblock.isPending} onPress={unblock.mutate} />
    </Card>
  );
}
