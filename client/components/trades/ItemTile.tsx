import { speciesById } from '@sparedex/domain/catalog';
import { creatureLabel, moveNames } from '@sparedex/domain/creatures/describe';
import { moveIdsOf } from '@sparedex/domain/creatures/moves';
import type { Creature } from '@sparedex/domain/creatures/types';
import { PALETTE } from '@sparedex/domain/look';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Emblem } from '@/components/creatures/Emblem';
import { Details, Power } from '@/components/creatures/Summary';
import { Badge } from '@/components/ui/Badge';
import { CARD } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

export function ItemTile({ creature, onRemove }: { creature: Creature; onRemove?: () => void }): ReactNode {
  const { speciesId, shiny, cp, level } = creature;
  const moves = moveNames(moveIdsOf(creature));
  return (
    <View className={`${CARD} gap-0.5 p-3`}>
      <View className="pb-1.5">
        <Emblem speciesId={speciesId} shiny={shiny} size={36} />
      </View>
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <Text variant="label" className="shrink">
          {speciesById(speciesId).name}
        </Text>
        {shiny && <Badge tone="shiny" label="Shiny" />}
      </View>
      <Text variant="caption">
        <Power cp={cp} level={level} />
      </Text>
      {moves.length > 0 && <Text variant="caption">{moves.join(' · ')}</Text>}
      <Details creature={creature} />
      {onRemove && (
        <Touchable
          label={`Remove ${creatureLabel(creature)}`}
          onPress={onRemove}
          className="absolute right-1 top-1 items-center justify-center"
        >
          <Icon name="close-circle" color={PALETTE.muted} />
        </Touchable>
      )}
    </View>
  );
}
