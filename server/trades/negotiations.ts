import { paths } from '@sparedex/domain/documents';
import type { QuerySpec } from '@sparedex/domain/queries/spec';
import { MAX_OPEN_NEGOTIATIONS_PER_PAIR } from '@sparedex/domain/trades/limits';
import { isOpen, toDocument } from '@sparedex/domain/trades/negotiation';
import type { Negotiation } from '@sparedex/domain/trades/types';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { toQuery } from '../shared/database';
import { settleEntries } from './entries';

export async function readNegotiation(
  db: Firestore,
  transaction: Transaction,
  id: string,
): Promise<Negotiation | undefined> {
  return (await transaction.get(db.doc(paths.negotiation(id)))).data() as Negotiation | undefined;
}

async function settlePartners(
  db: Firestore,
  transaction: Transaction,
  negotiation: Negotiation,
): Promise<void> {
  const partners = await transaction.get(db.doc(paths.partners(...negotiation.partyIds)));
  const others = ((partners.get('negotiationIds') ?? []) as string[]).filter((id) => id !== negotiation.id);
  if (isOpen(negotiation) && others.length >= MAX_OPEN_NEGOTIATIONS_PER_PAIR) {
    throw new HttpsError(
      'resource-exhausted',
      `You have ${others.length} open negotiations with this trainer. Finish or cancel one first.`,
    );
  }
  const negotiationIds = isOpen(negotiation) ? [...others, negotiation.id] : others;
  if (negotiationIds.length > 0) transaction.set(partners.ref, { negotiationIds });
  else transaction.delete(partners.ref);
}

/** Writes a negotiation and all that follows from it. The transaction can read nothing afterwards. */
export async function saveNegotiation(
  db: Firestore,
  transaction: Transaction,
  before: Negotiation,
  after: Negotiation,
): Promise<void> {
  if (isOpen(before) !== isOpen(after)) await settlePartners(db, transaction, after);
  settleEntries(db, transaction, before, after);
  transaction.set(db.doc(paths.negotiation(after.id)), toDocument(after));
}

/** Revises each negotiation that the query finds, as it stands in a transaction of its own. Undefined leaves it be. */
export async function reviseEach(
  db: Firestore,
  spec: QuerySpec,
  revise: (negotiation: Negotiation, transaction: Transaction) => Promise<Negotiation | undefined>,
): Promise<void> {
  for (const { id } of (await toQuery(db, spec).select().get()).docs) {
    await db.runTransaction(async (transaction) => {
      const before = await readNegotiation(db, transaction, id);
      const after = before && (await revise(before, transaction));
      if (before && after) await saveNegotiation(db, transaction, before, after);
    });
  }
}
