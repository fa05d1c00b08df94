import { paths } from '@sparedex/domain/documents';
import { blockedTrainersQuery } from '@sparedex/domain/queries/safety';
import type { Block } from '@sparedex/domain/safety/types';
import {
  doc,
  getDocFromServer,
  runTransaction,
  serverTimestamp,
  type QueryDocumentSnapshot,
  type Timestamp,
} from 'firebase/firestore';

import type { SafetyService } from '@/lib/services/safety';

import type { FirebaseHandles } from './handles';
import { watchQuery } from './query';
import { callFunction, request } from './request';

function toBlock(snapshot: QueryDocumentSnapshot): Block {
  const { blockedId, blockedName = null, createdAt } = snapshot.data();
  return { blockedId, blockedName, createdAt: (createdAt as Timestamp).toMillis() };
}

export function createSafetyService({ db, functions }: FirebaseHandles): SafetyService {
  /** A plain write would show as done before the server had it, and would be refused if repeated. */
  function setBlocked(blockerId: string, blockedId: string, blocked: boolean): Promise<void> {
    const block = doc(db, paths.block(blockerId, blockedId));
    return request(() =>
      runTransaction(db, async (transaction) => {
        if (!blocked) transaction.delete(block);
        else if (!(await transaction.get(block)).exists())
          transaction.set(block, { blockerId, blockedId, createdAt: serverTimestamp() });
      }),
    );
  }

  return {
    watchBlocks: (uid, limit, { next, error }) =>
      watchQuery(db, blockedTrainersQuery(uid, limit), { next: (found) => next(found.map(toBlock)), error }),
    hasBlocked: async (uid, trainerId) =>
      (await request(() => getDocFromServer(doc(db, paths.block(uid, trainerId))))).exists(),
    block: (uid, trainerId) => setBlocked(uid, trainerId, true),
    unblock: (uid, trainerId) => setBlocked(uid, trainerId, false),
    report: (report) => callFunction(functions, 'reportTrainer', report),
  };
}
