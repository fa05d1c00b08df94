import type { ReactNode } from 'react';

import { TabScreen } from '@/components/ui/TabScreen';

export function StorageScreen(): ReactNode {
  return <TabScreen title="Storage">{null}</TabScreen>;
}
