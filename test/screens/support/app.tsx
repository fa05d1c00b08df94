import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { SessionGate } from '@/app/SessionGate';
import { AppContext, createApp } from '@/context/app';

import { entryOf } from '../../../dev/demo/fields';
import { MemoryLists } from '../../support/memoryLists';
import { MemoryStorage } from '../../support/memoryStorage';

const city = { id: 5746545, name: 'Portland', region: 'Oregon', country: 'United States', countryCode: 'US' };
const trainerOf = (id, trainerName) => ({
  id,
  trainerName,
  city,
  cityId: city.id,
  trainerLevel: 40,
  isPublic: true,
  formerNames: [],
});

export const ME = trainerOf('me', 'MossyTrail');
export const OTHER = trainerOf('other', 'DrizzleDex');

export const storedEntry = (id, fields = {}) => ({
  id,
  createdAt: 1,
  lockedInNegotiationId: null,
  ...entryOf(fields),
});

const phoneStyles = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli.js'), '--input=app/global.css'],
  {
    cwd: path.join(__dirname, '../../../client'),
    env: { ...process.env, NATIVEWIND_OS: process.env.EXPO_OS },
    encoding: 'utf8',
    stdio: 'pipe',
  },
);

/** A watch that answers once with this value. */
const answering =
  (value) =>
  (...args) => {
    void Promise.resolve().then(() => args.at(-1).next(value));
    return () => undefined;
  };

function standIns(signedIn, profile) {
  const account = { uid: ME.id, email: 'me@example.com' };
  const lists = new MemoryLists();
  let onAccount, onProfile;
  return {
    storage: new MemoryStorage(),
    links: { siteUrl: 'https://sparedex.example', appLinkBase: 'sparedex://' },
    lists,
    auth: {
      watch: (listener) => (onAccount = listener)(signedIn ? account : null),
      signIn: jest.fn(async () => onAccount(account)),
      signInWithLink: jest.fn(async () => onAccount(account)),
      signOut: async () => onAccount(null),
    },
    profiles: {
      watchOwn: (_uid, watcher) => answering(profile)((onProfile = watcher)),
      city: async () => city,
      byName: async (name) =>
        [ME, OTHER].find(({ trainerName }) => trainerName.toLowerCase() === name.toLowerCase()) ?? null,
      byId: async () => OTHER,
      create: jest.fn(async () => onProfile.next(ME)),
    },
    showcase: {
      summary: async () => ({ forTrade: 1, shiny: 0, wanted: 0, updatedAt: null }),
      page: async () => ({ items: [storedEntry('theirs', { speciesId: 94 })], next: null }),
    },
    search: { page: async () => ({ results: [], cursor: null }) },
    trades: { watchList: answering([]), watchTurns: answering([]), watchOpenBetween: answering([]) },
    messages: {
      watchChats: answering([]),
      watchUnreadChats: answering([]),
      watchChat: answering(null),
      watchMessages: answering([]),
      send: jest.fn(async () => undefined),
    },
    safety: { watchBlocks: answering([]), hasBlocked: async () => false },
  };
}

/** Starts the whole app on stand-in services, and returns them. */
export function launch({ signedIn = true, profile = ME, entries = [] } = {}) {
  setupAllComponents();
  registerCSS(phoneStyles, { inlineRem: 16 });
  const services = standIns(signedIn, profile);
  services.lists.owners.set(ME.id, ME);
  services.lists.entries.put(ME.id, entries);
  Linking.addEventListener.mockClear();
  render(
    <AppContext value={createApp(services)}>
      <SessionGate />
    </AppContext>,
  );
  return services;
}

export const control = (name, role = 'button') => screen.findByRole(role, { name }, { timeout: 20_000 });
export const title = (name) => control(name, 'heading');

export async function press(name, role?) {
  const target = await control(name, role);
  await act(async () => fireEvent.press(target));
}

export async function type(label, text) {
  const input = await screen.findByLabelText(label, {}, { timeout: 20_000 });
  await act(async () => fireEvent.changeText(input, text));
}

/** Delivers a link to the running app, as the system does. */
export const openLink = (url) =>
  act(async () => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));
