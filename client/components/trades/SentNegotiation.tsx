import { counterpartOf, isOpen } from '@sparedex/domain/trades/negotiation';
import { mayTake, NEGOTIATION_UNAVAILABLE } from '@sparedex/domain/trades/transition';
import type { Action, Negotiation } from '@sparedex/domain/trades/types';
import { WORDING } from '@sparedex/domain/wording';
import type { ReactNode } from 'react';

import { Button, ButtonRow } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { EmptyState, FailedState, LoadingState } from '@/components/ui/States';
import { useTrainer } from '@/context/account';
import { useServices } from '@/context/app';
import { useLive } from '@/context/live';
import { useOnline } from '@/lib/connection';
import { isRefusal } from '@/lib/serviceError';

import { ConfirmedStep } from './ConfirmedStep';
import { History } from './History';
import { NegotiationFrame } from './NegotiationFrame';
import { Offer } from './Offer';
import { StaleNotice } from './StaleNotice';
import { StepFailure } from './StepFailure';
import { useAnswer, type Answer } from './useAnswer';
import { followsWithdrawal } from './wording';

function AnswerButtons({ answer, mayAccept }: { answer: Answer; mayAccept: boolean }): ReactNode {
  const { counterItems, sending } = answer;
  return (
    <>
      <StepFailure error={answer.error} onRetry={answer.send} />
      <ButtonRow>
        <Button
          kind={counterItems || mayAccept ? 'secondary' : 'primary'}
          label={counterItems ? 'Discard' : 'Counter'}
          disabled={sending}
          onPress={answer.toggleCounter}
          className="grow"
        />
        {counterItems ? (
          <Button label="Send counter" busy={sending} onPress={answer.send} className="grow" />
        ) : (
          mayAccept && <Button label="Accept" busy={sending} onPress={answer.send} className="grow" />
        )}
      </ButtonRow>
    </>
  );
}

function NegotiationView({ negotiation }: { negotiation: Negotiation }): ReactNode {
  const { id: uid } = useTrainer();
  const online = useOnline();
  const answer = useAnswer(negotiation);
  const may = (action: Action): boolean => mayTake(negotiation, uid, action);

  const footer = may('counter') ? (
    <AnswerButtons answer={answer} mayAccept={may('accept')} />
  ) : (
    may('complete') && <ConfirmedStep negotiation={negotiation} action="complete" />
  );

  return (
    <NegotiationFrame negotiation={negotiation} footer={footer}>
      {!online && <StaleNotice />}
      {followsWithdrawal(negotiation) && (
        <Notice tone="warning" message={`The offer changed: ${WORDING.itemWithdrawn}.`} />
      )}
      <Offer
        counterpart={counterpartOf(negotiation, uid)}
        items={answer.counterItems ?? negotiation.items}
        onChange={answer.counterItems && !answer.sending ? answer.editCounter : undefined}
      />
      {isOpen(negotiation) && !answer.counterItems && (
        <ButtonRow>
          {may('cancel') && <ConfirmedStep negotiation={negotiation} action="cancel" />}
          {may('decline') && <ConfirmedStep negotiation={negotiation} action="decline" />}
        </ButtonRow>
      )}
      <History negotiation={negotiation} />
    </NegotiationFrame>
  );
}

export function UnavailableNegotiation(): ReactNode {
  return (
    <NegotiationFrame>
      <EmptyState
        icon="swap-horizontal"
        tone="neutral"
        title={NEGOTIATION_UNAVAILABLE}
        message="All of yours are in the Trades tab."
      />
    </NegotiationFrame>
  );
}

/** A negotiation that the server holds, followed live. */
export function SentNegotiation({ negotiationId }: { negotiationId: string }): ReactNode {
  const { trades } = useServices();
  const { value, error, retry } = useLive<Negotiation>(negotiationId, (watcher) =>
    trades.watchOne(negotiationId, watcher),
  );
  if (isRefusal(error)) return <UnavailableNegotiation />;
  if (value && !error) return <NegotiationView negotiation={value} />;
  return (
    <NegotiationFrame>
      {error ? <FailedState error={error} onRetry={retry} /> : <LoadingState />}
    </NegotiationFrame>
  );
}
