import { ServiceError, unreachableError } from '@/lib/serviceError';
import { createDeletion, forgetLostDeletion, wipeDeletedAccounts } from '@/store/deletion';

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

test.each([
  ['stays if the profile is still there', { id: 'ann' }, [ANNS]],
  ['goes if the profile has gone', null, []],
])('after an unanswered request and a restart, the copy %s', async (_, profile, kept) => {
  const storage = new MemoryStorage({ [ANNS]: '1' });
  const account = { remove: () => Promise.reject(unreachableError()) };
  const scope = { uid: 'ann', services: { storage, account, profiles: { byId: async () => profile } } };
  await expect(createDeletion(scope).request()).rejects.toThrow("Can't reach");
  await forgetLostDeletion(scope);
  await wipeDeletedAccounts(storage);
  expect(await storage.keys()).toEqual(kept);
});
