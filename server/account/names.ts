import { paths } from '@sparedex/domain/documents';
import { everyConversationQuery } from '@sparedex/domain/queries/messages';
import { WORDING } from '@sparedex/domain/wording';
import type { Firestore } from 'firebase-admin/firestore';

import { renameInAll } from '../shared/sweep';
import { renameInNegotiations } from '../trades/names';

/**
 * Copies a trainer's name, or that they are deleted, onto their conversations and negotiations. It ends only once the
 * live profile agrees with what it copied, so a run that is late or overtaken leaves no old name behind.
 */
export async function spreadName(db: Firestore, uid: string): Promise<void> {
  let copied: string | undefined;
  for (;;) {
    const name: string =
      (await db.doc(paths.profile(uid)).get()).get('trainerName') ?? WORDING.deletedTrainer;
    if (name === copied) return;
    await renameInAll(db, everyConversationQuery(uid), uid, name);
    await renameInNegotiations(db, uid, name);
    copied = name;
  }
}
