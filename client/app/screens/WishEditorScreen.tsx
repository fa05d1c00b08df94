import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export function WishEditorScreen(): ReactNode {
  return <Screen title="WishEditor">{null}</Screen>;
}
