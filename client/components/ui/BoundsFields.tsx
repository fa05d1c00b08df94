import type { Bounds } from '@sparedex/domain/bounds';
import type { Range } from '@sparedex/domain/numberField';
import type { ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { FormField, type FormFieldProps } from './TextField';

/** Two fields for a form value that is `Bounds`. */
export function BoundsFields<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output> & { range: Range },
): ReactNode {
  const { control, name, label, range } = props;
  const placeholders: Record<keyof Bounds, number> = { from: range.min, to: range.max };
  return (
    <View className="flex-row gap-2">
      {Object.entries(placeholders).map(([end, placeholder]) => (
        <FormField
          key={end}
          control={control}
          name={`${name}.${end}` as FieldPath<Values>}
          label={`${label} ${end}`}
          placeholder={String(placeholder)}
          inputMode={range.step ? 'decimal' : 'numeric'}
          className="flex-1"
        />
      ))}
    </View>
  );
}
