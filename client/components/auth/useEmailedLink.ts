import { parseLink } from '@sparedex/domain/links';
import * as Linking from 'expo-linking';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { showToast } from '@/components/ui/toast';
import { useSession, useSignInStores } from '@/context/app';

/** Catches emailed sign-in links, at launch and while running, and returns the one that waits to be used. */
export function useEmailedLink(launchUrl: string | null): string | null {
  const { pending } = useSignInStores();
  const session = useSession();
  const link = useStore(pending, (state) => state.link);
  const email = 'account' in session ? session.account.email : null;

  useEffect(() => {
    function receive(url: string | null): void {
      const parsed = parseLink(url ?? '');
      if (parsed?.kind === 'signIn')
        pending.setState({ link: parsed, inUse: false, profile: parsed.profile });
    }
    receive(launchUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => receive(url));
    return () => subscription.remove();
  }, [launchUrl, pending]);

  useEffect(() => {
    if (email === null || !link) return;
    const { inUse } = pending.getState();
    // Delete account uses its link itself, as proof of who is asking.
    if (link.confirmsDeletion && !inUse) return;
    if (!inUse) showToast(`You are already signed in as ${email}.`, 'info');
    pending.setState({ link: null });
  }, [email, link, pending]);

  return link?.url ?? null;
}
