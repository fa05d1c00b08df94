import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Input, type InputProps } from './Input';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text variant="detail" tone="error" role="alert" aria-live="polite" className="px-1">
      {message}
    </Text>
  );
}

interface LabelProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
}

/** A field's label above it, and its error or hint below. */
export function Labelled({
  label,
  hint,
  error,
  className = '',
  children,
}: LabelProps & { children: ReactNode }): ReactNode {
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="label" className="px-1" aria-hidden>
        {label}
      </Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

type Props = InputProps & LabelProps;

function TextField({ hint, error, className, ...input }: Props): ReactNode {
  return (
    <Labelled label={input.label} hint={hint} error={error} className={className}>
      <Input invalid={Boolean(error)} {...input} />
    </Labelled>
  );
}

export interface FormFieldProps<Values extends FieldValues, Output> extends Props {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A text field bound to a form's value and error. A number's field holds text until the schema casts it. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: FormFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...rest}
    />
  );
}
