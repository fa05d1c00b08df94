import { cityFromDocument } from '@sparedex/domain/cities/documents';
import type { City } from '@sparedex/domain/cities/types';
import { paths } from '@sparedex/domain/documents';
import { planRename } from '@sparedex/domain/profile/rename';
import { isTrainerName } from '@sparedex/domain/profile/schema';
import type { Profile, Trainer } from '@sparedex/domain/profile/types';
import {
  doc,
  getDocFromServer,
  onSnapshot,
  runTransaction,
  serverTimestamp,
  type DocumentData,
  type Transaction,
} from 'firebase/firestore';

import { isRefusal, ServiceError, unreachableError } from '@/lib/serviceError';
import type { ProfileService } from '@/lib/services/profiles';

import type { FirebaseHandles } from './handles';
import { request, toServiceError } from './request';

function toProfile(data: DocumentData): Profile {
  const { trainerName, cityId, trainerLevel, isPublic, formerNames } = data as Profile;
  return { trainerName, cityId, trainerLevel, isPublic, formerNames };
}

/** A hidden trainer's name cannot be looked up, so a refused claim is the only sign that it is taken. */
function explainClaim(error: unknown): never {
  throw isRefusal(error)
    ? new ServiceError('refused', 'That name is taken. Try another.', { cause: error })
    : error;
}

export function createProfileService({ db }: FirebaseHandles): ProfileService {
  /** The SDK would queue a plain write, and could make a profile public long after saying that it failed. */
  function writeNow(write: (transaction: Transaction) => Promise<void>): Promise<void> {
    let givenUp = false;
    const attempt = (transaction: Transaction): Promise<void> =>
      givenUp ? Promise.reject(unreachableError()) : write(transaction);
    return request(() => runTransaction(db, attempt)).finally(() => (givenUp = true));
  }

  async function readIfAllowed(path: string): Promise<DocumentData | undefined> {
    try {
      return (await request(() => getDocFromServer(doc(db, path)))).data();
    } catch (error) {
      if (isRefusal(error)) return undefined;
      throw error;
    }
  }

  async function city(cityId: number): Promise<City> {
    return cityFromDocument(cityId, await readIfAllowed(paths.city(cityId)));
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
      writeNow(async (transaction) => {
        const profile = { trainerName, cityId, trainerLevel, isPublic, formerNames: [] };
        transaction.set(doc(db, paths.profile(uid)), { ...profile, createdAt: serverTimestamp() });
        transaction.set(doc(db, paths.name(trainerName)), { ownerId: uid });
      }).catch(explainClaim),

    update: (uid, change) =>
      writeNow(async (transaction) => {
        transaction.update(doc(db, paths.profile(uid)), change);
      }),

    rename: (uid, trainerName, keepOldLinks) =>
      writeNow(async (transaction) => {
        const profile = await transaction.get(doc(db, paths.profile(uid)));
        const { formerNames, claim, release } = planRename(
          profile.data() as Profile,
          trainerName,
          keepOldLinks,
        );
        transaction.update(profile.ref, { trainerName, formerNames });
        if (claim) transaction.set(doc(db, paths.name(trainerName)), { ownerId: uid });
        for (const name of release) transaction.delete(doc(db, paths.name(name)));
      }).catch(explainClaim),
  };
}
