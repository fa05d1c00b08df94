import { PALETTE, TONES, type Tone } from '@sparedex/domain/look';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { tick } from '@/lib/device/haptics';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { tint } from './tint';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** A chip is a checkbox unless it is one of several choices, or opens something. */
  role?: 'checkbox' | 'radio' | 'button';
  selected?: boolean;
  disabled?: boolean;
  tone?: Tone;
  icon?: IconName;
  iconColor?: string;
  /** Read out in place of the label, where the icon adds to it. */
  spokenLabel?: string;
  /** As tall as a button, and sharing its row's width. */
  large?: boolean;
}

export function Chip(props: Props): ReactNode {
  const {
    label,
    onPress,
    role = 'checkbox',
    selected = false,
    disabled,
    tone = 'brand',
    icon,
    large,
  } = props;
  const ink = selected ? TONES[tone].pale : PALETTE.body;
  return (
    <Touchable
      role={role}
      label={props.spokenLabel ?? label}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={() => {
        tick();
        onPress();
      }}
      className={`max-w-full justify-center ${large ? 'grow' : 'py-1'} ${disabled ? 'opacity-40' : ''}`}
    >
      <View
        className={`flex-row items-center justify-center gap-1 rounded-[22px] border border-edge bg-field ${large ? 'min-h-11 px-2' : 'min-h-9 px-2.5'}`}
        style={selected && tint(TONES[tone].hue)}
      >
        {icon && <Icon name={icon} size={15} color={props.iconColor ?? ink} />}
        <Text variant={large ? 'label' : 'detail'} className="shrink font-semibold" style={{ color: ink }}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-x-1.5">{children}</View>;
}
