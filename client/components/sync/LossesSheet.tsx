import { speciesById } from '@sparedex/domain/catalog';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Emblem } from '@/components/creatures/Emblem';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Loss, LossReason } from '@/store/collection/types';

const REASONS: Record<LossReason, string> = {
  edited: 'It was changed later on another device.',
  deleted: 'It was deleted later on another device.',
  locked: 'It was reserved for a trade before your change arrived.',
  traded: 'It left your storage in a completed trade.',
};

interface Props {
  losses: readonly Loss[];
  onDismiss: () => void;
  onClose: () => void;
}

export function LossesSheet({ losses, onDismiss, onClose }: Props): ReactNode {
  return (
    <Sheet
      visible
      tall
      title="Changes not kept"
      subtitle="Overtaken before they could sync"
      onClose={onClose}
      footer={<Button label="Got it" onPress={onDismiss} />}
    >
      <List
        items={[...losses.entries()]}
        keyOf={([position]) => String(position)}
        empty={null}
        renderItem={([, { speciesId, reason }]) => (
          <Card className="flex-row items-center">
            <Emblem speciesId={speciesId} size={44} />
            <View className="flex-1">
              <Text variant="heading">{speciesById(speciesId).name}</Text>
              <Text variant="detail">{REASONS[reason]}</Text>
            </View>
          </Card>
        )}
      />
    </Sheet>
  );
}
