import { speciesById } from '@sparedex/domain/catalog';
import { creatureLabel } from '@sparedex/domain/creatures/describe';
import type { Tone } from '@sparedex/domain/look';
import { sideOf } from '@sparedex/domain/trades/items';
import { counterpartOf, turnOf } from '@sparedex/domain/trades/negotiation';
import { mayTake } from '@sparedex/domain/trades/transition';
import type { Action, Negotiation, Status, TradeEvent } from '@sparedex/domain/trades/types';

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

export function followsWithdrawal({ history }: Negotiation): boolean {
  return history.at(-1)?.kind === 'withdraw';
}

/** "Shiny Dragonite +2" */
export function describeSide({ items }: Negotiation, ownerId: string): string {
  const [first, ...rest] = sideOf(items, ownerId);
  if (!first) return '(nothing)';
  const { shiny, speciesId } = first.creature;
  return `${shiny ? 'Shiny ' : ''}${speciesById(speciesId).name}${rest.length > 0 ? ` +${rest.length}` : ''}`;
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
