import type { ReactNode } from 'react';

import { TabScreen } from '@/components/ui/TabScreen';

export function TradesScreen(): ReactNode {
  return <TabScreen title="Trades">{null}</TabScreen>;
}
