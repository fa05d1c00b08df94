import { toItem } from '@sparedex/domain/trades/items';
import { emptyDraft } from '@sparedex/domain/trades/negotiation';
import { transition } from '@sparedex/domain/trades/transition';

import { entryOf } from '../../../dev/demo/fields';
import { MemoryLists } from '../../support/memoryLists';
import { MemoryStorage } from '../../support/memoryStorage';

const CITY = { id: 5746545, name: 'Portland', region: 'Oregon', country: 'United States', countryCode: 'US' };

const createTrainer = (id, trainerName) => ({
  id,
  trainerName,
  city: CITY,
  cityId: CITY.id,
  trainerLevel: 40,
  isPublic: true,
  formerNames: [],
});

export const createEntry = (id, fields = {}) => ({
  id,
  createdAt: 1,
  lockedInNegotiationId: null,
  ...entryOf(fields),
});

export const ME = createTrainer('me', 'MossyTrail');
export const OTHER = createTrainer('other', 'DrizzleDex');
export const OWN_ENTRY = createEntry('dragonite');
export const OWN_ENTRY_LABEL = 'Dragonite, CP 3000, level 30';
export const OTHER_ENTRY = createEntry('gengar', { speciesId: 94 });
export const CARD_PNG = Uint8Array.of(137, 80, 78, 71);

export const INCOMING_PROPOSAL = transition(
  emptyDraft('proposal', OTHER, ME, 1),
  OTHER.id,
  { action: 'propose', items: [toItem(OTHER_ENTRY, OTHER.id), toItem(OWN_ENTRY, ME.id)] },
  1,
).next;

/** Returns a `watch…` service function that emits `value` once. */
const emitOnce =
  (value) =>
  (...args) => {
    void Promise.resolve().then(() => args.at(-1).next(value));
    return () => undefined;
  };

const createAsyncMock = () => jest.fn(async () => undefined);

export function createMockServices({
  signedIn = true,
  profile = ME,
  entries = [],
  negotiations = [],
  chat = null,
  messages = [],
  blocks = [],
} = {}) {
  const account = { uid: ME.id, email: 'me@example.com' };
  const lists = new MemoryLists();
  lists.owners.set(ME.id, ME);
  lists.entries.put(ME.id, entries);
  let accountListener, profileWatcher;
  return {
    storage: new MemoryStorage(),
    links: { siteUrl: 'https://sparedex.example', appLinkBase: 'sparedex://' },
    lists,
    account: { remove: createAsyncMock() },
    auth: {
      watch: (listener) => (accountListener = listener)(signedIn ? account : null),
      signIn: jest.fn(async () => {
        if (!signedIn) accountListener(account);
      }),
      signInWithLink: jest.fn(async () => accountListener(account)),
      async signOut() {
        signedIn = false;
        accountListener(null);
      },
    },
    profiles: {
      watchOwn: (_uid, watcher) => emitOnce(profile)((profileWatcher = watcher)),
      city: async () => CITY,
      byName: async (name) =>
        [ME, OTHER].find(({ trainerName }) => trainerName.toLowerCase() === name.toLowerCase()) ?? null,
      byId: async () => OTHER,
      create: jest.fn(async () => profileWatcher.next(ME)),
      update: createAsyncMock(),
      rename: createAsyncMock(),
    },
    showcase: {
      summary: async () => ({ forTrade: 1, shiny: 0, wanted: 0, updatedAt: null }),
      page: jest.fn(async () => ({ items: [OTHER_ENTRY], next: null })),
      card: async () => ({ png: CARD_PNG, uri: 'data:image/png;base64,iVBORw==' }),
    },
    search: {
      page: jest.fn(async () => ({
        results: [{ list: 'entries', item: OTHER_ENTRY, trainerName: OTHER.trainerName }],
        cursor: null,
      })),
    },
    trades: {
      watchList: emitOnce(negotiations),
      watchTurns: emitOnce(negotiations),
      watchOpenBetween: emitOnce(negotiations),
      watchOne: emitOnce(negotiations[0] ?? INCOMING_PROPOSAL),
      send: createAsyncMock(),
    },
    messages: {
      watchChats: emitOnce(chat ? [chat] : []),
      watchUnreadChats: emitOnce(chat ? [chat] : []),
      watchChat: emitOnce(chat),
      watchMessages: emitOnce(messages),
      send: createAsyncMock(),
      markRead: createAsyncMock(),
    },
    safety: {
      watchBlocks: emitOnce(blocks),
      hasBlocked: async () => false,
      block: createAsyncMock(),
      unblock: createAsyncMock(),
      report: createAsyncMock(),
    },
  };
}
