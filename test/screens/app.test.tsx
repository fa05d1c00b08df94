import { findCities } from '@sparedex/domain/cities/find';
import { QueryClientProvider } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { Share } from 'react-native';

import { chooseFile, shareFile } from '@/lib/device/files';
import { ServiceError } from '@/lib/serviceError';

import { chooseMenuItem, getControl, launchApp, pressControl, queryHeading, typeText } from './support/app';
import {
  CARD_PNG,
  createEntry,
  INCOMING_PROPOSAL,
  ME,
  OTHER,
  OTHER_ENTRY,
  OWN_ENTRY,
  OWN_ENTRY_LABEL,
} from './support/services';
import { openLink } from './support/system';

const OWN_LINK = 'https://sparedex.example/profile/MossyTrail';
const OTHER_LINK = 'sparedex://profile/DrizzleDex';

describe('Sign-in', () => {
  async function submitCredentials() {
    await typeText('Email', 'me@example.com');
    await typeText('Password', 'a long secret');
    await pressControl('Sign in');
  }

  test('valid credentials lead to Storage', async () => {
    await launchApp({ signedIn: false });
    await submitCredentials();
    expect(queryHeading('Storage')).toBeOnTheScreen();
  });

  test('a refusal shows its message and keeps the input', async () => {
    const { auth } = await launchApp({ signedIn: false });
    auth.signIn.mockRejectedValueOnce(new ServiceError('refused', 'Wrong password.'));
    await submitCredentials();
    expect(screen.getByText('Wrong password.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('me@example.com');
  });
});

test('Profile Setup saves a name and a city', async () => {
  const { profiles } = await launchApp({ profile: null });
  // Jest's CommonJS runtime has no `import()`, so the query that loads the city list is filled in advance.
  screen.UNSAFE_getByType(QueryClientProvider).props.client.setQueryData(['cityFinder'], () => findCities);
  await typeText('Trainer name', 'MossyTrail');
  await pressControl(/^City:/);
  await typeText('Search cities', 'portland oregon');
  await pressControl(/^Portland, Oregon/);
  await pressControl('Save profile');
  expect(profiles.create.mock.lastCall[1]).toMatchObject({ trainerName: 'MossyTrail', city: ME.city });
});

describe('Storage', () => {
  test('an added creature reaches the server', async () => {
    const { lists } = await launchApp();
    await pressControl('Add your first creature');
    await typeText('Search species', 'dragonite');
    await pressControl(/^Dragonite, #149/);
    await typeText('CP', '3000');
    await pressControl('Use level 30');
    await pressControl('Shiny', 'checkbox');
    await pressControl('Dragon Breath, Dragon', 'checkbox');
    await pressControl('Save');
    expect(getControl(`Shiny ${OWN_ENTRY_LABEL}`)).toBeOnTheScreen();
    expect(lists.entries.itemsOf(ME.id)).toMatchObject([
      { cp: 3000, level: 30, shiny: true, fastMoveId: 204 },
    ]);
  });

  test('a level typed with a decimal comma is saved', async () => {
    const { lists } = await launchApp({ entries: [OWN_ENTRY] });
    await pressControl(OWN_ENTRY_LABEL);
    await typeText('Level', '30,5');
    await pressControl('Save');
    expect(lists.entries.itemsOf(ME.id)).toMatchObject([{ level: 30.5 }]);
  });

  test('Import saves the rows of a UTF-8 file with a byte order mark', async () => {
    const bytes = Uint8Array.from(Buffer.from('\ufeffName,CP,Level\nSalamèche,500,20\n'));
    chooseFile.mockResolvedValue({ size: bytes.length, read: async () => bytes });
    const { lists } = await launchApp();
    await chooseMenuItem('Storage tools', 'Import');
    await pressControl('Choose a file');
    await pressControl('Import 1');
    expect(lists.entries.itemsOf(ME.id)).toMatchObject([{ speciesId: 4, cp: 500, level: 20 }]);
  });

  test('Export shares a CSV file', async () => {
    await launchApp({ entries: [OWN_ENTRY] });
    await chooseMenuItem('Storage tools', 'Export');
    expect(shareFile.mock.lastCall[0]).toMatchObject({
      mimeType: 'text/csv',
      content: expect.stringContaining('Dragonite'),
    });
  });
});

test('Wishlist sends an added wish to the server', async () => {
  const { lists } = await launchApp();
  await pressControl('Wishlist', 'tab');
  await pressControl('Add your first wish');
  await pressControl(/^Bulbasaur, #/);
  await pressControl('Must be shiny', 'checkbox');
  await pressControl('Save');
  expect(lists.wishlist.itemsOf(ME.id)).toMatchObject([{ speciesId: 1, shinyRequired: true }]);
});

describe('Search', () => {
  test("a result opens its trainer's profile", async () => {
    await launchApp();
    await pressControl('Search', 'tab');
    await pressControl(/^DrizzleDex has Gengar/);
    expect(queryHeading(OTHER.trainerName)).toBeOnTheScreen();
  });

  test('a move chosen in the filter sheet reaches the server', async () => {
    const { search } = await launchApp();
    await pressControl('Search', 'tab');
    await pressControl('Filters');
    await pressControl(/^Move:/);
    await typeText('Search moves', 'dragon breath');
    await pressControl(/^Dragon Breath,/);
    await pressControl('Apply');
    expect(search.page.mock.lastCall[0].filters.moveId).toBe(204);
  });
});

describe('Public Profile', () => {
  test('Message prompts a visitor to sign in', async () => {
    await launchApp({ signedIn: false });
    await openLink(OTHER_LINK);
    await pressControl('Message');
    expect(screen.getByText('Sign in to contact DrizzleDex.')).toBeOnTheScreen();
  });

  test('its menu blocks the trainer', async () => {
    const { safety } = await launchApp();
    await openLink(OTHER_LINK);
    await chooseMenuItem('Block or report', 'Block');
    await pressControl('Block');
    expect(safety.block).toHaveBeenCalledWith(ME.id, OTHER.id);
  });

  test('its menu reports the trainer', async () => {
    const { safety } = await launchApp();
    await openLink(OTHER_LINK);
    await chooseMenuItem('Block or report', 'Report');
    await pressControl('Spam', 'radio');
    await pressControl('Send report');
    expect(safety.report).toHaveBeenCalledWith({ trainerId: OTHER.id, reason: 'spam', details: '' });
  });

  test('a render error shows a way back', async () => {
    const { showcase } = await launchApp();
    showcase.page.mockResolvedValue({ items: [createEntry('corrupt', { traits: null })], next: null });
    // React logs the error that the boundary catches.
    console.error.mockImplementationOnce(() => undefined);
    await openLink(OTHER_LINK);
    expect(queryHeading('This screen stopped working')).toBeOnTheScreen();
    await pressControl('Go back');
    expect(queryHeading('Search')).toBeOnTheScreen();
  });
});

describe('Share sheet', () => {
  beforeEach(async () => {
    await launchApp();
    await pressControl('Share your profile');
  });

  test('Share link passes the https link to the system', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await pressControl('Share link');
    expect(share).toHaveBeenCalledWith({ message: OWN_LINK });
  });

  test('Copy link writes the https link to the clipboard', async () => {
    await pressControl('Copy link');
    expect(setStringAsync).toHaveBeenCalledWith(OWN_LINK);
  });

  test('Share image shares the PNG file', async () => {
    await pressControl('Image');
    await pressControl('Share image');
    expect(shareFile.mock.lastCall[0]).toMatchObject({ mimeType: 'image/png', content: CARD_PNG });
  });
});

describe('Negotiation', () => {
  test('a draft started from a profile is proposed', async () => {
    const { trades } = await launchApp({ entries: [OWN_ENTRY] });
    await openLink(OTHER_LINK);
    await pressControl('Start Negotiation');
    await pressControl('Add to I give');
    await pressControl(/^Dragonite/, 'checkbox');
    await pressControl('Done');
    await pressControl('Add to I want');
    await pressControl(/^Gengar/, 'checkbox');
    await pressControl('Done');
    await pressControl('Propose');
    expect(trades.send.mock.lastCall[0]).toMatchObject({
      action: 'propose',
      items: [{ entryId: OWN_ENTRY.id }, { entryId: OTHER_ENTRY.id }],
    });
  });

  test('a proposal opened from Trades is accepted', async () => {
    const { trades } = await launchApp({ entries: [OWN_ENTRY], negotiations: [INCOMING_PROPOSAL] });
    await pressControl('Trades, 1 waiting for you', 'tab');
    await pressControl(/^DrizzleDex, proposed/);
    await pressControl('Accept');
    expect(trades.send.mock.lastCall[0]).toMatchObject({
      action: 'accept',
      negotiationId: INCOMING_PROPOSAL.id,
    });
  });
});

describe('Messages', () => {
  async function launchIntoThread() {
    const body = 'Saturday?';
    const { id: trainerId, trainerName } = OTHER;
    const services = await launchApp({
      chat: {
        trainerId,
        trainerName,
        preview: body,
        sentByMe: false,
        lastMessageAt: 1,
        received: 1,
        unread: 1,
      },
      messages: [{ id: 'first', senderId: trainerId, body, createdAt: 1 }],
    });
    await pressControl('Messages, 1 unread', 'tab');
    await pressControl(/^DrizzleDex, 1 unread/);
    return services;
  }

  test('a conversation opens its thread', async () => {
    await launchIntoThread();
    expect(screen.getByRole('article', { name: /^DrizzleDex, .*Saturday\?$/ })).toBeOnTheScreen();
  });

  test('a thread sends a message', async () => {
    const { messages } = await launchIntoThread();
    await typeText('Message', 'Hello');
    await pressControl('Send');
    expect(messages.send.mock.lastCall[0]).toMatchObject({ trainerId: OTHER.id, body: 'Hello' });
  });
});

describe('Settings', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp({
      blocks: [{ blockedId: OTHER.id, blockedName: OTHER.trainerName, createdAt: 1 }],
    });
    await pressControl('Settings');
  });

  test('a new trainer name is saved', async () => {
    await pressControl(/^Trainer name:/);
    await typeText('Trainer name', 'FernTrail');
    await pressControl('Save name');
    expect(services.profiles.rename).toHaveBeenCalledWith(ME.id, 'FernTrail', true);
  });

  test('the profile is made private', async () => {
    await pressControl('Private profile', 'switch');
    expect(services.profiles.update).toHaveBeenCalledWith(ME.id, { isPublic: false });
  });

  test('Blocked trainers unblocks a trainer', async () => {
    await pressControl('Blocked trainers');
    await pressControl('Unblock');
    expect(services.safety.unblock).toHaveBeenCalledWith(ME.id, OTHER.id);
  });

  test("What Sparedex knows leads to the trainer's own profile", async () => {
    await pressControl('What Sparedex knows');
    await pressControl('See what others see');
    expect(queryHeading('Your profile')).toBeOnTheScreen();
  });

  test("Credits opens a source's site", async () => {
    await pressControl('Credits');
    await pressControl(/^Cities and regions/);
    expect(openURL).toHaveBeenCalledWith('https://www.geonames.org');
  });

  test('Delete account deletes it after reauthentication', async () => {
    await pressControl('Delete account');
    await typeText('Password', 'a long secret');
    await pressControl('Continue');
    await pressControl('Delete my account');
    expect(services.account.remove).toHaveBeenCalledTimes(1);
  });

  test('Sign out leads to Sign-in', async () => {
    await pressControl('Sign out');
    expect(getControl('Sign in')).toBeOnTheScreen();
  });
});
