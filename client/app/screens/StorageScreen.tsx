import { useNavigation } from '@react-navigation/native';
import { EVERYTHING, listEntries, type Listing } from '@sparedex/domain/creatures/listing';
import { storageSummary } from '@sparedex/domain/creatures/describe';
import { useDeferredValue, useState, type ReactNode } from 'react';

import { EntryRow, type EntryHandlers } from '@/components/storage/EntryRow';
import { ListingChips } from '@/components/storage/ListingChips';
import { OwnList } from '@/components/storage/OwnList';
import { SelectionBar } from '@/components/storage/SelectionBar';
import { useEntryCommands } from '@/components/storage/useEntryCommands';
import { useSelection, withToggled } from '@/components/storage/useSelection';
import { useExportStorage } from '@/components/transfer/useExportStorage';
import { Button } from '@/components/ui/Button';
import type { MenuItem } from '@/components/ui/MenuRow';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { EmptyState } from '@/components/ui/States';
import { TabScreen } from '@/components/ui/TabScreen';
import type { Navigation } from '@/constants/routes';
import { useEntries } from '@/context/collection';

export function StorageScreen(): ReactNode {
  const navigation = useNavigation<Navigation>();
  const entries = useEntries();
  const exportStorage = useExportStorage();
  const [listing, setListing] = useState(EVERYTHING);
  const [selection, setSelection] = useSelection();
  const { toggleTradeable, run, confirmation } = useEntryCommands(() => setSelection(null));

  const shownListing = useDeferredValue(listing);
  const rows = listEntries(entries.items, shownListing);
  const change = (part: Partial<Listing>): void => setListing((current) => ({ ...current, ...part }));
  const add = (): void => navigation.navigate('CreatureEditor');
  const startImport = (): void => navigation.navigate('Import');

  const on: EntryHandlers = {
    open: ({ id }) => navigation.navigate('CreatureEditor', { entryId: id }),
    select: ({ id }) => setSelection((current) => withToggled(current, id)),
    remove: (entry) => run('delete', [entry]),
    toggleTradeable,
  };
  const menu: MenuItem[] = [
    {
      icon: 'checkbox-multiple-marked-outline',
      label: 'Select',
      detail: 'List, unlist or delete several at once',
      onPress: () => setSelection(new Set()),
    },
    {
      icon: 'tray-arrow-down',
      label: 'Import',
      detail: 'From Poke Genie, Calcy IV or a spreadsheet',
      onPress: startImport,
    },
    {
      icon: 'tray-arrow-up',
      label: 'Export',
      detail: 'Your whole storage as a CSV file',
      onPress: exportStorage,
    },
  ];

  return (
    <TabScreen
      title="Storage"
      subtitle={entries.status === 'ready' ? storageSummary(entries.items) : 'The creatures you own'}
      scroll={false}
      menu={<MenuSheet label="Storage tools" items={menu} />}
      actions={
        selection ? (
          <Button kind="secondary" label="Done" onPress={() => setSelection(null)} />
        ) : (
          <Button icon="plus" label="Add" onPress={add} />
        )
      }
      footer={
        selection && (
          <SelectionBar
            entries={entries.items}
            rows={rows}
            selection={selection}
            onSelect={setSelection}
            onAction={run}
          />
        )
      }
    >
      <OwnList
        name="entries"
        list={entries}
        rows={rows}
        renderRow={(entry) => <EntryRow entry={entry} selected={selection?.has(entry.id)} on={on} />}
        text={listing.text}
        onText={(text) => change({ text })}
        filters={<ListingChips listing={listing} onChange={change} />}
        onShowAll={() => setListing(({ sort }) => ({ ...EVERYTHING, sort }))}
        resetKey={shownListing}
        empty={
          <EmptyState
            icon="archive-plus-outline"
            title="Your storage is empty"
            message="Add creatures one by one, or bring your whole collection from a scanner app."
          >
            <Button icon="plus" label="Add your first creature" onPress={add} />
            <Button kind="secondary" icon="tray-arrow-down" label="Import a file" onPress={startImport} />
          </EmptyState>
        }
      />
      {confirmation}
    </TabScreen>
  );
}
