import {
  activeRefinements,
  NO_REFINEMENTS,
  SORT_LABELS,
  type Listing,
  type SortOrder,
} from '@sparedex/domain/creatures/listing';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';

import { FilterSheet } from './FilterSheet';

interface Props {
  listing: Listing;
  onChange: (change: Partial<Listing>) => void;
}

export function ListingChips({ listing, onChange }: Props): ReactNode {
  const [sheet, setSheet] = useState<'filters' | 'sort' | null>(null);
  const close = (): void => setSheet(null);
  const refinements = activeRefinements(listing);

  function sortBy(sort: SortOrder): void {
    onChange({ sort });
    close();
  }

  return (
    <View className="-my-1">
      <ChipRow>
        <Chip
          tone="shiny"
          icon="creation"
          label="Shiny"
          selected={listing.shiny}
          onPress={() => onChange({ shiny: !listing.shiny })}
        />
        <Chip
          tone="tradeable"
          icon="swap-horizontal"
          label="Tradeable"
          selected={listing.tradeable}
          onPress={() => onChange({ tradeable: !listing.tradeable })}
        />
        <Chip
          role="button"
          icon="tune-variant"
          label="Filters"
          selected={refinements.length > 0}
          onPress={() => setSheet('filters')}
        />
        <Chip
          role="button"
          icon="sort"
          label={SORT_LABELS[listing.sort]}
          spokenLabel={`Sort: ${SORT_LABELS[listing.sort]}`}
          onPress={() => setSheet('sort')}
        />
        {refinements.map(({ key, label }) => (
          <Chip
            key={key}
            role="button"
            selected
            icon="close"
            label={label}
            spokenLabel={`Remove filter: ${label}`}
            onPress={() => onChange({ [key]: NO_REFINEMENTS[key] })}
          />
        ))}
      </ChipRow>
      {sheet === 'filters' && <FilterSheet current={listing} onApply={onChange} onClose={close} />}
      <Sheet visible={sheet === 'sort'} title="Sort by" onClose={close}>
        {(Object.keys(SORT_LABELS) as SortOrder[]).map((sort) => (
          <Chip
            key={sort}
            large
            role="radio"
            label={SORT_LABELS[sort]}
            selected={sort === listing.sort}
            onPress={() => sortBy(sort)}
          />
        ))}
      </Sheet>
    </View>
  );
}
