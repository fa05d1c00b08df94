import { useNavigation } from '@react-navigation/native';
import type { Negotiation } from '@sparedex/domain/trades/types';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StaleNotice } from '@/components/trades/StaleNotice';
import { TradeRow } from '@/components/trades/TradeRow';
import { useDrafts } from '@/components/trades/useDrafts';
import { STATUS_LOOKS } from '@/components/trades/wording';
import { Section } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { EmptyState } from '@/components/ui/States';
import { TabScreen } from '@/components/ui/TabScreen';
import type { Navigation } from '@/constants/routes';
import { useAccount } from '@/context/account';
import { useServices } from '@/context/app';
import { useLiveList } from '@/context/live';
import { useOnline } from '@/lib/connection';

export function TradesScreen(): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { trades } = useServices();
  const { uid } = useAccount();
  const online = useOnline();
  const drafts = useDrafts();
  const sent = useLiveList<Negotiation>(uid, (limit, watcher) => trades.watchList(uid, limit, watcher));
  const rows = [...drafts, ...(sent.items ?? [])].map((negotiation, index, all) => ({
    negotiation,
    startsGroup: negotiation.status !== all[index - 1]?.status,
  }));

  function open({ id, status, partyIds }: Negotiation): void {
    navigation.navigate(
      'Negotiation',
      status === 'draft' ? { trainerId: partyIds[1] } : { negotiationId: id },
    );
  }

  return (
    <TabScreen title="Trades" subtitle="Offers you made and received" scroll={false}>
      <List
        items={rows}
        keyOf={({ negotiation: { status, id } }) => `${status} ${id}`}
        renderItem={({ negotiation, startsGroup }) => (
          <View className="gap-2">
            {startsGroup && <Section label={STATUS_LOOKS[negotiation.status].label} />}
            <TradeRow negotiation={negotiation} onPress={() => open(negotiation)} />
          </View>
        )}
        header={!online && !sent.error && <StaleNotice />}
        empty={
          <EmptyState
            icon="swap-horizontal"
            title="No trades yet"
            message="Find a trainer in Search, open their profile and tap Start Negotiation."
          />
        }
        loading={sent.loading}
        error={sent.error}
        onRetry={sent.retry}
        onEndReached={sent.loadMore}
      />
    </TabScreen>
  );
}
