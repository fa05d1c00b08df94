import { paths } from '@sparedex/domain/documents';
import type { Profile } from '@sparedex/domain/profile/types';
import { outdatedItemQueries } from '@sparedex/domain/queries/profile';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { toQuery, tryCommit } from '../shared/database';

async function nextOutdated(db: Firestore, uid: string, profile: Profile): Promise<QueryDocumentSnapshot[]> {
  for (const list of ['wishlist', 'entries'] as const) {
    for (const spec of outdatedItemQueries(list, uid, profile)) {
      const { docs } = await toQuery(db, spec).select().get();
      if (docs.length > 0) return docs;
    }
  }
  return [];
}

/**
 * Brings the city and visibility on a trainer's entries and wishes into line with their profile.
 *
 * Each round reads the live profile and asks only for what still disagrees with it, and the last round is one that
 * finds nothing. So a run resumes where another stopped, and one that is overtaken by a newer change undoes its own
 * work. It holds no locks, so the trainer's edits never wait for it.
 */
export async function relistTrainer(db: Firestore, uid: string): Promise<void> {
  for (;;) {
    const profile = (await db.doc(paths.profile(uid)).get()).data() as Profile | undefined;
    if (!profile) return;
    const outdated = await nextOutdated(db, uid, profile);
    if (outdated.length === 0) return;

    const batch = db.batch();
    for (const { ref, updateTime } of outdated) {
      batch.update(
        ref,
        { cityId: profile.cityId, ownerPublic: profile.isPublic },
        { lastUpdateTime: updateTime },
      );
    }
    await tryCommit(batch);
  }
}
