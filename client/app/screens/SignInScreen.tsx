import { isTrainerName } from '@sparedex/domain/profile/schema';
import type { ReactNode } from 'react';

import { SignInForm } from '@/components/auth/SignInForm';
import { Welcome } from '@/components/auth/Welcome';
import { Notice } from '@/components/ui/Notice';
import type { RouteProps } from '@/constants/routes';

export function SignInScreen({ route }: RouteProps<'SignIn'>): ReactNode {
  const asked = route.params?.profile ?? '';
  const profile = isTrainerName(asked) ? asked : undefined;
  return (
    <Welcome title={profile && 'Sign in'}>
      {profile ? (
        <Notice tone="brand" icon="message-outline" message={`Sign in to contact ${profile}.`} />
      ) : null}
      <SignInForm profile={profile} />
    </Welcome>
  );
}
