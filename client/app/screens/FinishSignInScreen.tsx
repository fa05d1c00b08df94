import { yupResolver } from '@hookform/resolvers/yup';
import { emailSchema } from '@sparedex/domain/credentials';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { useStore } from 'zustand';

import { EmailField } from '@/components/auth/fields';
import { Welcome } from '@/components/auth/Welcome';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useServices, useSignInStores } from '@/context/app';

const schema = object({ email: emailSchema });

/** Uses an emailed link: at once on the device that asked for it, and elsewhere once given the address. */
export function FinishSignInScreen({ link }: { link: string }): ReactNode {
  const { auth } = useServices();
  const { requested, pending } = useSignInStores();
  const knownEmail = useStore(requested, (state) => state.email);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(schema),
    values: { email: knownEmail ?? '' },
  });

  const { mutate, error, isPending } = useMutation({
    mutationFn: async (email: string) => {
      pending.setState({ inUse: true });
      await auth.signInWithLink(email, link);
      requested.setState({ email: null });
    },
  });
  const submit = handleSubmit(({ email }) => mutate(email));

  useEffect(() => {
    if (knownEmail) mutate(knownEmail);
  }, [knownEmail, mutate]);

  return (
    <Welcome>
      <Card>
        <Text variant="heading" role="heading" aria-level={2}>
          Finish signing in
        </Text>
        <Text>Confirm the address that this link was sent to.</Text>
        <EmailField control={control} name="email" enterKeyHint="go" onSubmitEditing={() => void submit()} />
        <ErrorNotice error={error} />
        <Button label="Sign in" busy={isPending} onPress={submit} />
        <Button
          kind="secondary"
          label="Start again"
          onPress={() => pending.setState({ link: null, profile: null })}
        />
      </Card>
    </Welcome>
  );
}
