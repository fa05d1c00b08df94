import { Firestore, Query } from 'firebase-admin/firestore';

/** How many documents the Admin SDK reads during `work`, outside transactions. An empty query is billed as one. */
export async function countServerReads(work) {
  const { get } = Query.prototype;
  const { getAll } = Firestore.prototype;
  let reads = 0;
  Query.prototype.get = async function () {
    const snapshot = await get.call(this);
    reads += Math.max(1, snapshot.size);
    return snapshot;
  };
  Firestore.prototype.getAll = async function (...references) {
    const snapshots = await getAll.apply(this, references);
    reads += snapshots.length;
    return snapshots;
  };
  try {
    await work();
  } finally {
    Query.prototype.get = get;
    Firestore.prototype.getAll = getAll;
  }
  return reads;
}
