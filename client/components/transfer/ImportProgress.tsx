import { countOf, formatCount } from '@sparedex/domain/wording';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useSyncStatus } from '@/context/collection';

/** Follows an import that is saved on the device while it goes to the server. */
export function ImportProgress({ total, onDone }: { total: number; onDone: () => void }): ReactNode {
  const { waiting, sending, stalled } = useSyncStatus();
  const synced = Math.max(0, total - waiting);

  function advice(): string {
    if (waiting === 0) return 'They are in your account, and on your other devices when you next open them.';
    if (sending === 0) return 'Some changes need your attention. Storage shows which.';
    if (stalled) return 'Waiting for a connection. They are safe on this device, and sync by themselves.';
    return 'You can leave or close the app: syncing picks up where it stopped.';
  }

  return (
    <Screen
      title="Import"
      subtitle="Saved on this device"
      footer={<Button label="Go to Storage" onPress={onDone} />}
    >
      <EmptyState
        icon="check"
        tone="tradeable"
        title={`${countOf(total, 'creature')} imported`}
        message="In Storage, select several at once to list them or mark them shiny."
      />
      <Card tone={stalled && sending > 0 ? 'warning' : undefined}>
        <Text variant="label">
          {formatCount(synced)} of {formatCount(total)} synced
        </Text>
        <View
          accessible
          role="progressbar"
          aria-label="Synced"
          aria-valuemin={0}
          aria-valuemax={total}
          aria-valuenow={synced}
          className="h-2 overflow-hidden rounded-full bg-raised"
        >
          <View className="h-full rounded-full bg-brand" style={{ width: `${(synced / total) * 100}%` }} />
        </View>
        <Text variant="detail" aria-live="polite">
          {advice()}
        </Text>
      </Card>
    </Screen>
  );
}
