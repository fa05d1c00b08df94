import { useState } from 'react';

import { useSession } from '@/context/app';

/** Whether a name in lower case leads to the signed-in trainer. An open screen stays theirs if they then release it. */
export function useIsOwnName(name: string): boolean {
  const session = useSession();
  const held =
    session.phase === 'trainer'
      ? [...session.trainer.formerNames, session.trainer.trainerName.toLowerCase()]
      : [];
  const [heldAtFirst] = useState(held);
  return held.includes(name) || heldAtFirst.includes(name);
}
