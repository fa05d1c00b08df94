import { paths } from '@sparedex/domain/documents';
import { belongingsQueries } from '@sparedex/domain/queries/account';
import { millisecondsInMinute } from 'date-fns/constants';
import type { Auth } from 'firebase-admin/auth';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { Call } from '../shared/callable';
import { deleteAll } from '../shared/sweep';
import { cancelOpenNegotiations } from '../trades/cancel';
import { spreadName } from './names';

const RECENT_SIGN_IN_MS = 5 * millisecondsInMinute;

/** The one commit after which the account is gone for everyone. Its marker sets off `finishDeletion`. */
export async function beginDeletion({ db, uid, signedInAt }: Call): Promise<void> {
  const signedInRecently = Date.now() - signedInAt <= RECENT_SIGN_IN_MS;
  if (!signedInRecently)
    throw new HttpsError('failed-precondition', "It's been a while. Confirm that it's you again.");
  await db
    .batch()
    .set(db.doc(paths.deletion(uid)), { requestedAt: FieldValue.serverTimestamp() }, { merge: true })
    .delete(db.doc(paths.profile(uid)))
    .commit();
}

/** Every step can be repeated, so a run that was cut short is simply run again. */
export async function finishDeletion(db: Firestore, auth: Auth, uid: string): Promise<void> {
  await auth.deleteUser(uid).catch((error: { code?: unknown }) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
  // Unlocking writes to the entries, so it comes before they go.
  await cancelOpenNegotiations(db, uid);
  await spreadName(db, uid);
  for (const spec of belongingsQueries(uid)) await deleteAll(db, spec);
  await db
    .batch()
    .delete(db.doc(paths.clock(uid)))
    .delete(db.doc(paths.sendLog(uid)))
    .update(db.doc(paths.deletion(uid)), { finishedAt: FieldValue.serverTimestamp() })
    .commit();
}
