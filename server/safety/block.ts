import { paths } from '@sparedex/domain/documents';
import type { Conversation } from '@sparedex/domain/messages/types';
import type { Profile } from '@sparedex/domain/profile/types';
import type { Firestore } from 'firebase-admin/firestore';

import { cancelOpenNegotiations } from '../trades/cancel';

/**
 * Notes whom a block is for, since the blocker may lose sight of that profile. It takes only a name that the blocker
 * can see, so blocking is no way to learn one. Resolves to whether the block still stands.
 */
function nameBlock(db: Firestore, blockerId: string, blockedId: string): Promise<boolean> {
  return db.runTransaction(async (transaction) => {
    const [block, counterBlock, profile, conversation] = await transaction.getAll(
      db.doc(paths.block(blockerId, blockedId)),
      db.doc(paths.block(blockedId, blockerId)),
      db.doc(paths.profile(blockedId)),
      db.doc(paths.conversation(blockerId, blockedId)),
    );
    if (!block?.exists) return false;
    const blocked = profile?.data() as Profile | undefined;
    const blockedName =
      blocked?.isPublic && !counterBlock?.exists
        ? blocked.trainerName
        : (conversation?.data() as Conversation | undefined)?.names[blockedId];
    if (blockedName && !block.get('blockedName')) transaction.update(block.ref, { blockedName });
    return true;
  });
}

/** What follows from a block. A run that comes after it was lifted does nothing. */
export async function enforceBlock(db: Firestore, blockerId: string, blockedId: string): Promise<void> {
  if (await nameBlock(db, blockerId, blockedId)) await cancelOpenNegotiations(db, blockerId, blockedId);
}
