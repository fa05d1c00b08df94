import type { Entry, Wish } from '@sparedex/domain/creatures/types';
import type { ListName } from '@sparedex/domain/documents';
import { countOf } from '@sparedex/domain/wording';
import { useState, type ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useListSync } from '@/context/collection';
import type { SyncControls } from '@/store/collection';
import type { ListState, StoreProblem } from '@/store/collection/types';

import { HeldEditsSheet } from './HeldEditsSheet';
import { LossesSheet } from './LossesSheet';
import { ProgressNotice } from './ProgressNotice';

const STORE_PROBLEMS: Record<StoreProblem, string> = {
  full: "This device is out of space, so its offline copy can't be updated.",
  unreadable: "Couldn't read this device's saved data. Changes waiting there haven't synced yet.",
  damaged: "Some changes saved on this device were damaged and couldn't sync. Check your latest edits.",
};

/** What a trainer should know of a list's syncing, and nothing while all is well. Its parent gives it a gap. */
export function SyncBanner({ list }: { list: ListName }): ReactNode {
  const [state, controls] = useListSync(list);
  return (
    <>
      <ProblemNotice state={state} controls={controls} />
      <ProgressNotice state={state} onRetry={controls.retry} />
    </>
  );
}

interface ProblemProps {
  state: ListState<Entry | Wish>;
  controls: SyncControls;
}

/** One problem at a time, the quickest to clear first, so that a small screen keeps room for its list. */
function ProblemNotice({ state: { losses, storeProblem, held }, controls }: ProblemProps): ReactNode {
  if (losses.length > 0) {
    const message = `${countOf(losses.length, "change wasn't", "changes weren't")} kept`;
    return (
      <NoticeWithSheet key="losses" message={message} action="See why">
        {(close) => <LossesSheet losses={losses} onDismiss={controls.dismissLosses} onClose={close} />}
      </NoticeWithSheet>
    );
  }
  if (storeProblem) {
    const action =
      storeProblem === 'damaged'
        ? { label: 'Dismiss', onPress: controls.dismissDamage }
        : { label: 'Retry', onPress: controls.retry };
    return (
      <Notice
        tone="error"
        icon="alert-circle-outline"
        message={STORE_PROBLEMS[storeProblem]}
        action={action}
      />
    );
  }
  if (held.length === 0) return null;
  const message = `${countOf(held.length, 'change needs', 'changes need')} attention`;
  return (
    <NoticeWithSheet key="held" message={message} action="Review">
      {(close) => <HeldEditsSheet edits={held} controls={controls} onClose={close} />}
    </NoticeWithSheet>
  );
}

interface NoticeWithSheetProps {
  message: string;
  action: string;
  children: (close: () => void) => ReactNode;
}

function NoticeWithSheet({ message, action, children }: NoticeWithSheetProps): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Notice
        tone="warning"
        icon="sync-alert"
        message={message}
        action={{ label: action, onPress: () => setOpen(true) }}
      />
      {open && children(() => setOpen(false))}
    </>
  );
}
