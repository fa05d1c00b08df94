import { pairId } from '../documents';
import type { Trainer } from '../profile/types';
import { WORDING } from '../wording';
import { OPEN_STATUSES, STATUSES, type Action, type Negotiation, type NegotiationDocument } from './types';

export type Party = Pick<Trainer, 'id' | 'trainerName'>;

export function emptyDraft(id: string, proposer: Party, responder: Party, now: number): Negotiation {
  return {
    id,
    partyIds: [proposer.id, responder.id],
    names: { [proposer.id]: proposer.trainerName, [responder.id]: responder.trainerName },
    status: 'draft',
    lastActorId: proposer.id,
    revision: 0,
    items: [],
    history: [],
    createdAt: now,
    updatedAt: now,
  };
}

export function counterpartOf(
  { partyIds: [proposerId, responderId], names }: Negotiation,
  uid: string,
): Party {
  const id = uid === proposerId ? responderId : proposerId;
  return { id, trainerName: names[id] ?? WORDING.deletedTrainer };
}

export function isOpen({ status }: Negotiation): boolean {
  return OPEN_STATUSES.includes(status);
}

/** An offer is on the table, and its items can still change. */
export function awaitsAnswer({ status }: Negotiation): boolean {
  return status === 'proposed' || status === 'countered';
}

export function hasDone({ history }: Negotiation, uid: string, action: Action): boolean {
  return history.some(({ kind, by }) => kind === action && by === uid);
}

/** The party whom the other is waiting for: to answer an offer, or to add the second mark of completion. */
export function turnOf(negotiation: Negotiation): string | null {
  const { status, lastActorId } = negotiation;
  const waiting =
    awaitsAnswer(negotiation) || (status === 'accepted' && hasDone(negotiation, lastActorId, 'complete'));
  return waiting ? counterpartOf(negotiation, lastActorId).id : null;
}

export function toDocument(negotiation: Negotiation): NegotiationDocument {
  return {
    ...negotiation,
    statusOrder: STATUSES.indexOf(negotiation.status),
    turnOf: turnOf(negotiation),
    openPair: isOpen(negotiation) ? pairId(...negotiation.partyIds) : null,
    offeredEntryIds: awaitsAnswer(negotiation) ? negotiation.items.map(({ entryId }) => entryId) : [],
  };
}
