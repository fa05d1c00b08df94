import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export function CreatureEditorScreen(): ReactNode {
  return <Screen title="CreatureEditor">{null}</Screen>;
}
