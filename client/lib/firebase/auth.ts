import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendEmailVerification,
  sendPasswordResetEmail,
  sendSignInLinkToEmail,
  signInWithEmailAndPassword,
  signInWithEmailLink,
  signOut,
} from 'firebase/auth';

import { ServiceError } from '@/lib/serviceError';
import type { AuthService } from '@/lib/services/auth';

import type { FirebaseHandles } from './handles';
import { request } from './request';

const WRONG_CREDENTIALS = "That email and password don't match an account.";

const REFUSALS: Record<string, string> = {
  'auth/invalid-credential': WRONG_CREDENTIALS,
  'auth/wrong-password': WRONG_CREDENTIALS,
  'auth/user-not-found': WRONG_CREDENTIALS,
  'auth/email-already-in-use': 'That email already has an account. Sign in instead.',
  'auth/invalid-email': "That email address isn't right. Check it and try again.",
  'auth/weak-password': 'Choose a stronger password.',
  'auth/password-does-not-meet-requirements': 'Choose a stronger password.',
  'auth/user-disabled': 'This account has been disabled.',
  'auth/too-many-requests': 'Too many tries. Wait a few minutes, then try again.',
  'auth/invalid-action-code': 'This link has been used already or has expired. Ask for a new one.',
  'auth/expired-action-code': 'This link has expired. Ask for a new one.',
  'auth/argument-error': 'This link is incomplete. Ask for a new one.',
};

async function attempt(send: () => Promise<unknown>, harmlessCode?: string): Promise<void> {
  await request(() =>
    send().catch((error: unknown) => {
      if (!(error instanceof FirebaseError) || error.code === 'auth/network-request-failed') throw error;
      if (error.code === harmlessCode) return;
      const message = REFUSALS[error.code] ?? `Signing in isn't possible right now (${error.code}).`;
      throw new ServiceError('refused', message, { cause: error });
    }),
  );
}

export function createAuthService({ auth }: FirebaseHandles): AuthService {
  return {
    watch: (listener) =>
      onAuthStateChanged(auth, (user) => listener(user && { uid: user.uid, email: user.email ?? '' })),
    signUp: (email, password) =>
      attempt(async () => {
        const { user } = await createUserWithEmailAndPassword(auth, email, password);
        // Firebase removes an unverified account's password at its first email-link sign-in.
        // Verification is optional, so a failure to send must not fail the sign-up.
        sendEmailVerification(user).catch(() => undefined);
      }),
    signIn: (email, password) => attempt(() => signInWithEmailAndPassword(auth, email, password)),
    sendSignInLink: (email, url) =>
      attempt(() => sendSignInLinkToEmail(auth, email, { url, handleCodeInApp: true })),
    signInWithLink: (email, link) => attempt(() => signInWithEmailLink(auth, email, link)),
    sendPasswordReset: (email) => attempt(() => sendPasswordResetEmail(auth, email), 'auth/user-not-found'),
    signOut: () => signOut(auth),
  };
}
