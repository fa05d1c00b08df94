import { TONES } from '@sparedex/domain/look';
import { initialOf } from '@sparedex/domain/showcase/describe';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { tint } from './tint';

export function Avatar({ name, size = 44 }: { name: string; size?: number }): ReactNode {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full border"
      style={[tint(TONES.brand.hue), { width: size, height: size }]}
    >
      <Text
        allowFontScaling={false}
        className="font-display text-brand-pale"
        style={{ fontSize: size * 0.4 }}
      >
        {initialOf(name)}
      </Text>
    </View>
  );
}
