import { creatureLabel } from '@sparedex/domain/creatures/describe';
import { awaitsAnswer, counterpartOf, emptyDraft } from '@sparedex/domain/trades/negotiation';
import { tradeRequestSchema } from '@sparedex/domain/trades/schema';
import { isRepeat, NEGOTIATION_UNAVAILABLE, transition } from '@sparedex/domain/trades/transition';
import type { Negotiation, TradeRequest } from '@sparedex/domain/trades/types';
import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { readInput, type Call } from '../shared/callable';
import { readContact, unreachable } from '../shared/contact';
import { readLapsedItems } from './entries';
import { readNegotiation, saveNegotiation } from './negotiations';

/** The negotiation that the caller may act on. For a new proposal, that is an empty draft. */
async function readOwnNegotiation(
  call: Call,
  transaction: Transaction,
  { action, negotiationId, counterpartId }: TradeRequest,
): Promise<Negotiation> {
  const { db, uid } = call;
  // Cancelling needs no contact, so that nobody can leave a trainer's creatures locked.
  const contact = action === 'cancel' ? null : await readContact(call, counterpartId, transaction);
  const stored = await readNegotiation(db, transaction, negotiationId);
  if (stored?.partyIds.includes(uid) && counterpartOf(stored, uid).id === counterpartId) return stored;
  if (stored || !contact || action !== 'propose')
    throw new HttpsError('permission-denied', NEGOTIATION_UNAVAILABLE);

  const { caller, other } = contact;
  if (!other.isPublic) throw unreachable();
  return emptyDraft(negotiationId, { ...caller, id: uid }, { ...other, id: counterpartId }, Date.now());
}

/** Takes one step of a negotiation. A step that is sent again succeeds and changes nothing. */
export async function takeStep(call: Call, data: unknown): Promise<void> {
  const { db, uid } = call;
  const request = readInput(tradeRequestSchema, data);

  await db.runTransaction(async (transaction) => {
    const negotiation = await readOwnNegotiation(call, transaction, request);
    if (isRepeat(negotiation, uid, request)) return;

    const { next, refusal } = transition(negotiation, uid, request, Date.now());
    if (!next) throw new HttpsError('failed-precondition', refusal);

    if (awaitsAnswer(next) || request.action === 'accept') {
      const [lapsed] = await readLapsedItems(db, transaction, next.items);
      if (lapsed) {
        const message = `${creatureLabel(lapsed.creature)} has changed or is no longer available.`;
        throw new HttpsError('failed-precondition', message);
      }
    }
    await saveNegotiation(db, transaction, negotiation, next);
  });
}
