import { creatureOf } from '../creatures/documents';
import { ITEMS_PER_SIDE } from '../limits';
import { areSameItems, sideOf } from './items';
import { MAX_HISTORY_EVENTS } from './limits';
import { awaitsAnswer, counterpartOf, hasDone, isOpen } from './negotiation';
import type { Action, Negotiation, Status, Step, TradeEvent, TradeItem } from './types';

/** One answer for a negotiation that is missing and one that is someone else's. */
export const NEGOTIATION_UNAVAILABLE = 'Negotiation unavailable';

const SIDE_SIZES = `Each side needs ${ITEMS_PER_SIDE.min} to ${ITEMS_PER_SIDE.max} creatures.`;

type Outcome = { next: Negotiation; refusal?: undefined } | { next?: undefined; refusal: string };

function fillsBothSides({ partyIds }: Negotiation, items: readonly TradeItem[]): boolean {
  return partyIds
    .map((id) => sideOf(items, id).length)
    .every((count) => count >= ITEMS_PER_SIDE.min && count <= ITEMS_PER_SIDE.max);
}

const APPLIES_WHILE: Record<Action, (negotiation: Negotiation) => boolean> = {
  propose: ({ status }) => status === 'draft',
  counter: awaitsAnswer,
  accept: awaitsAnswer,
  decline: isOpen,
  cancel: isOpen,
  complete: ({ status }) => status === 'accepted',
};

/** Only the party who didn't act last may do these. */
const ANSWERS: readonly Action[] = ['counter', 'accept', 'decline'];

function refuseAction(negotiation: Negotiation, actorId: string, action: Action): string | null {
  const { partyIds, status, lastActorId, items } = negotiation;
  const isParty = status === 'draft' ? actorId === partyIds[0] : partyIds.includes(actorId);
  if (!isParty) return NEGOTIATION_UNAVAILABLE;
  if (!APPLIES_WHILE[action](negotiation))
    return `You can't ${action} this negotiation: its status is ${status}.`;
  if (ANSWERS.includes(action) && actorId === lastActorId) return "It's the other trainer's turn.";
  if (action === 'accept' && !fillsBothSides(negotiation, items)) return SIDE_SIZES;
  if (action === 'complete' && hasDone(negotiation, actorId, action))
    return 'You already marked it completed.';
  return null;
}

function refuseTerms(negotiation: Negotiation, step: Step): string | null {
  if ((step.action === 'counter' || step.action === 'accept') && step.revision !== negotiation.revision)
    return 'The offer has changed. Look at it again.';
  if (step.action !== 'propose' && step.action !== 'counter') return null;

  const { items } = step;
  if (items.some(({ ownerId }) => !negotiation.partyIds.includes(ownerId)))
    return 'Every creature must belong to one of you.';
  if (new Set(items.map(({ entryId }) => entryId)).size < items.length)
    return 'A creature can be in the offer only once.';
  if (!fillsBothSides(negotiation, items)) return SIDE_SIZES;
  if (step.action === 'counter' && areSameItems(items, negotiation.items))
    return 'Add or remove a creature to counter.';
  return null;
}

function withItems(negotiation: Negotiation, actorId: string, items: readonly TradeItem[]): Negotiation {
  return {
    ...negotiation,
    revision: negotiation.revision + 1,
    items: items.map(({ entryId, ownerId, creature }) => ({
      entryId,
      ownerId,
      creature: creatureOf(creature),
      addedBy: negotiation.items.find((item) => item.entryId === entryId)?.addedBy ?? actorId,
    })),
  };
}

function withEvent(negotiation: Negotiation, event: TradeEvent): Negotiation {
  return {
    ...negotiation,
    lastActorId: event.by,
    updatedAt: event.at,
    history: [...negotiation.history, event].slice(-MAX_HISTORY_EVENTS),
  };
}

const LEADS_TO: Record<Action, Status> = {
  propose: 'proposed',
  counter: 'countered',
  accept: 'accepted',
  decline: 'declined',
  cancel: 'cancelled',
  complete: 'completed',
};

/** The negotiation after a trainer's step, or why they can't take it. The buttons and the server both ask this. */
export function transition(negotiation: Negotiation, actorId: string, step: Step, now: number): Outcome {
  const { action } = step;
  const refusal = refuseAction(negotiation, actorId, action) ?? refuseTerms(negotiation, step);
  if (refusal) return { refusal };

  const isFirstMark =
    action === 'complete' && !hasDone(negotiation, counterpartOf(negotiation, actorId).id, action);
  const status = isFirstMark ? negotiation.status : LEADS_TO[action];
  const offered =
    action === 'propose' || action === 'counter' ? withItems(negotiation, actorId, step.items) : negotiation;
  return { next: withEvent({ ...offered, status }, { kind: action, by: actorId, at: now }) };
}

/** Whether `transition` lets the trainer take the action on some terms, and so whether its button shows. */
export function mayTake(negotiation: Negotiation, actorId: string, action: Action): boolean {
  return refuseAction(negotiation, actorId, action) === null;
}

/** Whether the step has already taken effect, as when a device sends it again because the answer was lost. */
export function isRepeat(negotiation: Negotiation, actorId: string, step: Step): boolean {
  if (!hasDone(negotiation, actorId, step.action)) return false;
  return (
    step.action !== 'counter' ||
    (negotiation.revision === step.revision + 1 && areSameItems(negotiation.items, step.items))
  );
}

/** A withdrawal counts as its owner's act, so that only the trainer who now gets less can accept what is left. */
export function withdraw(negotiation: Negotiation, item: TradeItem, now: number): Negotiation {
  const { entryId, ownerId, creature } = item;
  const rest = negotiation.items.filter((each) => each.entryId !== entryId);
  return withEvent(withItems(negotiation, ownerId, rest), {
    kind: 'withdraw',
    by: ownerId,
    at: now,
    creature,
  });
}
