import type { Entry, Wish } from '@sparedex/domain/creatures/types';
import { EDIT_CLOCK_SLACK_MS, TOMBSTONE_DAYS, WRITES_PER_BATCH } from '@sparedex/domain/limits';

import { ServiceError } from '@/lib/serviceError';
import type {
  ChangePage,
  Cursor,
  ListService,
  Owner,
  RemoteList,
  Version,
  Write,
} from '@/lib/services/lists';
import type { Watcher } from '@/lib/services/watch';
import type { ListItem } from '@/store/collection/types';

const DAY = 86_400_000;

type Document<Item> = Version<Item> & { ownerId: string };

const byArrival = (one: Cursor, other: Cursor) =>
  one.arrivedAt - other.arrivedAt || Number(one.id > other.id) - Number(one.id < other.id);

/** One collection, under the rules on ownership, time, city and locks. */
class MemoryList<Item extends ListItem> implements RemoteList<Item> {
  readonly documents = new Map<string, Document<Item>>();
  /** Every write that was accepted. */
  readonly accepted: Write<Item>[] = [];
  documentsRead = 0;
  /** Stands for the rules on an item's own fields. */
  isValid = (_item: Item) => true;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly owners: Map<string, Owner>) {}

  itemsOf(ownerId: string) {
    return [...this.documents.values()].flatMap((held) => (held.ownerId === ownerId && held.item) || []);
  }

  /** Writes as the server does, past the rules. */
  put(ownerId: string, items: Item[], editedAt = Date.now()) {
    this.commit(items.map((item) => ({ id: item.id, ownerId, item, editedAt, tradedAway: false })));
  }

  setLock(id: string, lockedInNegotiationId: string | null) {
    const held = this.documents.get(id)!;
    this.commit([{ ...held, item: { ...held.item!, lockedInNegotiationId } }]);
  }

  tradeAway(id: string) {
    this.commit([{ ...this.documents.get(id)!, item: null, editedAt: Date.now(), tradedAway: true }]);
  }

  expireTombstones() {
    for (const { id, item, arrivedAt } of this.documents.values())
      if (!item && Date.now() - arrivedAt / 1000 > TOMBSTONE_DAYS * DAY) this.documents.delete(id);
  }

  watchChanges(uid: string, after: Cursor | null, size: number, watcher: Watcher<ChangePage<Item>>) {
    let seen: Set<Document<Item>> | undefined;
    const report = () => {
      if (!this.listeners.has(report)) return;
      const versions = this.changes(uid, after, size);
      const fresh = versions.filter((version) => !seen?.has(version)).length;
      if (seen && fresh === 0) return;
      seen = new Set(versions);
      this.documentsRead += fresh;
      watcher.next({ versions: JSON.parse(JSON.stringify(versions)), full: versions.length === size });
    };
    this.listeners.add(report);
    void Promise.resolve().then(report);
    return () => void this.listeners.delete(report);
  }

  async readChanges(uid: string, after: Cursor, size: number, until: number) {
    const versions = this.changes(uid, after, size).filter(({ arrivedAt }) => arrivedAt <= until * 1000);
    this.documentsRead += versions.length;
    return JSON.parse(JSON.stringify(versions));
  }

  async read(id: string) {
    this.documentsRead++;
    return this.documents.get(id) ?? null;
  }

  async write(owner: Owner, writes: readonly Write<Item>[], now: number) {
    if (writes.length > WRITES_PER_BATCH || !writes.every((write) => this.allows(owner, write, now)))
      throw new ServiceError('refused', "That isn't allowed.");
    this.accepted.push(...writes);
    this.commit(
      writes.map(({ item, deleted, editedAt }) => ({
        id: item.id,
        ownerId: owner.id,
        item: deleted ? null : item,
        editedAt,
        tradedAway: false,
      })),
    );
  }

  private changes(uid: string, after: Cursor | null, size: number) {
    return [...this.documents.values()]
      .filter((held) => held.ownerId === uid && (!after || byArrival(held, after) > 0))
      .sort(byArrival)
      .slice(0, size);
  }

  private allows(owner: Owner, { item, deleted, editedAt }: Write<Item>, now: number) {
    const isPast = (time: number) =>
      Number.isInteger(time) && time >= 0 && time <= Date.now() + EDIT_CLOCK_SLACK_MS;
    const held = this.documents.get(item.id);
    if (held && (held.ownerId !== owner.id || held.editedAt > editedAt)) return false;
    if (held?.tradedAway || held?.item?.lockedInNegotiationId || !isPast(editedAt)) return false;
    if (deleted) return Math.abs(now - Date.now()) <= DAY;
    const { cityId, isPublic } = this.owners.get(owner.id) ?? owner;
    const isCurrent = cityId === owner.cityId && isPublic === owner.isPublic;
    return isCurrent && isPast(item.createdAt) && !item.lockedInNegotiationId && this.isValid(item);
  }

  private lastArrival = 0;

  private commit(documents: Omit<Document<Item>, 'arrivedAt'>[]) {
    const arrivedAt = (this.lastArrival = Math.max(Date.now() * 1000, this.lastArrival + 1));
    for (const held of documents) this.documents.set(held.id, { ...held, arrivedAt });
    for (const report of this.listeners) void Promise.resolve().then(report);
  }
}

/** A server for storage and wishlists. A trainer who isn't in `owners` may write with any city. */
export class MemoryLists implements ListService {
  readonly owners = new Map<string, Owner>();
  readonly entries = new MemoryList<Entry>(this.owners);
  readonly wishlist = new MemoryList<Wish>(this.owners);

  async readClock() {
    return Date.now();
  }

  async readOwner(uid: string) {
    return this.owners.get(uid) ?? { id: uid, cityId: 1, isPublic: true };
  }
}
