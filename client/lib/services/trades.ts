import type { Negotiation, TradeRequest } from '@sparedex/domain/trades/types';

import type { Unsubscribe, Watcher } from './watch';

export interface TradeService {
  /** A trainer's negotiations, grouped by status and the latest first within each. */
  watchList(uid: string, limit: number, watcher: Watcher<Negotiation[]>): Unsubscribe;
  /** Those in which it is the trainer's turn. */
  watchTurns(uid: string, watcher: Watcher<Negotiation[]>): Unsubscribe;
  watchOpenBetween(uid: string, otherId: string, watcher: Watcher<Negotiation[]>): Unsubscribe;
  /** Refuses one that is missing and one that is someone else's alike. */
  watchOne(negotiationId: string, watcher: Watcher<Negotiation>): Unsubscribe;
  /** Safe to send again. */
  send(request: TradeRequest): Promise<void>;
}
