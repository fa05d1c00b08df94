import { entryFromDocument, wishFromDocument } from '@sparedex/domain/creatures/documents';
import { paths, type ListName } from '@sparedex/domain/documents';
import { TOMBSTONE_DAYS } from '@sparedex/domain/limits';
import { changesQuery } from '@sparedex/domain/queries/sync';
import { WORDING } from '@sparedex/domain/wording';
import { millisecondsInDay } from 'date-fns/constants';
import {
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  serverTimestamp,
  setDoc,
  Timestamp,
  waitForPendingWrites,
  writeBatch,
  type DocumentData,
  type DocumentSnapshot,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import { isRefusal, ServiceError } from '@/lib/serviceError';
import type { Cursor, ListService, Owner, RemoteList, Version, Write } from '@/lib/services/lists';
import type { Unsubscribe } from '@/lib/services/watch';

import type { FirebaseHandles } from './handles';
import { readQuery, watchQuery } from './query';
import { request } from './request';

/** A day over the least that the rules accept, so that a write may take its time. */
const TOMBSTONE_LIFE_MS = (TOMBSTONE_DAYS + 1) * millisecondsInDay;

export function createListService({ db }: Pick<FirebaseHandles, 'db'>): ListService {
  return {
    entries: remoteList(db, 'entries', entryFromDocument),
    wishlist: remoteList(db, 'wishlist', wishFromDocument),

    async readClock(uid) {
      try {
        // The SDK keeps writes that timed out. Waiting for them stops each retry from piling up another.
        await request(() => waitForPendingWrites(db));
        await request(() => setDoc(doc(db, paths.clock(uid)), { now: serverTimestamp() }));
        const clock = await readDocument(db, paths.clock(uid));
        return (clock.get('now') as Timestamp).toMillis();
      } catch (error) {
        if (!isRefusal(error)) await reconnect(db);
        throw error;
      }
    },

    async readOwner(uid) {
      const profile = await readDocument(db, paths.profile(uid));
      if (!profile.exists()) throw new ServiceError('refused', WORDING.profileUnavailable);
      return { id: uid, cityId: profile.get('cityId'), isPublic: profile.get('isPublic') };
    },
  };
}

function remoteList<Item extends { id: string }>(
  db: Firestore,
  list: ListName,
  fromDocument: (id: string, data: DocumentData) => Item,
): RemoteList<Item> {
  function toVersion(snapshot: QueryDocumentSnapshot): Version<Item> {
    const data = snapshot.data();
    const { seconds, nanoseconds } = data.updatedAt as Timestamp;
    return {
      id: snapshot.id,
      arrivedAt: seconds * 1e6 + Math.floor(nanoseconds / 1e3),
      item: data.deleted ? null : fromDocument(snapshot.id, data),
      editedAt: data.editedAt,
      tradedAway: data.tradedAway === true,
    };
  }

  function toVersions(page: QueryDocumentSnapshot[]): Version<Item>[] {
    return page.filter(({ metadata }) => !metadata.hasPendingWrites).map(toVersion);
  }

  return {
    watchChanges(uid, after, size, watcher) {
      const query = changesQuery(list, uid, size, after ? toPosition(after) : undefined);
      let stop: Unsubscribe | undefined;
      let stopped = false;
      const unsubscribe = (): void => {
        stopped = true;
        stop?.();
      };
      const fail = (error: unknown): void => {
        if (stopped) return;
        unsubscribe();
        watcher.error(error);
      };
      const untilAnswered = (answered: () => void): void => {
        const stopQuery = watchQuery(db, query, {
          next: (page) => {
            answered();
            watcher.next({ versions: toVersions(page), full: page.length === size });
          },
          error: fail,
        });
        stop = () => {
          answered();
          stopQuery();
        };
      };
      request(() => new Promise<void>(untilAnswered)).catch(fail);
      return unsubscribe;
    },

    async readChanges(uid, after, size, until) {
      const query = changesQuery(list, uid, size, toPosition(after), Timestamp.fromMillis(until));
      return toVersions(await readQuery(db, query));
    },

    async read(id) {
      const snapshot = await readDocument(db, paths.item(list, id));
      return snapshot.exists() ? toVersion(snapshot) : null;
    },

    write: (owner, writes, now) =>
      request(() => {
        const batch = writeBatch(db);
        for (const write of writes)
          batch.set(doc(db, paths.item(list, write.item.id)), toDocument(owner, write, now));
        return batch.commit();
      }),
  };
}

/** Every retry starts with the clock. Left alone, the SDK would wait ten minutes on a connection that died. */
async function reconnect(db: Firestore): Promise<void> {
  await disableNetwork(db);
  await enableNetwork(db);
}

function readDocument(db: Firestore, path: string): Promise<DocumentSnapshot> {
  return request(() => getDocFromServer(doc(db, path)));
}

function toPosition({ arrivedAt, id }: Cursor): [Timestamp, string] {
  return [new Timestamp(Math.floor(arrivedAt / 1e6), (arrivedAt % 1e6) * 1e3), id];
}

function toDocument(
  owner: Owner,
  { item, deleted, editedAt }: Write<{ id: string }>,
  now: number,
): DocumentData {
  const edit = { ownerId: owner.id, deleted, editedAt, updatedAt: serverTimestamp() };
  if (deleted) return { ...edit, expiresAt: Timestamp.fromMillis(now + TOMBSTONE_LIFE_MS) };
  const { id: _id, ...fields } = item;
  return { ...fields, ...edit, cityId: owner.cityId, ownerPublic: owner.isPublic };
}
