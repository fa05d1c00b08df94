import { countOf } from '@sparedex/domain/wording';
import { useState, type ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { MenuRow } from '@/components/ui/MenuRow';
import { showError } from '@/components/ui/toast';
import { useServices } from '@/context/app';
import { useSyncStatus } from '@/context/collection';

export function SignOutRow(): ReactNode {
  const { auth } = useServices();
  const { waiting } = useSyncStatus();
  const [warning, setWarning] = useState(false);
  const message =
    waiting > 0
      ? `${countOf(waiting, 'edit has', 'edits have')} not synced yet. Unsynced edits stay on this device only, until you sign in here again.`
      : 'Everything has synced now.';
  return (
    <>
      <MenuRow
        icon="logout"
        label="Sign out"
        onPress={() => (waiting > 0 ? setWarning(true) : auth.signOut().catch(showError))}
      />
      {warning && (
        <ConfirmSheet
          title="Sign out?"
          message={message}
          cancelLabel="Stay signed in"
          confirmLabel={waiting > 0 ? 'Sign out anyway' : 'Sign out'}
          onConfirm={auth.signOut}
          onClose={() => setWarning(false)}
        />
      )}
    </>
  );
}
