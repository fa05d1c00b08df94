import { useEffect, useState, type ReactNode } from 'react';

import { Welcome } from '@/components/auth/Welcome';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { LoadingState } from '@/components/ui/States';
import { useServices } from '@/context/app';
import { TIME_LIMIT_MS, useOnline } from '@/lib/connection';

/** Shown on a device that has no copy of the profile yet. */
export function LoadingProfileScreen(): ReactNode {
  const { auth } = useServices();
  const online = useOnline();
  const [overdue, setOverdue] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setOverdue(true), TIME_LIMIT_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Welcome>
      {online && !overdue ? (
        <LoadingState label="Opening your profile" />
      ) : (
        <>
          <Notice
            tone="warning"
            icon="cloud-off-outline"
            message="Can't reach Sparedex. Your profile opens as soon as the connection is back."
          />
          <Button kind="secondary" label="Sign out" onPress={auth.signOut} />
        </>
      )}
    </Welcome>
  );
}
