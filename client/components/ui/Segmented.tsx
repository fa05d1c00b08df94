import { PALETTE } from '@sparedex/domain/look';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value>({ options, value, onChange }: Props<Value>): ReactNode {
  return (
    <View role="tablist" className="flex-row rounded-3xl border border-edge bg-card">
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            label={option.label}
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            className="flex-1 p-1"
          >
            <View
              className={`grow items-center justify-center rounded-[20px] px-2 ${selected ? 'bg-raised' : ''}`}
            >
              <Text variant="label" className="text-center" style={!selected && { color: PALETTE.muted }}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
