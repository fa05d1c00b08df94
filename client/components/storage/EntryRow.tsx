import { creatureLabel, detailLabels, moveNames } from '@sparedex/domain/creatures/describe';
import { moveIdsOf } from '@sparedex/domain/creatures/moves';
import { tradeBan } from '@sparedex/domain/creatures/trading';
import type { Entry, EntryFields } from '@sparedex/domain/creatures/types';
import { PALETTE, TONES } from '@sparedex/domain/look';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { CreatureSummary } from '@/components/creatures/Summary';
import { Icon } from '@/components/ui/Icon';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { Text } from '@/components/ui/Text';
import { SwitchTrack } from '@/components/ui/Toggle';
import { Touchable } from '@/components/ui/Touchable';

export interface EntryHandlers {
  open: (entry: Entry) => void;
  select: (entry: Entry) => void;
  toggleTradeable: (entry: Entry) => void;
  remove: (entry: Entry) => void;
}

export function TradeSwitch({
  entry,
  onPress,
}: {
  entry: EntryFields & Partial<Entry>;
  onPress: () => void;
}): ReactNode {
  const reserved = Boolean(entry.lockedInNegotiationId);
  const fixed = reserved || tradeBan(entry) !== null;
  const fixedLabel = reserved ? 'Reserved' : "Can't trade";
  const label = fixed ? fixedLabel : 'Tradeable';
  return (
    <Touchable
      role={fixed ? 'button' : 'switch'}
      label={`${label}: ${creatureLabel(entry)}`}
      aria-checked={fixed ? undefined : entry.tradeable}
      onPress={onPress}
      className="min-w-[76px] items-center justify-center gap-1 pl-1 pr-3"
    >
      {fixed ? (
        <Icon
          name={reserved ? 'lock' : 'cancel'}
          size={22}
          color={reserved ? TONES.warning.pale : PALETTE.muted}
        />
      ) : (
        <SwitchTrack on={entry.tradeable} />
      )}
      <Text variant="caption" tone={reserved ? 'warning' : undefined} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

interface Props {
  entry: Entry;
  /** Undefined unless the list is choosing rows. */
  selected: boolean | undefined;
  on: EntryHandlers;
}

export const EntryRow = memo(function EntryRow({ entry, selected, on }: Props): ReactNode {
  const choosing = selected !== undefined;
  return (
    <SwipeRow
      id={entry.id}
      label={creatureLabel(entry)}
      accessibilityHint={[...moveNames(moveIdsOf(entry)), ...detailLabels(entry)].join(', ')}
      selected={selected}
      onPress={() => (choosing ? on.select(entry) : on.open(entry))}
      onLongPress={() => on.select(entry)}
      onDelete={() => on.remove(entry)}
      trailing={!choosing && <TradeSwitch entry={entry} onPress={() => on.toggleTradeable(entry)} />}
    >
      <CreatureSummary creature={entry} />
      {choosing && (
        <View className="min-w-[60px] items-center justify-center gap-1 pr-2">
          <Icon
            name={selected ? 'check-circle' : 'circle-outline'}
            size={26}
            color={selected ? TONES.brand.hue : PALETTE.muted}
          />
          {entry.tradeable && (
            <Text variant="caption" tone="tradeable" maxFontSizeMultiplier={1.2}>
              Listed
            </Text>
          )}
        </View>
      )}
    </SwipeRow>
  );
});
