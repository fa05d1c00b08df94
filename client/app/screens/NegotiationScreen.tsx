import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export function NegotiationScreen(): ReactNode {
  return <Screen title="Negotiation">{null}</Screen>;
}
