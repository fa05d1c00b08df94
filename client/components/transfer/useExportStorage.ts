import { writeCollectionFile } from '@sparedex/domain/transfer/writeFile';
import { lightFormat } from 'date-fns/lightFormat';

import { showToast } from '@/components/ui/toast';
import { useEntries } from '@/context/collection';
import { shareFile } from '@/lib/device/files';

/** Shares the whole storage as a CSV file. It tells the trainer of any failure itself, and never rejects. */
export function useExportStorage(): () => Promise<void> {
  const { items, complete } = useEntries();

  return async () => {
    if (!complete)
      return showToast('Your storage is still downloading. Export once it has all arrived.', 'info');
    if (items.length === 0) return showToast('There is nothing in storage to export yet.', 'info');
    await shareFile({
      name: `sparedex-storage-${lightFormat(new Date(), 'yyyy-MM-dd')}.csv`,
      mimeType: 'text/csv',
      content: writeCollectionFile(items),
    }).catch(() => showToast("Couldn't share the export. Free some space and try again.", 'error'));
  };
}
