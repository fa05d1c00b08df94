import type { ReactNode } from 'react';

import { TabScreen } from '@/components/ui/TabScreen';

export function WishlistScreen(): ReactNode {
  return <TabScreen title="Wishlist">{null}</TabScreen>;
}
