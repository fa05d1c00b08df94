import type { ReactNode } from 'react';

import { TabScreen } from '@/components/ui/TabScreen';

export function SearchScreen(): ReactNode {
  return <TabScreen title="Search">{null}</TabScreen>;
}
