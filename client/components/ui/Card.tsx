import { TONES, type Tone } from '@sparedex/domain/look';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Text } from './Text';

/** A card's frame, for a control that looks like one. */
export const CARD = 'rounded-3xl border border-edge bg-card';

export function Card({ tone, className = '', ...rest }: ViewProps & { tone?: Tone }): ReactNode {
  return (
    <View
      className={`${CARD} gap-3 p-4 ${className}`}
      style={tone && { borderColor: `${TONES[tone].hue}80` }}
      {...rest}
    />
  );
}

interface SectionProps {
  label: string;
  /** A short remark at the label's right. */
  aside?: string;
  children?: ReactNode;
}

export function Section({ label, aside, children }: SectionProps): ReactNode {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-1 pt-1">
        <Text variant="section" role="heading" aria-level={2}>
          {label}
        </Text>
        {aside ? <Text variant="caption">{aside}</Text> : null}
      </View>
      {children}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View className="h-px bg-raised" />;
}
