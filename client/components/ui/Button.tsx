import { PALETTE, TONES } from '@sparedex/domain/look';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { frame: 'border-brand bg-brand', ink: PALETTE.page },
  secondary: { frame: 'border-edge bg-field', ink: PALETTE.title },
  danger: { frame: 'border-error/50 bg-error/15', ink: TONES.error.pale },
  quiet: { frame: 'border-transparent', ink: TONES.brand.hue },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** Shows progress and takes no presses. */
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy,
  disabled,
  className = '',
}: Props): ReactNode {
  const { frame, ink } = KINDS[kind];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      className={`max-w-full flex-row items-center justify-center gap-1.5 rounded-[22px] border px-4 py-2 ${frame} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {busy ? (
        <ActivityIndicator size="small" color={ink} aria-label="Working" />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text variant="label" className="shrink text-center" style={{ color: ink }}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side, which wrap when they don't fit. Give each `className="grow"`. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
