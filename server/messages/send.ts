import { setTimeout as pause } from 'node:timers/promises';

import { paths } from '@sparedex/domain/documents';
import { MESSAGES_PER_MINUTE } from '@sparedex/domain/limits';
import { afterMessage } from '@sparedex/domain/messages/conversation';
import { outgoingSchema, type Outgoing } from '@sparedex/domain/messages/schema';
import type { Conversation } from '@sparedex/domain/messages/types';
import { WORDING } from '@sparedex/domain/wording';
import { millisecondsInMinute } from 'date-fns/constants';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { readInput, type Call } from '../shared/callable';
import { readContact, unreachable } from '../shared/contact';
import { isWriteConflict } from '../shared/database';

const BACKOFF_STEP_MS = 100;
/** Enough to lose to every message that the limit lets through. */
const MAX_ATTEMPTS = MESSAGES_PER_MINUTE + 1;

/** Fails the commit if the document has changed, or appeared, since it was read. */
function replace(transaction: Transaction, { ref, updateTime }: DocumentSnapshot, data: object): void {
  if (updateTime) transaction.update(ref, { ...data }, { lastUpdateTime: updateTime });
  else transaction.create(ref, data);
}

/**
 * One round of reads and one commit. Profiles and blocks are read in the transaction, so no message lands after a
 * block or a deletion. What it writes is read outside, since a burst of sends would queue for its locks and time out.
 */
async function deliver(
  call: Call,
  { id, trainerId, body }: Outgoing,
  now: number,
  transaction: Transaction,
): Promise<void> {
  const { db, uid } = call;
  const [{ caller, other }, [conversation, stored, log, partners]] = await Promise.all([
    readContact(call, trainerId, transaction),
    db.getAll(
      db.doc(paths.conversation(uid, trainerId)),
      db.doc(`${paths.messages(uid, trainerId)}/${id}`),
      db.doc(paths.sendLog(uid)),
      db.doc(paths.partners(uid, trainerId)),
    ) as Promise<[DocumentSnapshot, DocumentSnapshot, DocumentSnapshot, DocumentSnapshot]>,
  ]);
  if (!other.isPublic && !conversation.exists && !partners.exists) throw unreachable();
  if (stored.exists) {
    if (stored.get('senderId') === uid && stored.get('body') === body) return;
    throw new HttpsError('invalid-argument', 'Another message has that id.');
  }

  const recent = ((log.get('sentAt') ?? []) as number[]).filter((time) => now - time < millisecondsInMinute);
  if (recent.length >= MESSAGES_PER_MINUTE) throw new HttpsError('resource-exhausted', WORDING.slowDown);

  const before = conversation.data() as Conversation | undefined;
  const message = { senderId: uid, body, createdAt: Math.max(now, (before?.lastMessageAt ?? 0) + 1) };
  const names = { [uid]: caller.trainerName, [trainerId]: other.trainerName };
  replace(transaction, log, { sentAt: [...recent, now] });
  replace(transaction, conversation, afterMessage(before, names, message));
  transaction.create(stored.ref, message);
}

export async function send(call: Call, data: unknown, clock: () => number = Date.now): Promise<void> {
  const outgoing = readInput(outgoingSchema, data);
  for (let attempt = 1; ; attempt++) {
    try {
      return await call.db.runTransaction((transaction) => deliver(call, outgoing, clock(), transaction));
    } catch (error) {
      if (attempt === MAX_ATTEMPTS || !isWriteConflict(error)) throw error;
      await pause(Math.random() * BACKOFF_STEP_MS * attempt);
    }
  }
}
