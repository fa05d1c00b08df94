import { randomUUID } from 'node:crypto';

import type { EntryFields, WishFields } from '@sparedex/domain/creatures/types';
import { paths, type ListName } from '@sparedex/domain/documents';
import type { Profile } from '@sparedex/domain/profile/types';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import type { Admin } from '../stack/admin';
import { entryOf, wishOf } from './fields';

export { entryOf, wishOf };

export const PASSWORD = 'sparedex-demo';

export const CITY_IDS = { Portland: 5746545, London: 2643743, Tokyo: 1850147 } as const;

export interface MadeTrainer extends Profile {
  id: string;
  email: string;
}

export function emailOf(trainerName: string): string {
  return `${trainerName.toLowerCase()}@example.com`;
}

/** A profile and its name, without a login. By default it is public, in Portland, under a name of its own. */
export async function makeProfile(db: Firestore, fields: Partial<Profile> = {}): Promise<MadeTrainer> {
  const id = randomUUID();
  const profile: Profile = {
    trainerName: `T${id.slice(-11)}`,
    cityId: CITY_IDS.Portland,
    trainerLevel: null,
    isPublic: true,
    formerNames: [],
    ...fields,
  };
  const batch = db
    .batch()
    .set(db.doc(paths.profile(id)), { ...profile, createdAt: FieldValue.serverTimestamp() });
  for (const name of [profile.trainerName, ...profile.formerNames])
    batch.set(db.doc(paths.name(name)), { ownerId: id });
  await batch.commit();
  return { ...profile, id, email: emailOf(profile.trainerName) };
}

/** A profile with a login. */
export async function makeTrainer({ auth, db }: Admin, fields: Partial<Profile> = {}): Promise<MadeTrainer> {
  const trainer = await makeProfile(db, fields);
  await auth.createUser({ uid: trainer.id, email: trainer.email, password: PASSWORD });
  return trainer;
}

/** Returns the new documents' ids. The first item is the newest. */
async function addItems(
  db: Firestore,
  owner: MadeTrainer,
  list: ListName,
  items: object[],
): Promise<string[]> {
  const now = Date.now();
  const documents = items.map((item, index) => ({
    id: randomUUID(),
    data: {
      ownerId: owner.id,
      cityId: owner.cityId,
      ownerPublic: owner.isPublic,
      deleted: false,
      createdAt: now - index,
      editedAt: now - index,
      updatedAt: FieldValue.serverTimestamp(),
      ...item,
    },
  }));
  for (let start = 0; start < documents.length; start += 500) {
    const batch = db.batch();
    for (const { id, data } of documents.slice(start, start + 500))
      batch.set(db.doc(paths.item(list, id)), data);
    await batch.commit();
  }
  return documents.map(({ id }) => id);
}

export function addEntries(
  db: Firestore,
  owner: MadeTrainer,
  entries: Partial<EntryFields>[],
): Promise<string[]> {
  return addItems(
    db,
    owner,
    'entries',
    entries.map((fields) => ({ lockedInNegotiationId: null, ...entryOf(fields) })),
  );
}

export function addWishes(
  db: Firestore,
  owner: MadeTrainer,
  wishes: Partial<WishFields>[],
): Promise<string[]> {
  return addItems(db, owner, 'wishlist', wishes.map(wishOf));
}
