import type { Entry, Wish } from '@sparedex/domain/creatures/types';
import type { StoreApi } from 'zustand/vanilla';

import type { RemoteList } from '@/lib/services/lists';

import { ENTRIES, WISHLIST, type ListKind } from './kinds';
import { ListEditor, type ListActions } from './listEditor';
import { LocalList } from './localList';
import { Reconciler } from './reconciler';
import { ServerClock } from './serverClock';
import { SyncLoop } from './syncLoop';
import type { CollectionScope, Device, FieldsOf, ListItem, ListState } from './types';

/** What a trainer can do about a sync that needs them. */
export interface SyncControls {
  /** Tries the server and the device's store again, now. */
  retry(): void;
  resend(heldIds: readonly string[]): Promise<void>;
  discard(heldIds: readonly string[]): Promise<void>;
  dismissLosses(): void;
  dismissDamage(): void;
}

export interface SyncedList<Item> {
  state: Pick<StoreApi<ListState<Item>>, 'getState' | 'getInitialState' | 'subscribe'>;
  get(id: string): Item | undefined;
  actions: ListActions<FieldsOf<Item>>;
  controls: SyncControls;
}

/** A trainer's own lists, kept on the device and in step with the server until they sign out. */
export interface Collection {
  entries: SyncedList<Entry>;
  wishlist: SyncedList<Wish>;
}

export function openCollection(scope: CollectionScope, device: Device): Collection {
  const { lists } = scope.services;
  const clock = new ServerClock(device, scope.storage, () => lists.readClock(scope.uid));
  const clockLoaded = clock.load();

  function openList<Item extends ListItem>(kind: ListKind<Item>, remote: RemoteList<Item>): SyncedList<Item> {
    const list = new LocalList(kind, scope.storage, device.newId);
    const editor = new ListEditor(list, clock, device.newId);
    const loop = new SyncLoop({ scope, clock, remote, local: new Reconciler(list, clock) }, list, device);
    let opening: Promise<void> | null = Promise.all([clockLoaded, list.load()]).then(() => {
      opening = null;
      loop.start();
    });

    async function act(action: () => Promise<void>): Promise<void> {
      if (opening) await opening;
      await action();
      loop.wake();
    }

    return {
      state: list.state,
      get: (id) => list.view.get(id),
      actions: {
        add: (fields) => act(() => editor.add(fields)),
        update: (ids, change) => act(() => editor.update(ids, change)),
        remove: (ids) => act(() => editor.remove(ids)),
      },
      controls: {
        retry: () => void act(() => list.retry()),
        resend: (ids) => act(() => editor.resend(ids)),
        discard: (ids) => act(() => editor.discard(ids)),
        dismissLosses() {
          list.notices.set({ losses: [] });
          void list.save();
        },
        dismissDamage() {
          list.queue.dropDamaged();
          list.notices.set({ damage: false });
          void list.save();
        },
      },
    };
  }

  return { entries: openList(ENTRIES, lists.entries), wishlist: openList(WISHLIST, lists.wishlist) };
}
