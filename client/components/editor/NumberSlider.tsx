import Slider from '@react-native-community/slider';
import { PALETTE, TONES } from '@sparedex/domain/look';
import { parseNumber, type Range } from '@sparedex/domain/numberField';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { FieldError } from '@/components/ui/TextField';

import type { SharedValues } from './values';

interface Props {
  name: 'cp' | 'level';
  label: string;
  range: Range;
  placeholder?: string;
}

/** A number to type or to slide. One that moves in small steps also gets buttons. */
export function NumberSlider({ name, label, range, placeholder }: Props): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<SharedValues, Props['name']>({ name });
  const { min, max, step = 1 } = range;
  const nearest = (number: number): number => Math.min(max, Math.max(min, Math.round(number / step) * step));
  const current = parseNumber(value) || 0;
  const set = (number: number): void => onChange(String(nearest(number)));

  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="label">{label}</Text>
        <View className="flex-row items-center gap-2">
          {step < 1 && (
            <IconButton
              icon="minus"
              label={`Lower ${label.toLowerCase()}`}
              onPress={() => set(current - step)}
            />
          )}
          <Input
            ref={ref}
            figure
            label={label}
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            placeholder={placeholder}
            invalid={Boolean(error)}
            inputMode={step < 1 ? 'decimal' : 'numeric'}
            enterKeyHint="done"
            selectTextOnFocus
            className={step < 1 ? 'w-16' : 'w-24'}
          />
          {step < 1 && (
            <IconButton
              icon="plus"
              label={`Raise ${label.toLowerCase()}`}
              onPress={() => set(current + step)}
            />
          )}
        </View>
      </View>
      {/* The field beside it serves keyboards and screen readers. */}
      <View aria-hidden>
        <Slider
          minimumValue={min}
          maximumValue={max}
          step={step}
          value={nearest(current)}
          onValueChange={(slid) => slid !== nearest(current) && set(slid)}
          minimumTrackTintColor={TONES.brand.hue}
          maximumTrackTintColor={PALETTE.edge}
          thumbTintColor={PALETTE.title}
          style={{ height: 44 }}
        />
      </View>
      <FieldError message={error?.message} />
    </View>
  );
}
