import { entryMatchesText } from '@sparedex/domain/creatures/listing';
import type { Entry } from '@sparedex/domain/creatures/types';
import { ITEMS_PER_SIDE } from '@sparedex/domain/limits';
import { whyEmpty } from '@sparedex/domain/showcase/describe';
import type { ListingFilter } from '@sparedex/domain/showcase/types';
import { toItem } from '@sparedex/domain/trades/items';
import type { Party } from '@sparedex/domain/trades/negotiation';
import type { TradeItem } from '@sparedex/domain/trades/types';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useListings, type Listings } from '@/components/profile/useListings';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { EmptyState } from '@/components/ui/States';
import { useTrainer } from '@/context/account';
import { useEntries } from '@/context/collection';
import { unreachableError } from '@/lib/serviceError';

import { PickRow } from './PickRow';

interface Picking {
  owner: Party;
  picked: readonly TradeItem[];
  onToggle: (item: TradeItem) => void;
}

interface ChoicesProps extends Picking {
  filter: ListingFilter;
  isOwn: boolean;
}

function Choices({
  listings,
  filter,
  owner,
  isOwn,
  picked,
  onToggle,
}: ChoicesProps & { listings: Listings }): ReactNode {
  return (
    <List
      items={listings.items as readonly Entry[]}
      keyOf={({ id }) => id}
      renderItem={(entry) => (
        <PickRow
          entry={entry}
          isOwn={isOwn}
          picked={picked.some(({ entryId }) => entryId === entry.id)}
          sideIsFull={picked.length >= ITEMS_PER_SIDE.max}
          onPress={() => onToggle(toItem(entry, owner.id))}
        />
      )}
      resetKey={filter.text}
      empty={<EmptyState icon="magnify" {...whyEmpty(filter, listings.tooBroad ?? false)} />}
      loading={listings.loading}
      error={listings.error}
      onRetry={listings.retry}
      onEndReached={listings.loadMore}
    />
  );
}

function OwnChoices(props: ChoicesProps): ReactNode {
  const { items, status, retry } = useEntries();
  const listings: Listings = {
    items: items.filter(({ tradeable }) => tradeable).filter(entryMatchesText(props.filter.text)),
    loading: status === 'loading',
    error: status === 'failed' && unreachableError(),
    retry,
  };
  return <Choices {...props} listings={listings} />;
}

function TheirChoices(props: ChoicesProps): ReactNode {
  const listings = useListings(props.owner.id, props.filter);
  return <Choices {...props} listings={listings} />;
}

/** Picks one side of an offer from its owner's tradeable storage. Render it only while it is open. */
export function ItemSheet({
  title,
  onClose,
  ...picking
}: Picking & { title: string; onClose: () => void }): ReactNode {
  const { owner, picked } = picking;
  const isOwn = owner.id === useTrainer().id;
  const [text, setText] = useState('');
  const filter: ListingFilter = { list: 'entries', text: useDeferredValue(text), shinyOnly: false };
  const Source = isOwn ? OwnChoices : TheirChoices;
  return (
    <Sheet
      tall
      visible
      title={title}
      subtitle={`${picked.length} of ${ITEMS_PER_SIDE.max} from ${isOwn ? 'your' : `${owner.trainerName}'s`} tradeable storage`}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <View className="px-4 pb-3">
        <SearchField
          label="Search creatures"
          placeholder="Name, number or move"
          value={text}
          onChangeText={setText}
        />
      </View>
      <Source {...picking} isOwn={isOwn} filter={filter} />
    </Sheet>
  );
}
