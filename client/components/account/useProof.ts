import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/context/account';
import { useServices, useSignInStores } from '@/context/app';

const mutationKey = ['proof'];

export interface Proof {
  given: boolean;
  checking: boolean;
  error: unknown;
  givePassword: (password: string) => void;
  forget: () => void;
}

/**
 * Signing in again, by password or by an emailed link once it is opened. Each tab can hold this screen, and a link
 * works once, so they all share the latest attempt.
 */
export function useProof(): Proof {
  const { auth } = useServices();
  const { email } = useAccount();
  const { pending } = useSignInStores();
  const attempts = useQueryClient().getMutationCache();
  const link = useStore(pending, (state) => state.link);
  const { mutate: attempt } = useMutation({
    mutationKey,
    mutationFn: (signIn: () => Promise<void>) => signIn(),
  });
  const latest = useMutationState({ filters: { mutationKey } }).at(-1);

  useEffect(() => {
    const { link: unclaimed, inUse } = pending.getState();
    if (!link?.confirmsDeletion || link !== unclaimed || inUse) return;
    pending.setState({ link: null });
    attempt(() => auth.signInWithLink(email, link.url));
  }, [link, pending, attempt, auth, email]);

  return {
    given: latest?.status === 'success',
    checking: latest?.status === 'pending',
    error: latest?.error,
    givePassword: (password) => attempt(() => auth.signIn(email, password)),
    forget: () => attempts.findAll({ mutationKey }).forEach((each) => attempts.remove(each)),
  };
}
