import { fillsWish } from '@sparedex/domain/creatures/matching';
import type { Creature, WishFields } from '@sparedex/domain/creatures/types';
import { TONES, type Tone } from '@sparedex/domain/look';
import { WORDING } from '@sparedex/domain/wording';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useEntries, useWishes } from '@/context/collection';

function Mark({ icon, tone, label }: { icon: IconName; tone: Tone; label: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-1 pt-0.5">
      <Icon name={icon} size={14} color={TONES[tone].hue} />
      <Text variant="caption" tone={tone} className="shrink font-semibold">
        {label}
      </Text>
    </View>
  );
}

export function useIsWanted(creature: Creature): boolean {
  return useWishes().items.some((wish) => fillsWish(creature, wish));
}

export function useCanFill(wish: WishFields): boolean {
  return useEntries().items.some((entry) => entry.tradeable && fillsWish(entry, wish));
}

/** Marks another trainer's creature if the signed-in trainer wishes for it. */
export function WantedMark({ creature }: { creature: Creature }): ReactNode {
  const wanted = useIsWanted(creature);
  return wanted && <Mark icon="heart" tone="wanted" label={WORDING.matchesWishlist} />;
}

/** Marks another trainer's wish if the signed-in trainer lists a creature that fills it. */
export function FillableMark({ wish }: { wish: WishFields }): ReactNode {
  const fillable = useCanFill(wish);
  return fillable && <Mark icon="check-circle" tone="tradeable" label="you can fill this wish" />;
}
