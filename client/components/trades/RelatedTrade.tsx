import { useNavigation } from '@react-navigation/native';
import { turnOf } from '@sparedex/domain/trades/negotiation';
import type { Negotiation } from '@sparedex/domain/trades/types';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { Navigation } from '@/constants/routes';
import { useTrainer } from '@/context/account';
import { useServices } from '@/context/app';
import { useLive } from '@/context/live';

/** A link to the latest open negotiation with a trainer. Shows nothing while there is none. */
export function RelatedTrade({ trainerId }: { trainerId: string }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { trades } = useServices();
  const { id: uid } = useTrainer();
  const open = useLive<Negotiation[]>(trainerId, (watcher) =>
    trades.watchOpenBetween(uid, trainerId, watcher),
  );
  const [latest] = [...(open.value ?? [])].sort((one, other) => other.updatedAt - one.updatedAt);
  if (!latest) return null;

  return (
    <Notice
      tone="brand"
      icon="swap-horizontal"
      message={`Trade ${latest.status}${turnOf(latest) === uid ? ' · Your turn' : ''}`}
      action={{
        label: 'Open trade',
        onPress: () => navigation.navigate('Negotiation', { negotiationId: latest.id }, { pop: true }),
      }}
    />
  );
}
