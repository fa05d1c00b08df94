import type { BulkAction } from '@sparedex/domain/creatures/bulk';
import type { Entry } from '@sparedex/domain/creatures/types';
import { TONES, type Tone } from '@sparedex/domain/look';
import { formatCount } from '@sparedex/domain/wording';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

const ACTIONS: { action: BulkAction; label: string; icon: IconName; tone: Tone }[] = [
  { action: 'list', label: 'List', icon: 'swap-horizontal', tone: 'tradeable' },
  { action: 'unlist', label: 'Unlist', icon: 'eye-off-outline', tone: 'neutral' },
  { action: 'markShiny', label: 'Mark shiny', icon: 'creation', tone: 'shiny' },
  { action: 'delete', label: 'Delete', icon: 'trash-can-outline', tone: 'error' },
];

interface Props {
  entries: readonly Entry[];
  /** The entries that match the search and the filters. */
  rows: readonly Entry[];
  selection: ReadonlySet<string>;
  onSelect: (selection: ReadonlySet<string>) => void;
  onAction: (action: BulkAction, entries: Entry[]) => void;
}

export function SelectionBar({ entries, rows, selection, onSelect, onAction }: Props): ReactNode {
  const chosen = entries.filter(({ id }) => selection.has(id));
  const allChosen = rows.every(({ id }) => selection.has(id));
  return (
    <View className="-mt-3">
      <View className="flex-row flex-wrap items-center justify-between pl-1">
        <Text variant="label" aria-live="polite">
          {formatCount(chosen.length)} selected
        </Text>
        <Button
          kind="quiet"
          label={allChosen ? 'Select none' : `Select all ${formatCount(rows.length)}`}
          onPress={() => onSelect(new Set(allChosen ? [] : rows.map(({ id }) => id)))}
          className="-mr-3"
        />
      </View>
      <View className="flex-row gap-1.5">
        {ACTIONS.map(({ action, label, icon, tone }) => (
          <Touchable
            key={action}
            label={label}
            disabled={chosen.length === 0}
            onPress={() => onAction(action, chosen)}
            className={`flex-1 items-center rounded-2xl border border-edge bg-field py-1.5 ${chosen.length === 0 ? 'opacity-40' : ''}`}
          >
            <Icon name={icon} color={TONES[tone].hue} />
            <Text
              variant="caption"
              tone="neutral"
              maxFontSizeMultiplier={1.4}
              className="text-center font-semibold"
            >
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
