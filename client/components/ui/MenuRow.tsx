import { PALETTE, TONES } from '@sparedex/domain/look';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface MenuItem {
  icon: IconName;
  label: string;
  /** The current value, or a line on what the row does. */
  detail?: string;
  danger?: boolean;
  onPress: () => void;
}

export function MenuRow({ icon, label, detail, danger, onPress }: MenuItem): ReactNode {
  return (
    <Touchable
      label={detail ? `${label}: ${detail}` : label}
      onPress={() => onPress()}
      className="flex-row items-center gap-3"
    >
      <Icon name={icon} color={danger ? TONES.error.pale : TONES.brand.hue} />
      <View className="flex-1">
        <Text variant="label" tone={danger ? 'error' : undefined}>
          {label}
        </Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
      <Icon name="chevron-right" color={PALETTE.muted} />
    </Touchable>
  );
}
