import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export function CreditsScreen(): ReactNode {
  return <Screen title="Credits">{null}</Screen>;
}
