import type { ListName } from '@sparedex/domain/documents';
import { formatCount } from '@sparedex/domain/wording';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { SearchField } from '@/components/ui/SearchField';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import type { ListView } from '@/context/collection';
import { unreachableError } from '@/lib/serviceError';

interface Props<Item> {
  name: ListName;
  list: ListView<Item>;
  /** The items that the search and the filters leave. */
  rows: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  text: string;
  onText: (text: string) => void;
  filters?: ReactNode;
  onShowAll: () => void;
  /** Changes when the search, a filter or the order does. */
  resetKey: unknown;
  /** Shown when the list has no items at all. */
  empty: ReactElement;
}

/** Storage or the wishlist: its search, its sync state and its rows. */
export function OwnList<Item extends { id: string }>(props: Props<Item>): ReactNode {
  const { name, list, rows, renderRow, text, onText, filters, onShowAll, resetKey, empty } = props;
  const total = list.items.length;
  const narrowed = rows.length > 0 && rows.length < total;
  const header = (filters || narrowed) && (
    <>
      {filters}
      {narrowed && (
        <Text variant="caption" aria-live="polite" className="px-1">
          Showing {formatCount(rows.length)} of {formatCount(total)}
        </Text>
      )}
    </>
  );
  const noMatch = (
    <EmptyState icon="magnify" title="Nothing matches" message="Check the spelling, or ask for less.">
      <Button kind="secondary" label="Show all" onPress={onShowAll} />
    </EmptyState>
  );

  return (
    <>
      <View className="gap-2 px-4 pb-3">
        {total > 0 && (
          <SearchField
            label={name === 'entries' ? 'Search storage' : 'Search wishlist'}
            placeholder="Name, number or move"
            value={text}
            onChangeText={onText}
          />
        )}
        <SyncBanner list={name} />
      </View>
      <List
        items={rows}
        keyOf={({ id }) => id}
        renderItem={renderRow}
        header={total > 0 && header}
        resetKey={resetKey}
        loading={list.status === 'loading'}
        error={list.status === 'failed' && unreachableError()}
        onRetry={list.retry}
        empty={total > 0 ? noMatch : empty}
      />
    </>
  );
}
