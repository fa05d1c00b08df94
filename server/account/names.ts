import { paths } from '@sparedex/domain/documents';
import { everyConversationQuery } from '@sparedex/domain/queries/messages';
import { everyNegotiationQuery } from '@sparedex/domain/queries/trades';
import { WORDING } from '@sparedex/domain/wording';
import { FieldPath, type Firestore } from 'firebase-admin/firestore';

import { readBlockedIds } from '../shared/blocks';
import { writeInBatches } from '../shared/sweep';

/** Sets `names[uid]` on the conversations and negotiations of `uid`, except those shared with `excludedIds`. */
async function copyName(db: Firestore, uid: string, name: string, excludedIds: string[]): Promise<void> {
  for (const spec of [everyConversationQuery(uid), everyNegotiationQuery(uid)]) {
    await writeInBatches(db, spec, ['names'], (batch, document) => {
      const names: Record<string, string> = document.get('names');
      const isExcluded = excludedIds.some((id) => id in names);
      if (!isExcluded && names[uid] !== name) batch.update(document.ref, new FieldPath('names', uid), name);
    });
  }
}

/**
 * Copies a trainer's name, or "Deleted trainer", onto their conversations and negotiations. Trainers they have blocked
 * keep the previous name, because the new one is the key to the profile link.
 *
 * Loops until the live profile matches the copied name, so a late or concurrent run leaves no stale name.
 */
export async function spreadName(db: Firestore, uid: string): Promise<void> {
  let copiedName: string | undefined;
  for (;;) {
    const profile = await db.doc(paths.profile(uid)).get();
    const name: string = profile.get('trainerName') ?? WORDING.deletedTrainer;
    if (name === copiedName) return;
    await copyName(db, uid, name, profile.exists ? await readBlockedIds(db, uid) : []);
    copiedName = name;
  }
}
