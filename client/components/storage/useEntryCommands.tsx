import { planBulk, type BulkAction } from '@sparedex/domain/creatures/bulk';
import { tradeBan } from '@sparedex/domain/creatures/trading';
import type { Entry } from '@sparedex/domain/creatures/types';
import { useState, type ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showError, showToast } from '@/components/ui/toast';
import { useEntryActions } from '@/context/collection';
import { tick } from '@/lib/device/haptics';

import { entryRemoval } from './removal';

const CHANGES = {
  list: { tradeable: true },
  unlist: { tradeable: false },
  markShiny: { shiny: true },
} as const;

interface EntryCommands {
  toggleTradeable: (entry: Entry) => void;
  run: (action: BulkAction, entries: readonly Entry[]) => void;
  /** The question that comes before a deletion. */
  confirmation: ReactNode;
}

/** What the storage list does to its entries. `onDone` follows each finished `run`. */
export function useEntryCommands(onDone: () => void): EntryCommands {
  const actions = useEntryActions();
  const [doomed, setDoomed] = useState<readonly Entry[] | null>(null);

  function toggleTradeable(entry: Entry): void {
    const ban = tradeBan(entry);
    if (ban) return showToast(ban, 'info');
    tick();
    actions.update([entry.id], { tradeable: !entry.tradeable }).catch(showError);
  }

  async function apply(action: BulkAction, entries: readonly Entry[]): Promise<void> {
    const { affected, report } = planBulk(entries, action);
    const ids = affected.map(({ id }) => id);
    await (action === 'delete' ? actions.remove(ids) : actions.update(ids, CHANGES[action]));
    showToast(report, affected.length === entries.length ? 'success' : 'info');
    onDone();
  }

  function run(action: BulkAction, entries: readonly Entry[]): void {
    if (action === 'delete' && planBulk(entries, action).affected.length > 0) setDoomed(entries);
    else apply(action, entries).catch(showError);
  }

  const confirmation = doomed && (
    <ConfirmSheet
      {...entryRemoval(planBulk(doomed, 'delete').affected)}
      confirmLabel="Delete"
      onConfirm={() => apply('delete', doomed)}
      onClose={() => setDoomed(null)}
    />
  );
  return { toggleTradeable, run, confirmation };
}
