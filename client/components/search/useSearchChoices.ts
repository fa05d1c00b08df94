import type { City } from '@sparedex/domain/cities/types';
import type { SearchFilters } from '@sparedex/domain/search/types';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAccountStore, useTrainer } from '@/context/account';
import { createSearchFilters } from '@/store/searchFilters';

export interface SearchChoices {
  /** False until the device has recalled the last search. */
  ready: boolean;
  filters: SearchFilters;
  city: City;
  setFilters: (change: Partial<SearchFilters>) => void;
  setCity: (city: City) => void;
}

export function useSearchChoices(): SearchChoices {
  const ownCity = useTrainer().city;
  const store = useAccountStore(createSearchFilters);
  const { filters, otherCity } = useStore(store);
  const [ready, setReady] = useState(false);

  useEffect(() => {
    void store.loaded.then(() => setReady(true));
  }, [store]);

  return {
    ready,
    filters,
    city: otherCity ?? ownCity,
    setFilters: (change) => store.setState((last) => ({ filters: { ...last.filters, ...change } })),
    setCity: (city) => store.setState({ otherCity: city.id === ownCity.id ? null : city }),
  };
}
