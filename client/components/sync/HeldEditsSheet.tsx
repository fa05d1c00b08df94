import type { Entry, Wish } from '@sparedex/domain/creatures/types';
import { countOf } from '@sparedex/domain/wording';
import { useState, type ReactNode } from 'react';

import { CreatureSummary, WishSummary } from '@/components/creatures/Summary';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { List } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showError } from '@/components/ui/toast';
import type { SyncControls } from '@/store/collection';
import type { Edit } from '@/store/collection/types';

type HeldEdit = Edit<Entry | Wish>;

interface Props {
  edits: readonly HeldEdit[];
  controls: Pick<SyncControls, 'resend' | 'discard'>;
  onClose: () => void;
}

function whyHeld({ hold, deleted }: HeldEdit): string {
  if (hold === 'vanished')
    return 'This was removed elsewhere while this device was away. Retry to bring it back.';
  return deleted ? "Sparedex didn't accept deleting this." : "Sparedex didn't accept these details.";
}

export function HeldEditsSheet({ edits, controls, onClose }: Props): ReactNode {
  const [discarding, setDiscarding] = useState<string[] | null>(null);

  function choices(chosen: readonly HeldEdit[]): ReactNode {
    const ids = chosen.map(({ item }) => item.id);
    const all = ids.length > 1 ? ' all' : '';
    return (
      <ButtonRow>
        <Button kind="danger" label={`Discard${all}`} onPress={() => setDiscarding(ids)} className="grow" />
        <Button
          kind={all ? 'primary' : 'secondary'}
          label={`Retry${all}`}
          onPress={() => void controls.resend(ids).catch(showError)}
          className="grow"
        />
      </ButtonRow>
    );
  }

  return (
    <Sheet
      visible
      tall
      title="Needs attention"
      subtitle="These changes are only on this device"
      onClose={onClose}
      footer={edits.length > 1 && choices(edits)}
    >
      <List
        items={edits}
        keyOf={({ item }) => item.id}
        empty={null}
        renderItem={(edit) => (
          <Card>
            {'cp' in edit.item ? <CreatureSummary creature={edit.item} /> : <WishSummary wish={edit.item} />}
            <Text variant="detail" tone="warning">
              {whyHeld(edit)}
            </Text>
            {choices([edit])}
          </Card>
        )}
      />
      {discarding && (
        <ConfirmSheet
          title={`Discard ${countOf(discarding.length, 'change')}?`}
          message="This device goes back to what your account holds. That can't be undone."
          confirmLabel="Discard"
          onConfirm={() => controls.discard(discarding)}
          onClose={() => setDiscarding(null)}
        />
      )}
    </Sheet>
  );
}
