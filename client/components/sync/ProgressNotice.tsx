import { countOf } from '@sparedex/domain/wording';
import { useEffect, useState, type ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useOnline } from '@/lib/connection';
import type { ListState } from '@/store/collection/types';

/** Most edits sync sooner than this, and a notice for each would make the list jump. */
const PATIENCE_MS = 2000;

interface Props {
  state: Pick<ListState<unknown>, 'status' | 'complete' | 'sending' | 'stalled'>;
  onRetry: () => void;
}

/** Says how many edits wait, and why. */
export function ProgressNotice({ state: { status, complete, sending, stalled }, onRetry }: Props): ReactNode {
  const online = useOnline();
  const slow = useHasLasted(sending > 0 || !complete, PATIENCE_MS);
  // Until it has rows, the list itself says that it is loading or has failed.
  if (status !== 'ready' && sending === 0) return null;

  const idle = complete ? 'changes will sync later' : 'more of this list is still to load';
  const detail = sending > 0 ? `${countOf(sending, 'change')} waiting` : idle;
  if (!online) return <Notice icon="cloud-off-outline" message={`Offline · ${detail}`} />;
  if (stalled) {
    const retry = { label: 'Retry', onPress: onRetry };
    return (
      <Notice tone="warning" icon="cloud-alert" message={`Can't reach Sparedex · ${detail}`} action={retry} />
    );
  }
  return slow ? <Notice tone="brand" icon="sync" message={`Syncing · ${detail}`} /> : null;
}

function useHasLasted(active: boolean, ms: number): boolean {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    if (!active) return;
    const timer = setTimeout(() => setLasted(true), ms);
    return () => {
      clearTimeout(timer);
      setLasted(false);
    };
  }, [active, ms]);
  return active && lasted;
}
