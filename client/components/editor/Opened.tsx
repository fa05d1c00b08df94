import { useState, type ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { EmptyState, FailedState, LoadingState } from '@/components/ui/States';
import type { ListView } from '@/context/collection';
import { unreachableError } from '@/lib/serviceError';

interface Props<Item> {
  title: string;
  list: ListView<Item>;
  /** Undefined for a new item. */
  id: string | undefined;
  children: (item: Item | undefined) => ReactNode;
}

/** Hands an editor its item as it was on opening, so that a change from another device never clears the form. */
export function Opened<Item extends { id: string }>({ title, list, id, children }: Props<Item>): ReactNode {
  const [opened, setOpened] = useState<Item>();
  if (id === undefined || opened?.id === id) return children(id === undefined ? undefined : opened);

  const found = list.items.find((item) => item.id === id);
  if (found) setOpened(found);
  const waiting =
    list.status === 'failed' ? (
      <FailedState error={unreachableError()} onRetry={list.retry} />
    ) : (
      <LoadingState />
    );
  return (
    <Screen title={title}>
      {list.complete ? (
        <EmptyState
          icon="archive-off-outline"
          title="It's no longer here"
          message="It was deleted or traded away."
        />
      ) : (
        waiting
      )}
    </Screen>
  );
}
