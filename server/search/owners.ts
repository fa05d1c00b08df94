import { paths } from '@sparedex/domain/documents';
import type { Profile } from '@sparedex/domain/profile/types';

import { readBlockedIds, readBlockerIds } from '../shared/blocks';
import type { Call } from '../shared/callable';
import { noProfile } from '../shared/contact';

/** The names of those of the trainers whom the caller may find. It reads each profile once. */
export type NameFinder = (ownerIds: string[]) => Promise<ReadonlyMap<string, string>>;

/** Rows carry only a hint of their owner's city and visibility, which lags. Blocks and live profiles decide. */
export async function openNameFinder({ db, uid }: Call, cityId: number): Promise<NameFinder> {
  const [caller, blockedIds, blockerIds] = await Promise.all([
    db.doc(paths.profile(uid)).get(),
    readBlockedIds(db, uid),
    readBlockerIds(db, uid),
  ]);
  if (!caller.exists) throw noProfile();

  const names = new Map<string, string>();
  const decided = new Set([...blockedIds, ...blockerIds]);

  return async (ownerIds) => {
    const unread = [...new Set(ownerIds)].filter((id) => !decided.has(id));
    if (unread.length === 0) return names;
    for (const owner of await db.getAll(...unread.map((id) => db.doc(paths.profile(id))))) {
      const profile = owner.data() as Profile | undefined;
      if (profile?.isPublic && profile.cityId === cityId) names.set(owner.id, profile.trainerName);
      decided.add(owner.id);
    }
    return names;
  };
}
