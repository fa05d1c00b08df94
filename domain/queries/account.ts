import { blocksQuery } from './search';
import type { QuerySpec } from './spec';

/** What goes with an account: its names, both lists with their tombstones, and blocks in either direction. */
export function belongingsQueries(uid: string): QuerySpec[] {
  return [
    ...['names', 'wishlist', 'entries'].map((collection): QuerySpec => ({
      collection,
      where: [['ownerId', '==', uid]],
    })),
    blocksQuery('blockerId', uid),
    blocksQuery('blockedId', uid),
  ];
}
