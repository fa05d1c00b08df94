import { blocksQuery } from '@sparedex/domain/queries/search';
import type { Firestore } from 'firebase-admin/firestore';

import { toQuery } from './database';

/** A trigger's wildcard matches a whole path segment, so `paths.block` cannot build this. */
export const BLOCK_PATH_PATTERN = 'blocks/{id}';

/** Returns the uids that `uid` has blocked. */
export async function readBlockedIds(db: Firestore, uid: string): Promise<string[]> {
  const { docs } = await toQuery(db, blocksQuery('blockerId', uid)).get();
  return docs.map((block) => block.get('blockedId'));
}

/** Returns the uids that have blocked `uid`. */
export async function readBlockerIds(db: Firestore, uid: string): Promise<string[]> {
  const { docs } = await toQuery(db, blocksQuery('blockedId', uid)).get();
  return docs.map((block) => block.get('blockerId'));
}
