import { pairId } from '../documents';
import { OPEN_STATUSES } from '../trades/types';
import type { Condition, QuerySpec } from './spec';

/** A badge shows no number above 99. */
const MAX_TURNS_COUNTED = 100;

/** The rules let a trainer list only what names them as a party. */
function ownNegotiations(uid: string, ...conditions: Condition[]): QuerySpec {
  return { collection: 'negotiations', where: [['partyIds', 'array-contains', uid], ...conditions] };
}

/** The Trades list: grouped by status, and the latest first within each. */
export function tradesQuery(uid: string, limit: number): QuerySpec {
  return {
    ...ownNegotiations(uid),
    orderBy: [
      ['statusOrder', 'asc'],
      ['updatedAt', 'desc'],
    ],
    limit,
  };
}

export function turnsQuery(uid: string): QuerySpec {
  return { ...ownNegotiations(uid, ['turnOf', '==', uid]), limit: MAX_TURNS_COUNTED };
}

export function openNegotiationsQuery(uid: string): QuerySpec {
  return ownNegotiations(uid, ['status', 'in', OPEN_STATUSES]);
}

export function openBetweenQuery(uid: string, otherId: string): QuerySpec {
  return ownNegotiations(uid, ['openPair', '==', pairId(uid, otherId)]);
}

export function everyNegotiationQuery(uid: string): QuerySpec {
  return ownNegotiations(uid);
}

export function offersOfEntryQuery(entryId: string): QuerySpec {
  return { collection: 'negotiations', where: [['offeredEntryIds', 'array-contains', entryId]] };
}
