import { LIST_TITLES, LISTS, PROFILE_WORDING, whyEmpty } from '@sparedex/domain/showcase/describe';
import type { ListingFilter } from '@sparedex/domain/showcase/types';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { useKeyboardOpen } from '@/components/ui/clearance';
import { List } from '@/components/ui/List';
import { SearchField } from '@/components/ui/SearchField';
import { Segmented } from '@/components/ui/Segmented';
import { EmptyState } from '@/components/ui/States';

import { MarkedTile, Tile } from './Tile';
import type { Listings } from './useListings';

export const ALL_OFFERS: ListingFilter = { list: 'entries', text: '', shinyOnly: false };

const LIST_OPTIONS = LISTS.map((value) => ({ value, label: LIST_TITLES[value] }));

interface Props {
  listings: Listings;
  filter: ListingFilter;
  onFilter: (filter: ListingFilter) => void;
  /** Whether tiles are held against the signed-in trainer's lists. */
  marked?: boolean;
  /** Stands above the filters, and makes way for the results while the keyboard is open. */
  children: ReactNode;
}

export function ListingGrid({ listings, filter, onFilter, marked, children }: Props): ReactNode {
  const { items, loading, tooBroad = false, error, retry, loadMore } = listings;
  const keyboardOpen = useKeyboardOpen();
  const header = (
    <>
      {!keyboardOpen && children}
      <Segmented
        options={LIST_OPTIONS}
        value={filter.list}
        onChange={(list) => onFilter({ ...filter, list })}
      />
      <View className="flex-row gap-2">
        <View className="flex-1">
          <SearchField
            label={PROFILE_WORDING.searchLabel}
            placeholder={PROFILE_WORDING.searchHint}
            value={filter.text}
            onChangeText={(text) => onFilter({ ...filter, text })}
          />
        </View>
        <View>
          <Chip
            large
            tone="shiny"
            icon="creation"
            label="Shiny"
            spokenLabel={PROFILE_WORDING.shinyOnly}
            selected={filter.shinyOnly}
            onPress={() => onFilter({ ...filter, shinyOnly: !filter.shinyOnly })}
          />
        </View>
      </View>
    </>
  );
  const listIcon = filter.list === 'entries' ? 'swap-horizontal' : 'heart-outline';
  return (
    <List
      columns={2}
      items={items}
      keyOf={({ id }) => id}
      renderItem={(listing) => (marked ? <MarkedTile listing={listing} /> : <Tile listing={listing} />)}
      header={header}
      empty={<EmptyState icon={filter.text === '' ? listIcon : 'magnify'} {...whyEmpty(filter, tooBroad)} />}
      loading={loading}
      error={error}
      onRetry={retry}
      onEndReached={loadMore}
    />
  );
}
