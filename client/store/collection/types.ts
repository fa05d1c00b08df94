import type { ListService, Write } from '@/lib/services/lists';
import type { Unsubscribe } from '@/lib/services/watch';
import type { AccountScope } from '@/store/accountScope';

export type CollectionScope = Omit<AccountScope, 'services'> & { services: { lists: ListService } };

/** What syncing needs of the device it runs on. */
export interface Device {
  /** The wall clock, which may be wrong and may be reset at any time. */
  now(): number;
  /** Milliseconds on a clock that nobody can set. */
  uptime(): number;
  newId(): string;
  isOnline(): boolean;
  onConnectionChange(listener: (online: boolean) => void): Unsubscribe;
}

/** What an entry and a wish have in common. */
export interface ListItem {
  id: string;
  createdAt: number;
  speciesId: number;
  lockedInNegotiationId?: string | null;
}

export type FieldsOf<Item> = Omit<Item, 'id' | 'createdAt' | 'lockedInNegotiationId'>;

/** The server would not take the edit, or its item was removed too long ago to tell which came first. */
export const HOLD_REASONS = ['refused', 'vanished'] as const;
export type HoldReason = (typeof HOLD_REASONS)[number];

/** The whole of an item as the trainer last left it. A later edit of the item replaces this one. */
export interface Edit<Item> extends Write<Item> {
  /** The device's clock at the edit. Null once `editedAt` is final, which it is before it is first sent. */
  madeAt: number | null;
  /** A time on the server's clock that is known to precede the edit. */
  notBefore: number;
  /** Why the edit waits for the trainer to retry or discard it. */
  hold: HoldReason | null;
}

export const LOSS_REASONS = ['edited', 'deleted', 'locked', 'traded'] as const;
export type LossReason = (typeof LOSS_REASONS)[number];

/** An edit that was dropped because of what had happened to its item elsewhere. */
export interface Loss {
  speciesId: number;
  reason: LossReason;
}

/** The device's store takes no writes, gives no reads, or holds queued edits that make no sense. */
export type StoreProblem = 'full' | 'unreadable' | 'damaged';

export interface ListState<Item> {
  /** The device's copy with queued edits on top, newest first. */
  items: readonly Item[];
  status: 'loading' | 'ready' | 'failed';
  /** False while rows of a first download are still to come. */
  complete: boolean;
  /** How many edits are on their way to the server. */
  sending: number;
  held: readonly Edit<Item>[];
  losses: readonly Loss[];
  /** Whether the last attempt to reach the server failed. */
  stalled: boolean;
  storeProblem: StoreProblem | null;
}
