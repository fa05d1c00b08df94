import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { showError, showToast } from '@/components/ui/toast';
import { useAccountStore, useTrainer } from '@/context/account';
import { isRefusal } from '@/lib/serviceError';
import { createDeletion } from '@/store/deletion';

import type { Proof } from './useProof';

export function LastStep({ proof }: { proof: Proof }): ReactNode {
  const navigation = useNavigation();
  const { trainerName } = useTrainer();
  const deletion = useMutation({
    mutationFn: useAccountStore(createDeletion).request,
    onSuccess: () => showToast('Your account is deleted'),
    onError(error) {
      if (!isRefusal(error)) return;
      showError(error);
      proof.forget();
    },
  });

  function keep(): void {
    proof.forget();
    navigation.goBack();
  }

  return (
    <Section label="Last step">
      <Card tone="error">
        <Text variant="heading">Delete {trainerName} for good?</Text>
        <ErrorNotice error={deletion.error} />
        <Button
          kind="danger"
          icon="delete-outline"
          label="Delete my account"
          busy={deletion.isPending}
          onPress={deletion.mutate}
        />
        <Button kind="secondary" label="Keep my account" disabled={deletion.isPending} onPress={keep} />
      </Card>
    </Section>
  );
}
