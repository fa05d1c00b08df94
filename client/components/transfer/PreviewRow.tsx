import { tradeBan } from '@sparedex/domain/creatures/trading';
import type { EntryFields } from '@sparedex/domain/creatures/types';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CreatureSummary } from '@/components/creatures/Summary';
import { TradeSwitch } from '@/components/storage/EntryRow';
import { CARD } from '@/components/ui/Card';
import { showToast } from '@/components/ui/toast';

interface Props {
  entry: EntryFields;
  onList: (listed: boolean) => void;
}

export function PreviewRow({ entry, onList }: Props): ReactNode {
  const ban = tradeBan(entry);
  return (
    <View className={`${CARD} flex-row items-center py-3 pl-3`}>
      <CreatureSummary creature={entry} />
      <TradeSwitch entry={entry} onPress={() => (ban ? showToast(ban, 'info') : onList(!entry.tradeable))} />
    </View>
  );
}
