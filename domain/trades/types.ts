import type { Creature } from '../creatures/types';

/** In the order that the Trades list groups them. Documents store a status's place here, so only ever append. */
export const STATUSES = [
  'draft',
  'proposed',
  'countered',
  'accepted',
  'completed',
  'declined',
  'cancelled',
] as const;
export type Status = (typeof STATUSES)[number];

/** A draft is not among them: only its author's device knows of it. */
export const OPEN_STATUSES: readonly Status[] = ['proposed', 'countered', 'accepted'];

export const ACTIONS = ['propose', 'counter', 'accept', 'decline', 'cancel', 'complete'] as const;
export type Action = (typeof ACTIONS)[number];

/** An entry as it was when it was picked. It outlives the entry. */
export interface TradeItem {
  entryId: string;
  ownerId: string;
  creature: Creature;
}

export type TradeEvent = { by: string; at: number } & (
  { kind: Action } | { kind: 'withdraw'; creature: Creature }
);

/** Times are milliseconds since 1970. */
export interface Negotiation {
  id: string;
  partyIds: [proposerId: string, responderId: string];
  /** Each party's trainer name, by uid. */
  names: Record<string, string>;
  status: Status;
  lastActorId: string;
  /** Goes up whenever the items change. */
  revision: number;
  items: (TradeItem & { addedBy: string })[];
  /** Oldest first. */
  history: TradeEvent[];
  createdAt: number;
  updatedAt: number;
}

/** A `negotiations` document adds what its queries filter and sort by. */
export interface NegotiationDocument extends Negotiation {
  statusOrder: number;
  turnOf: string | null;
  /** The two parties' pair id while it is open. */
  openPair: string | null;
  /** The entries that can still be withdrawn from it. */
  offeredEntryIds: string[];
}

/** What a trainer does. `revision` is the one that they were looking at. */
export type Step =
  | { action: 'propose'; items: TradeItem[] }
  | { action: 'counter'; items: TradeItem[]; revision: number }
  | { action: 'accept'; revision: number }
  | { action: 'decline' | 'cancel' | 'complete' };

/** The proposer's device makes up the id, so that a proposal sent twice is one negotiation. */
export type TradeRequest = Step & { negotiationId: string; counterpartId: string };
