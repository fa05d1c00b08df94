import { ServiceError, unreachableError } from '@/lib/serviceError';
import { createDeletion, wipeDeletedAccounts } from '@/store/deletion';

import { MemoryStorage } from '../support/memoryStorage';

const [ANNS, BOBS] = ['account/ann/chats', 'account/bob/chats'];

test.each([
  ['was confirmed goes at once', undefined, false, [BOBS]],
  ['got no answer goes once the device is signed out', unreachableError(), true, [BOBS]],
  ['was refused stays', new ServiceError('refused', 'No'), true, [ANNS, BOBS]],
])("the device's copy of an account whose deletion %s", async (_, error, keptAtFirst, keptInTheEnd) => {
  const storage = new MemoryStorage({ [ANNS]: '1', [BOBS]: '1' });
  const services = {
    storage,
    auth: { signOut: jest.fn() },
    account: { remove: () => (error ? Promise.reject(error) : Promise.resolve()) },
  };
  const deletion = createDeletion({ uid: 'ann', services, signal: new AbortController().signal });

  expect(await deletion.request().catch((failure) => failure)).toBe(error);
  expect(storage.values.has(ANNS)).toBe(keptAtFirst);
  expect(services.auth.signOut).toHaveBeenCalledTimes(error ? 0 : 1);
  await wipeDeletedAccounts(storage);
  expect(await storage.keys()).toEqual(keptInTheEnd);
});
