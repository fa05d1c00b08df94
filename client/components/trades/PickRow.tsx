import { creatureLabel } from '@sparedex/domain/creatures/describe';
import type { Entry } from '@sparedex/domain/creatures/types';
import { PALETTE, TONES } from '@sparedex/domain/look';
import { canBeOffered } from '@sparedex/domain/trades/items';
import type { ReactNode } from 'react';

import { WantedMark } from '@/components/creatures/MatchMark';
import { CreatureSummary } from '@/components/creatures/Summary';
import { CARD } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { tint } from '@/components/ui/tint';
import { Touchable } from '@/components/ui/Touchable';

interface Props {
  entry: Entry;
  isOwn: boolean;
  picked: boolean;
  sideIsFull: boolean;
  onPress: () => void;
}

export function PickRow({ entry, isOwn, picked, sideIsFull, onPress }: Props): ReactNode {
  const reserved = !canBeOffered(entry);
  const disabled = !picked && (sideIsFull || reserved);
  return (
    <Touchable
      role="checkbox"
      label={`${creatureLabel(entry)}${reserved ? ', reserved' : ''}`}
      aria-checked={picked}
      disabled={disabled}
      onPress={onPress}
      className={`${CARD} flex-row items-center gap-2 p-3 ${disabled ? 'opacity-50' : ''}`}
      style={picked && tint(TONES.brand.hue)}
    >
      <CreatureSummary creature={entry}>{!isOwn && <WantedMark creature={entry} />}</CreatureSummary>
      {reserved ? (
        <Text variant="caption" tone="warning">
          Reserved
        </Text>
      ) : (
        <Icon
          name={picked ? 'check-circle' : 'circle-outline'}
          size={26}
          color={picked ? TONES.brand.hue : PALETTE.muted}
        />
      )}
    </Touchable>
  );
}
