import type { Block } from '@sparedex/domain/safety/types';
import type { ReactNode } from 'react';

import { BlockRow } from '@/components/safety/BlockRow';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { useAccount } from '@/context/account';
import { useServices } from '@/context/app';
import { useLiveList } from '@/context/live';

export function BlockedTrainersScreen(): ReactNode {
  const { safety } = useServices();
  const { uid } = useAccount();
  const { items, loading, error, retry, loadMore } = useLiveList<Block>(uid, (limit, watcher) =>
    safety.watchBlocks(uid, limit, watcher),
  );
  return (
    <Screen title="Blocked trainers" subtitle="Only you see this list" scroll={false}>
      <List
        items={items ?? []}
        keyOf={({ blockedId }) => blockedId}
        renderItem={(block) => <BlockRow key={block.blockedId} {...block} />}
        empty={
          <EmptyState
            icon="shield-check-outline"
            title="You haven't blocked anyone"
            message="To block a trainer, open the menu on their profile or in your chat with them."
          />
        }
        loading={loading}
        error={error}
        onRetry={retry}
        onEndReached={loadMore}
      />
    </Screen>
  );
}
