import { speciesById } from '@sparedex/domain/catalog';
import { creatureLabel, wishMinimums } from '@sparedex/domain/creatures/describe';
import { PALETTE } from '@sparedex/domain/look';
import type { SearchResult } from '@sparedex/domain/search/types';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FillableMark, WantedMark } from '@/components/creatures/MatchMark';
import { CreatureSummary, WishSummary } from '@/components/creatures/Summary';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { CARD, Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface Props {
  result: SearchResult;
  cityName: string;
  onPress: () => void;
}

function spokenLabel({ list, item, trainerName }: SearchResult): string {
  if (list === 'entries') return `${trainerName} has ${creatureLabel(item)}`;
  const { name } = speciesById(item.speciesId);
  return `${trainerName} wants ${item.shinyRequired ? 'Shiny ' : ''}${name}, ${wishMinimums(item)}`;
}

export function ResultCard({ result, cityName, onPress }: Props): ReactNode {
  const { list, item, trainerName } = result;
  return (
    <Touchable label={spokenLabel(result)} onPress={onPress} className={`${CARD} gap-2.5 p-3`}>
      {list === 'entries' ? (
        <CreatureSummary creature={item}>
          <WantedMark creature={item} />
        </CreatureSummary>
      ) : (
        <WishSummary wish={item}>
          <FillableMark wish={item} />
        </WishSummary>
      )}
      <Divider />
      <View className="flex-row items-center gap-2">
        <Avatar name={trainerName} size={26} />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Text variant="label" className="shrink">
            {trainerName}
          </Text>
          <Text variant="caption" className="shrink">
            {cityName}
          </Text>
        </View>
        {list === 'entries' && item.lockedInNegotiationId !== null && (
          <Badge tone="warning" icon="lock" label="Reserved" />
        )}
        <Icon name="chevron-right" color={PALETTE.muted} />
      </View>
    </Touchable>
  );
}
