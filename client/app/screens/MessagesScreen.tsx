import type { ReactNode } from 'react';

import { TabScreen } from '@/components/ui/TabScreen';

export function MessagesScreen(): ReactNode {
  return <TabScreen title="Messages">{null}</TabScreen>;
}
