import { cityLabel } from '@sparedex/domain/cities/types';
import type { ReactNode } from 'react';

import { SearchList } from '@/components/search/SearchList';
import { useSearchChoices } from '@/components/search/useSearchChoices';
import { TabScreen } from '@/components/ui/TabScreen';

export function SearchScreen(): ReactNode {
  const choices = useSearchChoices();
  const { ready, filters, city } = choices;
  return (
    <TabScreen
      title="Search"
      subtitle={`${filters.list === 'entries' ? 'Up for trade' : 'Wanted'} in ${cityLabel(city)}`}
      scroll={false}
    >
      {ready && <SearchList {...choices} />}
    </TabScreen>
  );
}
