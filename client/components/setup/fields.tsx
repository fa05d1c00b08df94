import { TRAINER_LEVEL, TRAINER_NAME_LENGTH } from '@sparedex/domain/limits';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormField, type FormFieldProps } from '@/components/ui/TextField';

type Props<Values extends FieldValues, Output> = Omit<FormFieldProps<Values, Output>, 'label'>;

export function TrainerNameField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactNode {
  return (
    <FormField
      label="Trainer name"
      hint={`${TRAINER_NAME_LENGTH.min} to ${TRAINER_NAME_LENGTH.max} letters, digits, _ or -. It is part of your link.`}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}

export function TrainerLevelField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactNode {
  return (
    <FormField
      label="Trainer level (optional)"
      placeholder={`${TRAINER_LEVEL.min} to ${TRAINER_LEVEL.max}`}
      inputMode="numeric"
      {...props}
    />
  );
}

export function describeVisibility(isPublic: boolean): string {
  return isPublic
    ? 'Anyone can see your name, city, level, tradeable creatures and wishlist.'
    : "You are left out of search, and your link won't open.";
}
