import { PALETTE } from '@sparedex/domain/look';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Labelled } from './TextField';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon: IconName;
  value: string | undefined;
  placeholder: string;
  onPress: () => void;
  /** For a choice that may be left open. */
  onClear?: () => void;
  hint?: string;
  error?: string;
}

/** A field whose value is chosen in a picker. */
export function ChoiceField({
  label,
  icon,
  value,
  placeholder,
  onPress,
  onClear,
  hint,
  error,
}: Props): ReactNode {
  const clearable = value !== undefined && onClear;
  return (
    <Labelled label={label} hint={hint} error={error}>
      <View className={`flex-row rounded-2xl border bg-field ${error ? 'border-error' : 'border-edge'}`}>
        <Touchable
          label={`${label}: ${value ?? placeholder}`}
          onPress={onPress}
          className="flex-1 flex-row items-center gap-2 px-3 py-2"
        >
          <Icon name={icon} color={PALETTE.muted} />
          <Text className="flex-1" style={{ fontSize: 16, color: value ? PALETTE.title : PALETTE.muted }}>
            {value ?? placeholder}
          </Text>
          {!clearable && <Icon name="chevron-down" color={PALETTE.muted} />}
        </Touchable>
        {clearable && (
          <Touchable
            label={`Clear ${label.toLowerCase()}`}
            onPress={onClear}
            className="items-center justify-center"
          >
            <Icon name="close-circle" color={PALETTE.muted} />
          </Touchable>
        )}
      </View>
    </Labelled>
  );
}
