import { cityFromDocument } from '@sparedex/domain/cities/documents';
import { paths } from '@sparedex/domain/documents';
import { isTrainerName } from '@sparedex/domain/profile/schema';
import type { Profile, Trainer } from '@sparedex/domain/profile/types';
import type { Reader } from '@sparedex/domain/showcase/read';
import type { Firestore } from 'firebase-admin/firestore';

import { toQuery } from '../shared/database';

export type Owner = Omit<Trainer, 'city'>;

/** The site's one privacy check: null for a private, unknown or deleted name alike. */
export async function findPublicOwner(db: Firestore, name: string): Promise<Owner | null> {
  if (!isTrainerName(name)) return null;
  const id = (await db.doc(paths.name(name)).get()).get('ownerId') as string | undefined;
  if (id === undefined) return null;
  const profile = (await db.doc(paths.profile(id)).get()).data() as Profile | undefined;
  return profile?.isPublic ? { ...profile, id } : null;
}

export async function withCity(db: Firestore, owner: Owner): Promise<Trainer> {
  const cities = await db.doc(paths.city(owner.cityId)).get();
  return { ...owner, city: cityFromDocument(owner.cityId, cities.data()) };
}

export function readerOf(db: Firestore): Reader {
  return {
    read: async (spec) => (await toQuery(db, spec).get()).docs,
    count: async (spec) => (await toQuery(db, spec).count().get()).data().count,
  };
}
