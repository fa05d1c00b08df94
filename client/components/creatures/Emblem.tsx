import { speciesById } from '@sparedex/domain/catalog';
import { emblemOf, PALETTE } from '@sparedex/domain/look';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

interface Props {
  speciesId: number;
  shiny?: boolean;
  size?: number;
  className?: string;
}

/** Stands in for the game's artwork. A shiny has a gold ring and a spark. */
export function Emblem({ speciesId, shiny, size = 54, className }: Props): ReactNode {
  const { glyph, colors } = emblemOf(speciesById(speciesId).types);
  const borderRadius = size * 0.3;
  return (
    <View aria-hidden className={className} style={{ width: size, height: size }}>
      <LinearGradient
        colors={colors}
        start={TOP_LEFT}
        end={BOTTOM_RIGHT}
        style={{ flex: 1, borderRadius, alignItems: 'center', justifyContent: 'center' }}
      >
        <Icon name={glyph} size={size * 0.55} color={PALETTE.title} />
      </LinearGradient>
      {shiny && (
        <>
          <View
            className="absolute -inset-1 border-2 border-shiny"
            style={{ borderRadius: borderRadius + 4 }}
          />
          <View className="absolute -right-2 -top-2 h-5 w-5 items-center justify-center rounded-full bg-shiny">
            <Icon name="creation" size={13} color={PALETTE.page} />
          </View>
        </>
      )}
    </View>
  );
}
