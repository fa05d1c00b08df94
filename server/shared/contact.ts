import { paths } from '@sparedex/domain/documents';
import type { Profile } from '@sparedex/domain/profile/types';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { Call } from './callable';

/** One answer for blocked, private, deleted and unknown trainers, so that it reveals none of them. */
export function unreachable(): HttpsError {
  return new HttpsError('permission-denied', "You can't contact this trainer.");
}

/** The caller has no profile yet, or is being deleted: deletion removes it in the same write as its marker. */
export function noProfile(): HttpsError {
  return new HttpsError('failed-precondition', 'Set up your profile first.');
}

/** Both profiles, if the caller may deal with the other trainer. Functions bypass the rules, so each asks this. */
export async function readContact(
  { db, uid }: Pick<Call, 'db' | 'uid'>,
  otherId: string,
  reader: Pick<Firestore | Transaction, 'getAll'> = db,
): Promise<{ caller: Profile; other: Profile }> {
  if (otherId === uid) throw new HttpsError('invalid-argument', "You can't trade or chat with yourself.");
  const [caller, other, ...blocks] = await reader.getAll(
    db.doc(paths.profile(uid)),
    db.doc(paths.profile(otherId)),
    db.doc(paths.block(uid, otherId)),
    db.doc(paths.block(otherId, uid)),
  );
  if (!caller?.exists) throw noProfile();
  if (!other?.exists || blocks.some((block) => block.exists)) throw unreachable();
  return { caller: caller.data() as Profile, other: other.data() as Profile };
}
