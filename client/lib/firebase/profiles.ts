import type { City } from '@sparedex/domain/cities/types';
import { paths } from '@sparedex/domain/documents';
import { planRename } from '@sparedex/domain/profile/rename';
import { isTrainerName } from '@sparedex/domain/profile/schema';
import type { Profile, Trainer } from '@sparedex/domain/profile/types';
import {
  doc,
  getDocFromServer,
  onSnapshot,
  serverTimestamp,
  updateDoc,
  writeBatch,
  type DocumentData,
  type WriteBatch,
} from 'firebase/firestore';

import { isRefusal, ServiceError } from '@/lib/serviceError';
import type { ProfileService } from '@/lib/services/profiles';

import type { FirebaseHandles } from './handles';
import { request, toServiceError } from './request';

function toProfile(data: DocumentData): Profile {
  const { trainerName, cityId, trainerLevel, isPublic, formerNames } = data as Profile;
  return { trainerName, cityId, trainerLevel, isPublic, formerNames };
}

/** A hidden trainer's name cannot be looked up, so a refused claim is the only sign that it is taken. */
async function commitClaim(batch: WriteBatch): Promise<void> {
  try {
    await request(() => batch.commit());
  } catch (error) {
    throw isRefusal(error)
      ? new ServiceError('refused', 'That name is taken. Try another.', { cause: error })
      : error;
  }
}

export function createProfileService({ db }: FirebaseHandles): ProfileService {
  async function readIfAllowed(path: string): Promise<DocumentData | undefined> {
    try {
      return (await request(() => getDocFromServer(doc(db, path)))).data();
    } catch (error) {
      if (isRefusal(error)) return undefined;
      throw error;
    }
  }

  async function city(cityId: number): Promise<City> {
    return { ...((await readIfAllowed(paths.city(cityId))) as City), id: cityId };
  }

  async function byId(uid: string): Promise<Trainer | null> {
    const data = await readIfAllowed(paths.profile(uid));
    if (!data) return null;
    const profile = toProfile(data);
    return { ...profile, id: uid, city: await city(profile.cityId) };
  }

  return {
    city,
    byId,

    async byName(name) {
      const claim = isTrainerName(name) ? await readIfAllowed(paths.name(name)) : undefined;
      return claim ? byId(claim.ownerId as string) : null;
    },

    watchOwn: (uid, watcher) =>
      onSnapshot(
        doc(db, paths.profile(uid)),
        { includeMetadataChanges: true },
        (snapshot) => {
          if (snapshot.metadata.fromCache || snapshot.metadata.hasPendingWrites) return;
          watcher.next(snapshot.exists() ? toProfile(snapshot.data()) : null);
        },
        (error) => watcher.error(toServiceError(error)),
      ),

    create: (uid, { trainerName, city: { id: cityId }, trainerLevel, isPublic }) =>
      commitClaim(
        writeBatch(db)
          .set(doc(db, paths.profile(uid)), {
            trainerName,
            cityId,
            trainerLevel,
            isPublic,
            formerNames: [],
            createdAt: serverTimestamp(),
          })
          .set(doc(db, paths.name(trainerName)), { ownerId: uid }),
      ),

    update: (uid, change) => request(() => updateDoc(doc(db, paths.profile(uid)), change)),

    rename(trainer, trainerName, keepOldLinks) {
      const { formerNames, claim, release } = planRename(trainer, trainerName, keepOldLinks);
      const batch = writeBatch(db).update(doc(db, paths.profile(trainer.id)), { trainerName, formerNames });
      if (claim) batch.set(doc(db, paths.name(trainerName)), { ownerId: trainer.id });
      for (const name of release) batch.delete(doc(db, paths.name(name)));
      return commitClaim(batch);
    },
  };
}
