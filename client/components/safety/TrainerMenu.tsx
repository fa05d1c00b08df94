import { useState, type ReactNode } from 'react';

import type { MenuItem } from '@/components/ui/MenuRow';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { showError } from '@/components/ui/toast';

import { useHasBlocked, useSetBlocked, type NamedTrainer } from './blocks';
import { BlockSheet } from './BlockSheet';
import { ReportSheet } from './ReportSheet';

interface Props extends NamedTrainer {
  /** For a screen that has actions of its own to list first. */
  label?: string;
  leading?: MenuItem[];
}

/** Block, Unblock and Report, for a signed-in trainer who is looking at another. */
export function TrainerMenu({ label = 'Block or report', leading = [], ...trainer }: Props): ReactNode {
  const [asking, setAsking] = useState<'block' | 'report' | null>(null);
  const blocked = useHasBlocked(trainer.trainerId);
  const setBlocked = useSetBlocked(trainer);
  const close = (): void => setAsking(null);
  const items: MenuItem[] = [
    ...leading,
    blocked
      ? { icon: 'account-check-outline', label: 'Unblock', onPress: () => setBlocked(false).catch(showError) }
      : { icon: 'account-cancel-outline', label: 'Block', danger: true, onPress: () => setAsking('block') },
    { icon: 'flag-outline', label: 'Report', danger: true, onPress: () => setAsking('report') },
  ];
  return (
    <>
      <MenuSheet label={label} items={items} />
      {asking === 'block' && <BlockSheet {...trainer} onClose={close} />}
      <ReportSheet key={trainer.trainerId} {...trainer} visible={asking === 'report'} onClose={close} />
    </>
  );
}
