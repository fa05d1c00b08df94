import { TONES, type Tone } from '@sparedex/domain/look';
import { formatCount } from '@sparedex/domain/wording';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface Stat {
  label: string;
  /** Undefined while it loads. */
  value: number | undefined;
  tone: Tone;
}

export function StatRow({ stats }: { stats: Stat[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {stats.map(({ label, value, tone }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value === undefined ? 'loading' : formatCount(value)}`}
          className="min-w-[28%] grow items-center rounded-2xl border bg-well px-1 py-1.5"
          style={{ borderColor: `${TONES[tone].hue}66` }}
        >
          <Text variant="section" style={{ letterSpacing: 0.6 }}>
            {label}
          </Text>
          <Text variant="figure">{value === undefined ? '–' : formatCount(value)}</Text>
        </View>
      ))}
    </View>
  );
}
