import type { Entry, Wish } from '@sparedex/domain/creatures/types';
import type { Trainer } from '@sparedex/domain/profile/types';

import type { Unsubscribe, Watcher } from './watch';

/** What every write repeats of its owner's profile. The server refuses a stale copy. */
export type Owner = Pick<Trainer, 'id' | 'cityId' | 'isPublic'>;

/** A place in the order in which a trainer's documents reached the server. */
export interface Cursor {
  id: string;
  /** Microseconds since 1970: rounding a server timestamp would skip or repeat documents. */
  arrivedAt: number;
}

/** What the server holds under one id. */
export interface Version<Item> extends Cursor {
  /** Null once it is deleted. */
  item: Item | null;
  editedAt: number;
  tradedAway: boolean;
}

export interface ChangePage<Item> {
  /** In order of arrival, without those that this device is still writing. */
  versions: Version<Item>[];
  /** A full page has no room for later changes. */
  full: boolean;
}

export interface Write<Item> {
  item: Item;
  deleted: boolean;
  /** When the trainer made the edit, on the server's clock. */
  editedAt: number;
}

export interface RemoteList<Item> {
  /** Reports the page after a cursor, and again whenever it changes. Fails if the first answer is late. */
  watchChanges(
    uid: string,
    after: Cursor | null,
    size: number,
    watcher: Watcher<ChangePage<Item>>,
  ): Unsubscribe;
  /** Up to `size` versions that arrived after a cursor and no later than `until`, in order of arrival. */
  readChanges(uid: string, after: Cursor, size: number, until: number): Promise<Version<Item>[]>;
  read(id: string): Promise<Version<Item> | null>;
  /** All or nothing. `now` is the server's time, from which tombstones expire. */
  write(owner: Owner, writes: readonly Write<Item>[], now: number): Promise<void>;
}

/** The signed-in trainer's own storage and wishlist on the server. */
export interface ListService {
  entries: RemoteList<Entry>;
  wishlist: RemoteList<Wish>;
  /** The server's time at some moment during the call. */
  readClock(uid: string): Promise<number>;
  readOwner(uid: string): Promise<Owner>;
}
