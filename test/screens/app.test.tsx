import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Modal, Platform, Share } from 'react-native';

import { ServiceError } from '@/lib/serviceError';

import { control, launch, ME, openLink, OTHER, press, storedEntry, title, type } from './support/app';

let services;

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));

afterEach(async () => {
  await act(() => services.auth.signOut());
  jest.clearAllTimers();
});

async function chooseTool(name) {
  await press('Storage tools');
  const { onDismiss } = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible).props;
  await press(new RegExp(`^${name}:`));
  if (Platform.OS === 'ios') await act(async () => onDismiss());
}

test('a refused sign-in keeps what was typed, and a new account sets up its profile', async () => {
  services = launch({ signedIn: false, profile: null });
  services.auth.signIn.mockRejectedValueOnce(new ServiceError('refused', 'Wrong password.'));
  await type('Email', 'me@example.com');
  await type('Password', 'a long secret');
  await press('Sign in');
  expect(await screen.findByText('Wrong password.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('me@example.com');

  await press('Sign in');
  await type('Trainer name', 'no');
  await press('Save profile');
  expect(await screen.findByText('A trainer name has 3 to 20 characters')).toBeOnTheScreen();
  expect(services.profiles.create).not.toHaveBeenCalled();
});

test('an emailed link signs a visitor in and brings back the profile they came from', async () => {
  services = launch({ signedIn: false });
  await title('Sparedex');
  const link = `sparedex://sign-in?mode=signIn&oobCode=abc&profile=${OTHER.trainerName}`;
  await openLink(link);
  await title('Finish signing in');
  await type('Email', 'me@example.com');
  await press('Sign in');
  expect(await screen.findByText(OTHER.trainerName)).toBeOnTheScreen();
  expect(services.auth.signInWithLink).toHaveBeenCalledWith('me@example.com', link);
});

test('a creature is added, with keypads and thumb-sized controls, and reaches the server', async () => {
  services = launch();
  await press('Add your first creature');
  await type('Search species', 'dragonite');
  await press(/^Dragonite, #149/);
  await type('CP', '3000');
  await press('Use level 30');
  await press('Shiny', 'checkbox');
  await press('Dragon Breath, Dragon', 'checkbox');
  expect(screen.getByLabelText('CP')).toHaveProp('inputMode', 'numeric');
  expect(await control('Save')).toHaveStyle({ minHeight: 44, backgroundColor: '#0cd3f1' });
  await press('Save');

  await control('Shiny Dragonite, CP 3000, level 30');
  await waitFor(() =>
    expect(services.lists.entries.itemsOf(ME.id)).toMatchObject([
      { cp: 3000, level: 30, shiny: true, fastMoveId: 204 },
    ]),
  );
});

test('a screen reader deletes a row without a swipe', async () => {
  services = launch({ entries: [storedEntry('a')] });
  fireEvent(await control('Dragonite, CP 3000, level 30'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await press('Delete');
  expect(await title('Your storage is empty')).toBeOnTheScreen();
});

test("a selection ends with Done, or with Android's back button", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  services = launch({ entries: [storedEntry('a')] });
  await chooseTool('Select');
  await press('Select all 1');
  expect(screen.getByText('1 selected')).toBeOnTheScreen();

  if (Platform.OS === 'android') await act(async () => listen.mock.lastCall[1]());
  else await press('Done');
  expect(screen.queryByText('1 selected')).toBeNull();
});

test('a profile link opens while the app runs, and leads to a thread and a negotiation', async () => {
  services = launch();
  await title('Storage');
  await openLink('sparedex://profile/DRIZZLEDEX/?utm_source=chat');
  expect(await screen.findByText('Gengar')).toBeOnTheScreen();

  await press('Message');
  await type('Message', 'Hello');
  await press('Send');
  await waitFor(() =>
    expect(services.messages.send).toHaveBeenCalledWith(expect.objectContaining({ body: 'Hello' })),
  );
  await press('Back');
  await press('Start Negotiation');
  expect(await screen.findByText('I give')).toBeOnTheScreen();
});

test('sharing hands the https link to the system', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  services = launch();
  await press('Share your profile');
  await press('Share link');
  expect(JSON.stringify(share.mock.lastCall)).toContain('https://sparedex.example/profile/MossyTrail');
});

test('every other screen opens', async () => {
  services = launch();
  await chooseTool('Import');
  await title('Import');
  for (const tab of ['Wishlist', 'Search', 'Trades', 'Messages']) {
    await press(tab, 'tab');
    expect(await title(tab)).toBeOnTheScreen();
  }
  await press('Settings');
  for (const name of ['What Sparedex knows', 'Credits', 'Blocked trainers', 'Delete account']) {
    await press(new RegExp(`^${name}`));
    expect(await title(name)).toBeOnTheScreen();
    await press('Back');
  }
});
