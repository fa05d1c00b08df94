import { readSettings } from '@/lib/settings';
import { createSession } from '@/store/session';

import { MemoryStorage } from '../support/memoryStorage';

const CITY = { id: 1, name: 'Portland', region: 'Oregon', country: 'United States', countryCode: 'US' };
const PROFILE = { trainerName: 'Ash', cityId: 1, trainerLevel: null, isPublic: true, formerNames: [] };

/** What the first release saves. Every later one must open it. */
const SAVED_VERSION_1 =
  '{"state":{"trainer":{"trainerName":"Ash","cityId":1,"trainerLevel":null,"isPublic":true,"formerNames":[],"id":"a","city":{"id":1,"name":"Portland","region":"Oregon","country":"United States","countryCode":"US"}}},"version":1}';

const LAST_ACCOUNT_VERSION_1 = '{"state":{"account":{"uid":"a","email":"a@example.com"}},"version":1}';

const settle = () => new Promise(setImmediate);

function start(saved = {}) {
  const storage = new MemoryStorage(saved);
  const watchers = {};
  let report;
  const session = createSession({
    storage,
    auth: { watch: (listener) => (report = listener), signOut: async () => report(null) },
    profiles: {
      city: async () => CITY,
      watchOwn: (uid, watcher) => ((watchers[uid] = watcher), () => undefined),
    },
  });
  return {
    storage,
    state: session.getState,
    signIn: (uid) => (report({ uid, email: `${uid}@example.com` }), settle()),
    signOut: () => (report(null), settle()),
    answer: (uid, profile) => (watchers[uid].next(profile), settle()),
  };
}

test('the saved profile opens before the server answers', async () => {
  const app = start({ 'account/a/profile': SAVED_VERSION_1 });
  await app.signIn('a');
  expect(app.state()).toMatchObject({ phase: 'trainer', trainer: { ...PROFILE, city: CITY } });
});

describe('before the auth service reports', () => {
  async function restartSignedIn() {
    const app = start({ lastAccount: LAST_ACCOUNT_VERSION_1, 'account/a/profile': SAVED_VERSION_1 });
    await settle();
    return app;
  }

  test('the last account opens from the device', async () => {
    const app = await restartSignedIn();
    expect(app.state()).toMatchObject({ phase: 'trainer', account: { uid: 'a' } });
  });

  test('a report of the same account keeps its scope open', async () => {
    const app = await restartSignedIn();
    const { scope } = app.state();
    await app.signIn('a');
    expect(app.state().scope).toBe(scope);
    expect(scope.signal.aborted).toBe(false);
  });

  test('a report of no account closes the last one', async () => {
    const app = await restartSignedIn();
    await app.signOut();
    expect(app.state()).toEqual({ phase: 'visitor' });
  });

  test('an account that signed out does not open at the next start', async () => {
    const app = await restartSignedIn();
    await app.signOut();
    const restarted = start(Object.fromEntries(app.storage.values));
    await settle();
    expect(restarted.state()).toEqual({ phase: 'starting' });
  });
});

test.each(['{"state":{"tra', '{"state":{"trainer":{"id":7}},"version":1}'])(
  'a damaged profile, %s, waits for the server',
  async (saved) => {
    const app = start({ 'account/a/profile': saved });
    await app.signIn('a');
    expect(app.state().phase).toBe('loadingProfile');
    await app.answer('a', PROFILE);
    expect(JSON.parse(app.storage.values.get('account/a/profile'))).toEqual(JSON.parse(SAVED_VERSION_1));
  },
);

test('only the server can say that an account needs a profile', async () => {
  const app = start();
  await app.signIn('a');
  expect(app.state().phase).toBe('loadingProfile');
  await app.answer('a', null);
  expect(app.state().phase).toBe('needsProfile');
});

test("one account's profile is never shown to the next, even when it arrives late", async () => {
  const app = start({ 'account/a/profile': SAVED_VERSION_1 });
  await app.signIn('a');
  const { scope } = app.state();
  await app.signIn('b');
  await app.answer('a', PROFILE);
  expect(app.state()).toEqual({ phase: 'loadingProfile', account: { uid: 'b', email: 'b@example.com' } });
  await expect(scope.storage.write([['late', 'write']])).rejects.toThrow('Signed out');
});

test('an account deleted on another device leaves this one', async () => {
  const app = start({ 'account/a/profile': SAVED_VERSION_1, 'account/b/profile': 'kept' });
  await app.signIn('a');
  await app.answer('a', null);
  expect(app.state().phase).toBe('visitor');
  expect(await app.storage.keys()).toEqual(['account/b/profile', 'lastAccount']);
});

test('a build names the settings that it lacks', () => {
  const firebase = ['API_KEY', 'AUTH_DOMAIN', 'PROJECT_ID'].map((name) => [
    `EXPO_PUBLIC_FIREBASE_${name}`,
    'set',
  ]);
  jest.replaceProperty(process, 'env', Object.fromEntries(firebase));
  expect(readSettings()).toEqual({ missing: ['EXPO_PUBLIC_FIREBASE_APP_ID', 'EXPO_PUBLIC_SITE_URL'] });
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_APP_ID: 'set',
    EXPO_PUBLIC_SITE_URL: 'https://sparedex.example',
  });
  expect(readSettings()).toMatchObject({ siteUrl: 'https://sparedex.example', appLinkBase: 'sparedex://' });
  jest.restoreAllMocks();
});
