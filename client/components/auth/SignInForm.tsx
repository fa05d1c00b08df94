import { yupResolver } from '@hookform/resolvers/yup';
import { emailSchema, newPasswordSchema, passwordSchema } from '@sparedex/domain/credentials';
import { MIN_PASSWORD_LENGTH } from '@sparedex/domain/limits';
import { signInLink } from '@sparedex/domain/links';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Segmented } from '@/components/ui/Segmented';
import { useServices, useSignInStores } from '@/context/app';

import { EmailField, PasswordField } from './fields';

const MODES = {
  signIn: {
    value: 'signIn',
    label: 'Sign in',
    schema: object({ email: emailSchema, password: passwordSchema }),
  },
  signUp: {
    value: 'signUp',
    label: 'Create account',
    schema: object({ email: emailSchema, password: newPasswordSchema }),
  },
} as const;

type Mode = keyof typeof MODES;
type Action = Mode | 'sendLink' | 'sendReset';

/** `profile` names the trainer to come back to. */
export function SignInForm({ profile }: { profile?: string }): ReactNode {
  const { auth, links } = useServices();
  const { requested, pending } = useSignInStores();
  const [mode, setMode] = useState<Mode>('signIn');
  const { control, handleSubmit, getValues, trigger, clearErrors, setFocus } = useForm({
    resolver: yupResolver(MODES[mode].schema),
    defaultValues: { email: '', password: '' },
  });

  /** Resolves to what to tell the user, if they stay on this screen. */
  async function perform(action: Action): Promise<string | void> {
    const email = getValues('email').trim();
    if (action === 'sendReset') {
      await auth.sendPasswordReset(email);
      return `If ${email} has an account, a link to reset its password is on its way.`;
    }
    if (action === 'sendLink') {
      await auth.sendSignInLink(email, signInLink(links.siteUrl, profile ? { profile } : {}));
      requested.setState({ email });
      return `We sent a sign-in link to ${email}. It works once.`;
    }
    pending.setState({ profile: profile ?? null });
    await auth[action](email, getValues('password'));
  }

  const request = useMutation({ mutationFn: perform });
  const running = request.isPending ? request.variables : null;
  const submit = handleSubmit(() => request.mutate(mode));

  async function sendMail(action: Action): Promise<void> {
    clearErrors();
    if (await trigger('email', { shouldFocus: true })) request.mutate(action);
  }

  function switchMode(next: Mode): void {
    setMode(next);
    clearErrors();
    request.reset();
  }

  return (
    <>
      <Segmented options={Object.values(MODES)} value={mode} onChange={switchMode} />
      <Card>
        <EmailField
          control={control}
          name="email"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField
          control={control}
          name="password"
          autoComplete={mode === 'signUp' ? 'new-password' : 'current-password'}
          hint={mode === 'signUp' ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
          onSubmitEditing={() => void submit()}
        />
        <ErrorNotice error={request.error} />
        {request.data ? <Notice tone="tradeable" icon="email-check-outline" message={request.data} /> : null}
        <Button label={MODES[mode].label} busy={running === mode} onPress={submit} />
        <Button
          kind="secondary"
          icon="email-fast-outline"
          label="Email me a sign-in link"
          busy={running === 'sendLink'}
          onPress={() => sendMail('sendLink')}
        />
        {mode === 'signIn' && (
          <Button
            kind="quiet"
            label="Forgot your password?"
            className="-my-2"
            busy={running === 'sendReset'}
            onPress={() => sendMail('sendReset')}
          />
        )}
      </Card>
    </>
  );
}
