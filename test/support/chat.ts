import { randomUUID } from 'node:crypto';

import { paths } from '@sparedex/domain/documents';
import { FieldValue } from 'firebase-admin/firestore';

import { send } from '../../server/messages/send';

export const callOf = (db, trainer) => ({ db, uid: trainer.id, signedInAt: Date.now() });

/** Sends a message through the server's own handler, now or at the time given. */
export const say = (db, from, to, body = 'Hello', at?) =>
  send(callOf(db, from), { id: randomUUID(), trainerId: to.id, body }, () => at ?? Date.now());

/** A thread of "Message 1" and onwards, a minute apart. Only the last is unread. */
export async function sayMany(db, from, to, count) {
  const batch = db.batch();
  for (let number = 1; number < count; number++) {
    const message = {
      senderId: from.id,
      body: `Message ${number}`,
      createdAt: Date.now() - (count - number) * 60_000,
    };
    batch.set(db.collection(paths.messages(from.id, to.id)).doc(), message);
  }
  await batch.commit();
  await say(db, from, to, `Message ${count}`);
}

export const block = (db, blocker, blocked) =>
  db
    .doc(paths.block(blocker.id, blocked.id))
    .set({ blockerId: blocker.id, blockedId: blocked.id, createdAt: FieldValue.serverTimestamp() });

export const changeProfile = (db, trainer, change) => db.doc(paths.profile(trainer.id)).update(change);
