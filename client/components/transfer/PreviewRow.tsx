import { creatureLabel } from '@sparedex/domain/creatures/describe';
import { tradeBan } from '@sparedex/domain/creatures/trading';
import type { EntryFields } from '@sparedex/domain/creatures/types';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CreatureSummary } from '@/components/creatures/Summary';
import { CARD } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { SwitchTrack } from '@/components/ui/Toggle';
import { Touchable } from '@/components/ui/Touchable';

interface Props {
  entry: EntryFields;
  onList: (listed: boolean) => void;
}

export function PreviewRow({ entry, onList }: Props): ReactNode {
  const ban = tradeBan(entry);
  return (
    <View className={`${CARD} flex-row items-center gap-2 p-3`}>
      <CreatureSummary creature={entry} />
      <Touchable
        role="switch"
        label={`Tradeable: ${creatureLabel(entry)}`}
        aria-checked={entry.tradeable}
        onPress={() => (ban ? showToast(ban, 'info') : onList(!entry.tradeable))}
        className="items-center justify-center gap-1"
      >
        <SwitchTrack on={entry.tradeable} />
        <Text variant="caption">{ban ? "Can't trade" : 'Tradeable'}</Text>
      </Touchable>
    </View>
  );
}
