import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface Props {
  /** 1 for a screen, 2 for a sheet. */
  level: 1 | 2;
  title: string;
  subtitle?: string;
}

export function Heading({ level, title, subtitle }: Props): ReactNode {
  return (
    <View className="flex-1">
      <Text
        variant={level === 1 ? 'title' : 'figure'}
        role="heading"
        aria-level={level}
        maxFontSizeMultiplier={1.4}
      >
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" maxFontSizeMultiplier={1.4}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}
