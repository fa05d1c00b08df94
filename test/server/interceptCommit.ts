import { WriteBatch } from 'firebase-admin/firestore';

const { commit } = WriteBatch.prototype;
afterEach(() => jest.restoreAllMocks());

/** Awaits `callback` just before batch commit number `commitNumber`, counted from 1. A rejection fails that commit. */
export function interceptCommit(commitNumber, callback) {
  let commitCount = 0;
  jest.spyOn(WriteBatch.prototype, 'commit').mockImplementation(async function () {
    if (++commitCount === commitNumber) await callback();
    return commit.call(this);
  });
}
