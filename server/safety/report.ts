import { paths } from '@sparedex/domain/documents';
import { reportSchema } from '@sparedex/domain/safety/report';
import { WORDING } from '@sparedex/domain/wording';
import { FieldValue } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { readInput, type Call } from '../shared/callable';
import { noProfile } from '../shared/contact';

/**
 * Neither blocking nor going private shields a trainer from a report. All that one trainer says of another shares a
 * document, so a retry adds nothing and nobody can flood the collection with one grudge.
 */
export async function fileReport({ db, uid }: Call, data: unknown): Promise<void> {
  const { trainerId, reason, details } = readInput(reportSchema, data);
  if (trainerId === uid) throw new HttpsError('invalid-argument', "You can't report yourself.");
  const [reporter, reported] = await db.getAll(db.doc(paths.profile(uid)), db.doc(paths.profile(trainerId)));
  if (!reporter?.exists) throw noProfile();
  if (!reported?.exists) throw new HttpsError('failed-precondition', WORDING.profileUnavailable);

  await db.doc(paths.report(`${uid}_${trainerId}`)).set(
    {
      reporterId: uid,
      reportedId: trainerId,
      complaints: FieldValue.arrayUnion({ reason, details, trainerName: reported.get('trainerName') }),
      updatedAt: FieldValue.serverTimestamp(),
    },
    { merge: true },
  );
}
