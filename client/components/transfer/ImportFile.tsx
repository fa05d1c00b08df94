import type { Entry, EntryFields } from '@sparedex/domain/creatures/types';
import { NO_CHOICES, planImport, withChoices, type ImportPlan } from '@sparedex/domain/transfer/plan';
import { ImportRefusal } from '@sparedex/domain/transfer/refusal';
import type { CollectionFile } from '@sparedex/domain/transfer/types';
import { useState, type ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { FailedState, LoadingState } from '@/components/ui/States';
import { useEntries, useEntryActions, useSyncStatus } from '@/context/collection';
import { unreachableError } from '@/lib/serviceError';

import { ChooseFile } from './ChooseFile';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';

type Save = { step: 'unsaved'; error?: unknown } | { step: 'saving' } | { step: 'saved'; total: number };

function planOrRefusal(file: CollectionFile, storage: readonly Entry[]): ImportPlan | ImportRefusal {
  try {
    return planImport(file, storage);
  } catch (error) {
    if (error instanceof ImportRefusal) return error;
    throw error;
  }
}

/** Against part of a storage, rows that are already in it would look new. */
function WaitingForStorage(): ReactNode {
  const { status, retry } = useEntries();
  const { stalled } = useSyncStatus();
  return (
    <Screen title="Import" subtitle="Your storage has to download first">
      {status === 'failed' || stalled ? (
        <FailedState error={unreachableError()} onRetry={retry} />
      ) : (
        <LoadingState label="Checking what you already have" />
      )}
    </Screen>
  );
}

interface Props {
  file: CollectionFile;
  onChooseAnother: () => void;
  onCancel: () => void;
  onDone: () => void;
}

/** A file that has been read: its preview, then its progress. */
export function ImportFile({ file, onChooseAnother, onCancel, onDone }: Props): ReactNode {
  const { items, complete } = useEntries();
  const actions = useEntryActions();
  const [choices, setChoices] = useState(NO_CHOICES);
  const [save, setSave] = useState<Save>({ step: 'unsaved' });

  function add(entries: EntryFields[]): void {
    setSave({ step: 'saving' });
    // Queuing thousands holds the thread, so the spinner gets a turn first.
    setTimeout(() => {
      actions.add(entries).then(
        () => setSave({ step: 'saved', total: entries.length }),
        (error: unknown) => setSave({ step: 'unsaved', error }),
      );
    });
  }

  if (save.step === 'saved') return <ImportProgress total={save.total} onDone={onDone} />;
  if (save.step === 'saving') {
    return (
      <Screen title="Import" subtitle="One moment">
        <LoadingState label="Saving on this device" />
      </Screen>
    );
  }
  if (!complete) return <WaitingForStorage />;

  const plan = planOrRefusal(file, items);
  if (plan instanceof ImportRefusal) return <ChooseFile refusal={plan.message} onChoose={onChooseAnother} />;
  return (
    <ImportPreview
      plan={plan}
      choices={choices}
      onChange={setChoices}
      error={save.error}
      onImport={() => add(plan.newRows.map((row) => withChoices(row, choices)))}
      onCancel={onCancel}
    />
  );
}
