import { creatureLabel, wishLabel } from '@sparedex/domain/creatures/describe';
import type { Entry, Wish } from '@sparedex/domain/creatures/types';
import { PALETTE } from '@sparedex/domain/look';
import type { SearchResult } from '@sparedex/domain/search/types';
import { WORDING } from '@sparedex/domain/wording';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FillableMark, useIsWanted, WantedMark } from '@/components/creatures/MatchMark';
import { CreatureSummary, WishSummary } from '@/components/creatures/Summary';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { CARD, Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface OwnerProps {
  trainerName: string;
  cityName: string;
  onPress: () => void;
}

interface FrameProps extends OwnerProps {
  /** What a screen reader says after the trainer's name. */
  spoken: string;
  reserved?: boolean;
  children: ReactNode;
}

function Frame({ trainerName, cityName, onPress, spoken, reserved, children }: FrameProps): ReactNode {
  return (
    <Touchable
      label={`${trainerName} ${spoken}${reserved ? ', reserved' : ''}`}
      onPress={onPress}
      className={`${CARD} gap-2.5 p-3`}
    >
      {children}
      <Divider />
      <View className="flex-row items-center gap-2">
        <Avatar name={trainerName} size={26} />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          <Text variant="label" className="max-w-full">
            {trainerName}
          </Text>
          <Text variant="caption" className="max-w-full">
            {cityName}
          </Text>
          {reserved && <Badge tone="warning" icon="lock" label="Reserved" />}
        </View>
        <Icon name="chevron-right" color={PALETTE.muted} />
      </View>
    </Touchable>
  );
}

function EntryResult({ entry, ...owner }: OwnerProps & { entry: Entry }): ReactNode {
  const wanted = useIsWanted(entry);
  return (
    <Frame
      {...owner}
      spoken={`has ${creatureLabel(entry)}${wanted ? `, ${WORDING.matchesWishlist}` : ''}`}
      reserved={entry.lockedInNegotiationId !== null}
    >
      <CreatureSummary creature={entry}>
        <WantedMark creature={entry} />
      </CreatureSummary>
    </Frame>
  );
}

function WishResult({ wish, ...owner }: OwnerProps & { wish: Wish }): ReactNode {
  return (
    <Frame {...owner} spoken={`wants ${wishLabel(wish)}`}>
      <WishSummary wish={wish}>
        <FillableMark wish={wish} />
      </WishSummary>
    </Frame>
  );
}

export function ResultCard({ list, item, ...owner }: SearchResult & OwnerProps): ReactNode {
  return list === 'entries' ? <EntryResult entry={item} {...owner} /> : <WishResult wish={item} {...owner} />;
}
