import { paths } from '@sparedex/domain/documents';
import type { QuerySpec } from '@sparedex/domain/queries/spec';
import { openBetweenQuery, tradesQuery, turnsQuery } from '@sparedex/domain/queries/trades';
import type { Negotiation } from '@sparedex/domain/trades/types';
import { doc, onSnapshot } from 'firebase/firestore';

import type { TradeService } from '@/lib/services/trades';
import type { Unsubscribe, Watcher } from '@/lib/services/watch';

import type { FirebaseHandles } from './handles';
import { watchQuery } from './query';
import { callFunction, toServiceError } from './request';

export function createTradeService({ db, functions }: FirebaseHandles): TradeService {
  function watchAll(spec: QuerySpec, { next, error }: Watcher<Negotiation[]>): Unsubscribe {
    return watchQuery(db, spec, {
      next: (documents) => next(documents.map((each) => each.data() as Negotiation)),
      error,
    });
  }

  return {
    watchList: (uid, limit, watcher) => watchAll(tradesQuery(uid, limit), watcher),
    watchTurns: (uid, watcher) => watchAll(turnsQuery(uid), watcher),
    watchOpenBetween: (uid, otherId, watcher) => watchAll(openBetweenQuery(uid, otherId), watcher),

    watchOne: (negotiationId, watcher) =>
      onSnapshot(
        doc(db, paths.negotiation(negotiationId)),
        (snapshot) => snapshot.exists() && watcher.next(snapshot.data() as Negotiation),
        (error) => watcher.error(toServiceError(error)),
      ),

    send: (request) => callFunction(functions, 'negotiate', request),
  };
}
