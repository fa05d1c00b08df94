import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export function BlockedTrainersScreen(): ReactNode {
  return <Screen title="BlockedTrainers">{null}</Screen>;
}
