import type { Entry, EntryFields } from '@sparedex/domain/creatures/types';
import type { Trainer } from '@sparedex/domain/profile/types';
import { createHash } from 'node:crypto';

import { accountStorage } from '@/lib/device/keyValueStore';
import { unreachableError } from '@/lib/serviceError';
import type { RemoteList } from '@/lib/services/lists';
import { openCollection, type Collection } from '@/store/collection';

import { entryOf } from '../../../dev/demo/fields';
import { MemoryLists } from '../../support/memoryLists';
import { MemoryStorage } from '../../support/memoryStorage';

export const MINUTE = 60_000;
export const DAY = 86_400_000;
const TIME_LIMIT = 15_000;
const LATENCY = 20;

export const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);
/** Long enough for every time limit, retry and save. */
export const settle = () => pass(2 * MINUTE);

export const creature = (fields: Partial<EntryFields> = {}): EntryFields =>
  entryOf({ cp: 1500, fastMoveId: 204, chargedMoveIds: [83], ...fields });

export const creatures = (count: number, fields: Partial<EntryFields> = {}) =>
  Array.from({ length: count }, (_, row) => creature({ cp: 10 + (row % 9000), ...fields }));

export const stored = (id: string, fields: Partial<EntryFields> = {}): Entry => ({
  ...creature(fields),
  id,
  createdAt: 1,
  lockedInNegotiationId: null,
});

let idsMade = 0;

/** A fresh server, on fake time and with ids that repeat from run to run. */
export function startServer() {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 1) });
  jest.clearAllTimers();
  idsMade = 0;
  return new MemoryLists();
}

/** A stalled connection looks online. It loses requests, or just their answers, or delivers them minutes late. */
export type Connection = 'online' | 'offline' | 'losesRequests' | 'losesAnswers' | 'deliversLate';

export class Phone {
  lists!: Collection;
  clockError: number;
  readonly storage: MemoryStorage;
  private connection: Connection;
  private run = new AbortController();
  private readonly listeners = new Set<(online: boolean) => void>();
  private readonly heldBack = new Map<object, () => void>();

  constructor(
    private readonly server: MemoryLists,
    { storage = new MemoryStorage(), clockError = 0, connection = 'online' as Connection } = {},
  ) {
    this.storage = storage;
    this.clockError = clockError;
    this.connection = connection;
  }

  get state() {
    return this.lists.entries.state.getState();
  }

  get actions() {
    return this.lists.entries.actions;
  }

  get controls() {
    return this.lists.entries.controls;
  }

  get notes() {
    return this.state.items.map(({ note }) => note);
  }

  /** Kills the app, if it is running, and starts it as far as its first rows. */
  async start(uid = 'ash') {
    this.kill();
    const { signal } = (this.run = new AbortController());
    const own = accountStorage(this.storage, uid);
    const lists = {
      entries: this.reach(this.server.entries),
      wishlist: this.reach(this.server.wishlist),
      readClock: () => this.call(() => this.server.readClock()),
      readOwner: () => this.call(() => this.server.readOwner(uid)),
    };
    this.lists = openCollection(
      {
        uid,
        signal,
        services: { lists },
        trainer: () => ({ id: uid, cityId: 1, isPublic: true }) as Trainer,
        storage: {
          ...own,
          write: async (pairs) => (signal.aborted ? undefined : own.write(pairs)),
          remove: async (keys) => (signal.aborted ? undefined : own.remove(keys)),
        },
      },
      {
        now: () => Date.now() + this.clockError,
        uptime: () => Date.now(),
        newId: () => createHash('sha1').update(String(idsMade++)).digest('hex').slice(0, 36),
        isOnline: () => this.connection !== 'offline',
        onConnectionChange: (listener) => {
          this.listeners.add(listener);
          return () => this.listeners.delete(listener);
        },
      },
    );
    await pass(0);
    return this;
  }

  async startAndSync(uid?: string) {
    await this.start(uid);
    await settle();
    return this;
  }

  kill() {
    this.run.abort();
  }

  connect(connection: Connection) {
    const noticed = (connection === 'offline') !== (this.connection === 'offline');
    this.connection = connection;
    if (noticed) this.listeners.forEach((listener) => listener(connection !== 'offline'));
    if (connection === 'online') this.heldBack.forEach((deliver) => deliver());
  }

  async reconnect() {
    this.connect('online');
    await settle();
  }

  private async call<Answer>(send: () => Promise<Answer>) {
    const { connection } = this;
    const wait = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));
    if (connection === 'online')
      return wait(LATENCY)
        .then(send)
        .finally(() => wait(LATENCY));
    if (connection === 'losesAnswers') send().catch(() => {});
    if (connection === 'deliversLate')
      wait(MINUTE)
        .then(send)
        .catch(() => {});
    if (connection !== 'offline') await wait(TIME_LIMIT);
    throw unreachableError();
  }

  private reach<Item>(list: RemoteList<Item>): RemoteList<Item> {
    return {
      read: (id) => this.call(() => list.read(id)),
      readChanges: (...args) => this.call(() => list.readChanges(...args)),
      write: (...args) => this.call(() => list.write(...args)),
      watchChanges: (uid, after, size, watcher) => {
        const timeLimit = setTimeout(() => watcher.error(unreachableError()), TIME_LIMIT);
        const stop = list.watchChanges(uid, after, size, {
          ...watcher,
          next: (page) => {
            const deliver = () => {
              clearTimeout(timeLimit);
              this.heldBack.delete(watcher);
              watcher.next(page);
            };
            if (this.connection === 'online') deliver();
            else this.heldBack.set(watcher, deliver);
          },
        });
        return () => {
          clearTimeout(timeLimit);
          this.heldBack.delete(watcher);
          stop();
        };
      },
    };
  }
}
