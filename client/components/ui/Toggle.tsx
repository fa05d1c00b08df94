import type { ReactNode } from 'react';
import { View } from 'react-native';

import { tick } from '@/lib/device/haptics';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchTrack({ on }: { on: boolean }): ReactNode {
  return (
    <View
      className={`h-6 w-[42px] justify-center rounded-full px-[3px] ${on ? 'items-end bg-tradeable' : 'items-start bg-edge'}`}
    >
      <View className={`h-[18px] w-[18px] rounded-full ${on ? 'bg-page' : 'bg-muted'}`} />
    </View>
  );
}

/** A switch with its label, and optionally a line on what it does. The whole row is the target. */
export function ToggleRow({ label, hint, value, onChange, disabled }: Props & { hint?: string }): ReactNode {
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={() => {
        tick();
        onChange(!value);
      }}
      className={`flex-row items-center gap-3 ${disabled ? 'opacity-60' : ''}`}
    >
      <View className="flex-1 gap-0.5">
        <Text variant="label">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      <SwitchTrack on={value} />
    </Touchable>
  );
}
