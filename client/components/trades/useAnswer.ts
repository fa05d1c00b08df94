import type { Negotiation, TradeItem } from '@sparedex/domain/trades/types';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useSendStep } from './useSendStep';

export interface Answer {
  /** The counter being put together, if the trainer has begun one. */
  counterItems: TradeItem[] | null;
  /** Begins a counter from the offer as it stands, or drops the one begun. */
  toggleCounter: () => void;
  editCounter: (items: TradeItem[]) => void;
  /** Sends the counter, or without one, accepts. */
  send: () => void;
  sending: boolean;
  error: unknown;
}

/** The trainer's answer to the offer on screen. An unsent counter or a failure goes when that offer does. */
export function useAnswer(negotiation: Negotiation): Answer {
  const { status, revision } = negotiation;
  const offer = `${status} ${revision}`;
  const [counter, setCounter] = useState<{ offer: string; items: TradeItem[] | null }>();
  const counterItems = counter?.offer === offer ? counter.items : null;

  const sendStep = useSendStep(negotiation);
  const attempt = useMutation({
    mutationFn: (_offer: string) =>
      sendStep(
        counterItems ? { action: 'counter', items: counterItems, revision } : { action: 'accept', revision },
      ),
  });
  const isCurrent = attempt.variables === offer;

  function editCounter(items: TradeItem[] | null): void {
    attempt.reset();
    setCounter({ offer, items });
  }

  return {
    counterItems,
    toggleCounter: () => editCounter(counterItems ? null : negotiation.items),
    editCounter,
    send: () => attempt.mutate(offer),
    sending: isCurrent && attempt.isPending,
    error: isCurrent ? attempt.error : null,
  };
}
