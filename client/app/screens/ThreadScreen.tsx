import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export function ThreadScreen(): ReactNode {
  return <Screen title="Thread">{null}</Screen>;
}
