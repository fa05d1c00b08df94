import { counterpartOf, emptyDraft, type Party } from '@sparedex/domain/trades/negotiation';
import type { Negotiation, TradeItem } from '@sparedex/domain/trades/types';
import { WORDING } from '@sparedex/domain/wording';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState, FailedState, LoadingState } from '@/components/ui/States';
import { useTrainer } from '@/context/account';
import { useTrainerById } from '@/context/trainers';

import { NegotiationFrame } from './NegotiationFrame';
import { Offer } from './Offer';
import { RelatedTrade } from './RelatedTrade';
import { StepFailure } from './StepFailure';
import { useDrafts, useSaveDraft } from './useDrafts';
import { useSendStep } from './useSendStep';

interface Props {
  trainerId: string;
  onProposed: (negotiationId: string) => void;
}

function DiscardDraft({ counterpart }: { counterpart: Party }): ReactNode {
  const [asking, setAsking] = useState(false);
  const save = useSaveDraft(counterpart);
  return (
    <>
      <Button kind="quiet" label="Discard draft" onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title="Discard this draft?"
          message={`${counterpart.trainerName} has not seen it.`}
          confirmLabel="Discard"
          onConfirm={() => save([])}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function DraftEditor({ draft, onProposed }: Pick<Props, 'onProposed'> & { draft: Negotiation }): ReactNode {
  const counterpart = counterpartOf(draft, useTrainer().id);
  const save = useSaveDraft(counterpart);
  const send = useSendStep(draft);
  const proposal = useMutation({
    mutationFn: () => send({ action: 'propose', items: draft.items }),
    onSuccess() {
      onProposed(draft.id);
      void save([]);
    },
  });

  function edit(items: TradeItem[]): void {
    proposal.reset();
    void save(items);
  }

  return (
    <NegotiationFrame
      negotiation={draft}
      footer={
        <>
          <StepFailure error={proposal.error} onRetry={proposal.mutate} />
          <Button label="Propose" busy={proposal.isPending} onPress={proposal.mutate} />
        </>
      }
    >
      {!proposal.isPending && <RelatedTrade trainerId={counterpart.id} />}
      <Offer counterpart={counterpart} items={draft.items} onChange={proposal.isPending ? undefined : edit} />
      {draft.items.length > 0 && !proposal.isPending && <DiscardDraft counterpart={counterpart} />}
    </NegotiationFrame>
  );
}

/** The draft for a trainer. One that was saved opens without a connection. */
export function DraftNegotiation({ trainerId, onProposed }: Props): ReactNode {
  const trainer = useTrainer();
  const saved = useDrafts().find(({ partyIds }) => partyIds.includes(trainerId));
  const { data: other, error, isFetching, refetch } = useTrainerById(trainerId);

  if (other === null) {
    return (
      <NegotiationFrame>
        <EmptyState icon="account-off-outline" tone="neutral" title={WORDING.profileUnavailable}>
          {saved && <DiscardDraft counterpart={counterpartOf(saved, trainer.id)} />}
        </EmptyState>
      </NegotiationFrame>
    );
  }

  const draft = saved ?? (other && emptyDraft('unsaved', trainer, other, 0));
  if (draft) return <DraftEditor draft={draft} onProposed={onProposed} />;
  return (
    <NegotiationFrame>
      {error && !isFetching ? <FailedState error={error} onRetry={refetch} /> : <LoadingState />}
    </NegotiationFrame>
  );
}
