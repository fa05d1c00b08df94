import type { ListName } from '@sparedex/domain/documents';
import { countOf } from '@sparedex/domain/wording';
import { useState, type ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useListSync } from '@/context/collection';
import type { StoreProblem } from '@/store/collection/types';

import { HeldEditsSheet } from './HeldEditsSheet';
import { LossesSheet } from './LossesSheet';
import { ProgressNotice } from './ProgressNotice';

const STORE_PROBLEMS: Record<StoreProblem, string> = {
  full: "This device is out of space, so its offline copy can't be updated.",
  unreadable: "Couldn't read this device's saved data. Changes waiting there haven't synced yet.",
  damaged: "Some changes saved on this device were damaged and couldn't sync. Check your latest edits.",
};

/** A notice for each thing a trainer should know of a list's syncing, and nothing while all is well. */
export function SyncBanner({ list }: { list: ListName }): ReactNode {
  const [state, controls] = useListSync(list);
  const { storeProblem, held, losses } = state;
  return (
    <>
      {storeProblem && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          message={STORE_PROBLEMS[storeProblem]}
          action={
            storeProblem === 'damaged'
              ? { label: 'Dismiss', onPress: controls.dismissDamage }
              : { label: 'Retry', onPress: controls.retry }
          }
        />
      )}
      {held.length > 0 && (
        <NoticeWithSheet
          message={`${countOf(held.length, 'change needs', 'changes need')} attention`}
          action="Review"
        >
          {(close) => <HeldEditsSheet edits={held} controls={controls} onClose={close} />}
        </NoticeWithSheet>
      )}
      {losses.length > 0 && (
        <NoticeWithSheet
          message={`${countOf(losses.length, "change wasn't", "changes weren't")} kept`}
          action="See why"
        >
          {(close) => <LossesSheet losses={losses} onDismiss={controls.dismissLosses} onClose={close} />}
        </NoticeWithSheet>
      )}
      <ProgressNotice state={state} onRetry={controls.retry} />
    </>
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
