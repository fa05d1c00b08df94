import { PALETTE } from '@sparedex/domain/look';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Icon } from '@/components/ui/Icon';
import { FormField, type FormFieldProps } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';

type Props<Values extends FieldValues, Output> = Omit<FormFieldProps<Values, Output>, 'label'>;

export function EmailField<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactNode {
  return (
    <FormField
      label="Email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactNode {
  const [hidden, setHidden] = useState(true);
  return (
    <FormField
      label="Password"
      secureTextEntry={hidden}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      after={
        <Touchable
          label={hidden ? 'Show what I type' : 'Hide what I type'}
          onPress={() => setHidden(!hidden)}
          className="items-center justify-center"
        >
          <Icon name={hidden ? 'eye-outline' : 'eye-off-outline'} color={PALETTE.muted} />
        </Touchable>
      }
      {...props}
    />
  );
}
