import { paths } from '@sparedex/domain/documents';
import { afterReading } from '@sparedex/domain/messages/conversation';
import { readMarkSchema } from '@sparedex/domain/messages/schema';
import type { Conversation } from '@sparedex/domain/messages/types';

import { readInput, type Call } from '../shared/callable';
import { noProfile, unreachable } from '../shared/contact';

/** Asks nothing about the other trainer: a thread can be read after a block, or after they have gone. */
export async function markRead({ db, uid }: Call, data: unknown): Promise<void> {
  const { trainerId, count } = readInput(readMarkSchema, data);
  await db.runTransaction(async (transaction) => {
    const [profile, conversation] = await transaction.getAll(
      db.doc(paths.profile(uid)),
      db.doc(paths.conversation(uid, trainerId)),
    );
    if (!profile?.exists) throw noProfile();
    if (!conversation?.exists) throw unreachable();
    const after = afterReading(conversation.data() as Conversation, uid, count, Date.now());
    if (after) transaction.set(conversation.ref, after);
  });
}
