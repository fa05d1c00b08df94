import type { Entry, EntryFields, Wish, WishFields } from '@sparedex/domain/creatures/types';
import type { ListName } from '@sparedex/domain/documents';
import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { isOnline, onConnectionChange } from '@/lib/connection';
import type { AccountScope } from '@/store/accountScope';
import { openCollection, type Collection, type SyncControls, type SyncedList } from '@/store/collection';
import type { ListActions } from '@/store/collection/listEditor';
import type { ListState } from '@/store/collection/types';

import { useAccountStore } from './account';

export interface ListView<Item> extends Pick<ListState<Item>, 'items' | 'status' | 'complete'> {
  retry(): void;
}

interface SyncStatus {
  /** Every edit that the server doesn't have yet. */
  waiting: number;
  /** Those of them that are on their way. The rest need the trainer's attention. */
  sending: number;
  /** Whether the device is offline or the server isn't answering. */
  stalled: boolean;
}

function openOnThisDevice(scope: AccountScope): Collection {
  return openCollection(scope, {
    now: () => Date.now(),
    uptime: () => performance.now(),
    newId: randomUUID,
    isOnline,
    onConnectionChange,
  });
}

function useCollection(): Collection {
  return useAccountStore(openOnThisDevice);
}

function useListView<Item>({ state, controls: { retry } }: SyncedList<Item>): ListView<Item> {
  return useStore(
    state,
    useShallow(({ items, status, complete }) => ({ items, status, complete, retry })),
  );
}

function useItem<Item>(list: SyncedList<Item>, id: string | undefined): Item | undefined {
  return useStore(list.state, () => (id === undefined ? undefined : list.get(id)));
}

function useListStatus<Item>({ state }: SyncedList<Item>): SyncStatus {
  return useStore(
    state,
    useShallow(({ sending, held, stalled }) => ({ waiting: sending + held.length, sending, stalled })),
  );
}

export function useEntries(): ListView<Entry> {
  return useListView(useCollection().entries);
}

export function useWishes(): ListView<Wish> {
  return useListView(useCollection().wishlist);
}

export function useEntry(id: string | undefined): Entry | undefined {
  return useItem(useCollection().entries, id);
}

export function useWish(id: string | undefined): Wish | undefined {
  return useItem(useCollection().wishlist, id);
}

export function useEntryActions(): ListActions<EntryFields> {
  return useCollection().entries.actions;
}

export function useWishActions(): ListActions<WishFields> {
  return useCollection().wishlist.actions;
}

/** Storage and wishlist together. */
export function useSyncStatus(): SyncStatus {
  const collection = useCollection();
  const entries = useListStatus(collection.entries);
  const wishes = useListStatus(collection.wishlist);
  return {
    waiting: entries.waiting + wishes.waiting,
    sending: entries.sending + wishes.sending,
    stalled: entries.stalled || wishes.stalled,
  };
}

/** All that is known of one list's syncing, and what the trainer can do about it. */
export function useListSync(name: ListName): [ListState<Entry | Wish>, SyncControls] {
  const { state, controls } = useCollection()[name];
  return [useStore<SyncedList<Entry | Wish>['state']>(state), controls];
}
