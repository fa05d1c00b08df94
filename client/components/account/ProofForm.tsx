import { yupResolver } from '@hookform/resolvers/yup';
import { passwordSchema } from '@sparedex/domain/credentials';
import { signInLink } from '@sparedex/domain/links';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { PasswordField } from '@/components/auth/fields';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { useAccount } from '@/context/account';
import { useServices } from '@/context/app';

import type { Proof } from './useProof';

const schema = object({ password: passwordSchema });

export function ProofForm({ proof }: { proof: Proof }): ReactNode {
  const { auth, links } = useServices();
  const { email } = useAccount();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { password: '' },
  });
  const submit = handleSubmit(({ password }) => proof.givePassword(password));
  const mail = useMutation({
    mutationFn: () => auth.sendSignInLink(email, signInLink(links.siteUrl, { confirm: 'deletion' })),
    onMutate: proof.forget,
  });

  return (
    <Section label="Confirm that it's you">
      <Card>
        <PasswordField
          control={control}
          name="password"
          hint={`For ${email}`}
          onSubmitEditing={() => void submit()}
        />
        <ErrorNotice error={proof.error ?? mail.error} />
        {mail.isSuccess && !proof.error && (
          <Notice
            tone="tradeable"
            icon="email-check-outline"
            message="We emailed you a link. Open it on this device to continue."
          />
        )}
        <Button label="Continue" busy={proof.checking} onPress={submit} />
        <Button
          kind="secondary"
          icon="email-fast-outline"
          label="Email me a link instead"
          busy={mail.isPending}
          onPress={mail.mutate}
        />
      </Card>
    </Section>
  );
}
