import { TONES, type Tone } from '@sparedex/domain/look';
import type { ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { tint } from './tint';

interface Props {
  label: string;
  tone?: Tone;
  /** A colour that is no tone, such as a type's. */
  hue?: string;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', hue, icon }: Props): ReactNode {
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-xl border px-2"
      style={tint(hue ?? TONES[tone].hue)}
    >
      {icon && <Icon name={icon} size={12} color={TONES[tone].pale} />}
      <Text variant="caption" tone={tone} className="shrink font-semibold">
        {label}
      </Text>
    </View>
  );
}

/** A number that asks for attention. The control around it says what it counts. */
export function CountBadge({ count }: { count: number }): ReactNode {
  if (count === 0) return null;
  return (
    <View className="min-h-[18px] min-w-[18px] items-center justify-center rounded-full bg-wanted px-1">
      <NativeText className="text-[11px] font-bold text-page" maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </NativeText>
    </View>
  );
}
