import { creatureLabel } from '@sparedex/domain/creatures/describe';
import type { Tone } from '@sparedex/domain/look';
import { counterpartOf, turnOf } from '@sparedex/domain/trades/negotiation';
import { mayTake } from '@sparedex/domain/trades/transition';
import type { Action, Negotiation, Status, TradeEvent } from '@sparedex/domain/trades/types';
import { WORDING } from '@sparedex/domain/wording';

import type { IconName } from '@/components/ui/Icon';

export const STATUS_LOOKS: Record<Status, { label: string; tone: Tone; icon: IconName }> = {
  draft: { label: 'Draft', tone: 'neutral', icon: 'pencil-outline' },
  proposed: { label: 'Proposed', tone: 'brand', icon: 'send-outline' },
  countered: { label: 'Countered', tone: 'brand', icon: 'swap-horizontal' },
  accepted: { label: 'Accepted', tone: 'warning', icon: 'lock' },
  completed: { label: 'Completed', tone: 'tradeable', icon: 'check-circle-outline' },
  declined: { label: 'Declined', tone: 'neutral', icon: 'close-circle-outline' },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: 'cancel' },
};

const DEEDS: Record<Action, string> = {
  propose: 'proposed a trade',
  counter: 'countered',
  accept: 'accepted',
  decline: 'declined',
  cancel: 'cancelled',
  complete: 'marked it completed',
};

export function describeEvent(negotiation: Negotiation, uid: string, event: TradeEvent): string {
  const who = event.by === uid ? 'You' : counterpartOf(negotiation, uid).trainerName;
  return `${who} ${event.kind === 'withdraw' ? `withdrew ${creatureLabel(event.creature)}` : DEEDS[event.kind]}`;
}

/** Null unless the last thing that happened was a withdrawal. */
export function describeWithdrawal({ history }: Negotiation): string | null {
  return history.at(-1)?.kind === 'withdraw' ? `The offer changed: ${WORDING.itemWithdrawn}.` : null;
}

/** Where things stand for the trainer, and what to do next. */
export function describeStanding(negotiation: Negotiation, uid: string): string {
  const other = counterpartOf(negotiation, uid).trainerName;
  const turn = turnOf(negotiation);
  switch (negotiation.status) {
    case 'draft':
      return 'Pick what you give and what you want. It stays on this device until you propose.';
    case 'proposed':
    case 'countered':
      if (turn !== uid) return `Waiting for ${other} to answer.`;
      return mayTake(negotiation, uid, 'accept')
        ? 'Your turn: accept, counter or decline.'
        : 'Your turn: one side is empty, so counter to fill it.';
    case 'accepted':
      if (turn === null)
        return 'These creatures are reserved. Trade in the game, then both mark it completed.';
      return turn === uid
        ? `${other} marked it completed. Do the same once you have traded.`
        : `Waiting for ${other} to mark it completed too.`;
    case 'completed':
      return 'What you gave has left your storage. Add what you got there, with its new CP.';
    case 'declined':
    case 'cancelled':
      return 'Nothing was traded, and nothing is reserved.';
  }
}
