import { useNavigation } from '@react-navigation/native';
import { isFiltered, NO_FILTERS } from '@sparedex/domain/search/filters';
import { WORDING } from '@sparedex/domain/wording';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Segmented } from '@/components/ui/Segmented';
import { EmptyState } from '@/components/ui/States';
import type { Navigation } from '@/constants/routes';

import { FilterChips } from './FilterChips';
import { ResultCard } from './ResultCard';
import { SpeciesFilter } from './SpeciesFilter';
import type { SearchChoices } from './useSearchChoices';
import { useSearchResults } from './useSearchResults';

const LISTS = [
  { value: 'entries', label: 'Storage' },
  { value: 'wishlist', label: 'Wishlists' },
] as const;

function NoMatch({ filters, setFilters }: SearchChoices): ReactNode {
  const filtered = isFiltered(filters);
  return (
    <EmptyState
      icon="account-search"
      title={WORDING.noTrainersMatch}
      message={filtered ? undefined : 'Try a city nearby, or share your profile with the players you know.'}
    >
      {filtered && (
        <Button
          kind="secondary"
          label="Clear filters"
          onPress={() => setFilters({ ...NO_FILTERS, list: filters.list })}
        />
      )}
    </EmptyState>
  );
}

export function SearchList(choices: SearchChoices): ReactNode {
  const { filters, city, setFilters } = choices;
  const navigation = useNavigation<Navigation>();
  const { results, loading, error, paused, loadMore, retry, restart } = useSearchResults({
    cityId: city.id,
    filters,
  });

  return (
    <List
      header={
        <>
          <Segmented options={LISTS} value={filters.list} onChange={(list) => setFilters({ list })} />
          <SpeciesFilter {...choices} />
          <FilterChips {...choices} />
        </>
      }
      items={results}
      keyOf={({ item }) => item.id}
      renderItem={(result) => (
        <ResultCard
          {...result}
          cityName={city.name}
          onPress={() => navigation.navigate('Profile', { name: result.trainerName })}
        />
      )}
      loading={loading}
      error={error}
      onRetry={retry}
      onEndReached={paused ? undefined : loadMore}
      onRefresh={restart}
      refreshing={false}
      empty={paused ? null : <NoMatch {...choices} />}
      footer={
        paused && (
          <Notice
            message="Older listings haven't been searched yet."
            action={{ label: 'Keep searching', onPress: loadMore }}
          />
        )
      }
    />
  );
}
