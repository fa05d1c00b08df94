import { useMutation } from '@tanstack/react-query';
import type { UseFormSetError } from 'react-hook-form';

import { isRefusal } from '@/lib/serviceError';

interface NameClaim<Input> {
  save: (input: Input) => void;
  /** Stays true once saved, until the new profile arrives and the form goes. */
  saving: boolean;
  /** Any failure that is not the name's. */
  error: unknown;
}

/** Saves a form that claims a trainer name, and shows a taken name beside its field. */
export function useNameClaim<Input>(
  claim: (input: Input) => Promise<void>,
  setError: UseFormSetError<{ trainerName: string }>,
): NameClaim<Input> {
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: claim,
    onError(failure) {
      if (isRefusal(failure)) setError('trainerName', { message: failure.message }, { shouldFocus: true });
    },
  });
  return {
    save: (input) => mutate(input),
    saving: isPending || isSuccess,
    error: isRefusal(error) ? null : error,
  };
}
