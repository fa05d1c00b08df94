import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import NetInfo from '@react-native-community/netinfo';
import {
  AccessibilityInfo,
  AppRegistry,
  AppState,
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  TextInput,
} from 'react-native';

import { startApp } from '@/app/start';
import { shareFile } from '@/lib/device/files';

import {
  chooseMenuItem,
  getControl,
  getVisibleModals,
  launchApp,
  mountRoot,
  pressControl,
  queryHeading,
  runAndSettle,
  typeText,
} from './support/app';
import { receiveUrl } from './support/linkingMock';
import { createMockServices, OTHER, OWN_ENTRY, OWN_ENTRY_LABEL } from './support/services';
import { emitKeyboardEvent, openLink, pressBackButton, testOnAndroid, testOnIos } from './support/system';

jest.mock('@/app/global.css', () => ({}));
jest.mock('@/lib/firebase', () => ({}));
jest.mock('@/lib/firebase/handles', () => ({}));

const PROFILE_LINK = 'sparedex://profile/DRIZZLEDEX/?utm_source=chat';
const SIGN_IN_LINK = 'sparedex://sign-in?mode=signIn&oobCode=abc&profile=DrizzleDex';

async function launchIntoEditor(entry = OWN_ENTRY) {
  await launchApp({ entries: [entry] });
  await pressControl(OWN_ENTRY_LABEL);
}

describe('entry point', () => {
  test('a build without settings names the missing ones', async () => {
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    jest.requireActual('@/index');
    const Root = registerComponent.mock.lastCall[1]();
    render(<Root />);
    await runAndSettle();
    expect(screen.getByText(/EXPO_PUBLIC_FIREBASE_API_KEY.*EXPO_PUBLIC_SITE_URL/s)).toBeOnTheScreen();
  });

  test('returning to the foreground refreshes the connection state', () => {
    startApp(createMockServices({ signedIn: false }));
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });
});

describe('deep links', () => {
  test('a profile link opens from a cold start', async () => {
    receiveUrl(PROFILE_LINK);
    await launchApp();
    expect(queryHeading(OTHER.trainerName)).toBeOnTheScreen();
  });

  test('a profile link opens while the app runs', async () => {
    await launchApp();
    await openLink(PROFILE_LINK);
    expect(queryHeading(OTHER.trainerName)).toBeOnTheScreen();
  });

  test('a profile link that arrives while no navigator is mounted opens in the next one', async () => {
    const { profiles } = await launchApp({ profile: null });
    await openLink(PROFILE_LINK);
    await runAndSettle(() => profiles.create());
    expect(queryHeading(OTHER.trainerName)).toBeOnTheScreen();
  });

  test('the launch link does not open again after signing out', async () => {
    receiveUrl(PROFILE_LINK);
    const { auth } = await launchApp();
    await runAndSettle(() => auth.signOut());
    expect(getControl('Sign in')).toBeOnTheScreen();
  });

  test('an emailed link signs a visitor in from a cold start', async () => {
    receiveUrl(SIGN_IN_LINK);
    const { auth } = await launchApp({ signedIn: false });
    await typeText('Email', 'me@example.com');
    await pressControl('Sign in');
    expect(auth.signInWithLink).toHaveBeenCalledWith('me@example.com', SIGN_IN_LINK);
  });

  test('an emailed link returns to the profile that the visitor came from', async () => {
    await launchApp({ signedIn: false });
    await openLink(SIGN_IN_LINK);
    await typeText('Email', 'me@example.com');
    await pressControl('Sign in');
    expect(queryHeading(OTHER.trainerName)).toBeOnTheScreen();
  });

  testOnAndroid('a link opens when it starts a new activity in the running process', async () => {
    await launchApp();
    screen.unmount();
    receiveUrl(PROFILE_LINK);
    await mountRoot();
    expect(queryHeading(OTHER.trainerName)).toBeOnTheScreen();
  });

  testOnAndroid("a new activity does not reopen the previous activity's link", async () => {
    await launchApp();
    await openLink(PROFILE_LINK);
    screen.unmount();
    await mountRoot();
    expect(queryHeading('Storage')).toBeOnTheScreen();
  });
});

describe('sheets', () => {
  test('a nested sheet replaces its parent for screen readers, within one Modal', async () => {
    await launchApp({ entries: [OWN_ENTRY] });
    await pressControl('Filters');
    await pressControl(/^Move:/);
    expect(queryHeading('Choose a move')).toBeOnTheScreen();
    expect(queryHeading('Filters')).toBeNull();
    expect(getVisibleModals()).toHaveLength(1);
  });

  test('a sheet is hidden while a deep link covers its screen', async () => {
    await launchApp({ entries: [OWN_ENTRY] });
    await pressControl('Filters');
    await openLink(PROFILE_LINK);
    expect(getVisibleModals()).toHaveLength(0);
    await pressControl('Storage', 'tab');
    expect(queryHeading('Filters')).toBeOnTheScreen();
  });

  test('a toast appears inside the open sheet', async () => {
    await launchApp();
    await pressControl('Share your profile');
    await pressControl('Copy link');
    expect(within(getVisibleModals()[0]).getByText('Link copied')).toBeOnTheScreen();
  });

  testOnIos("a sheet that opens with its screen waits for the screen's transition", async () => {
    await launchApp();
    await act(async () => fireEvent.press(getControl('Add your first creature')));
    expect(getVisibleModals()).toHaveLength(0);
    await act(async () => fireEvent(queryHeading('Add creature'), 'appear'));
    expect(queryHeading('Choose a species')).toBeOnTheScreen();
  });

  testOnIos("a menu action waits for the menu's dismissal", async () => {
    await launchApp({ entries: [OWN_ENTRY] });
    await pressControl('Storage tools');
    const [menu] = getVisibleModals();
    await pressControl(/^Export:/);
    expect(shareFile).not.toHaveBeenCalled();
    await runAndSettle(() => menu.props.onDismiss());
    expect(shareFile).toHaveBeenCalledTimes(1);
  });
});

describe('keyboard', () => {
  afterEach(() => emitKeyboardEvent('Hide'));

  function fireLayout(element, height) {
    const event = { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } };
    return runAndSettle(() => fireEvent(element, 'layout', event));
  }

  test("a sheet is padded by the keyboard's height", async () => {
    await launchApp();
    await pressControl('Add your first creature');
    const frame = getVisibleModals()[0].findByType(KeyboardAvoidingView).findByType('View');
    await fireLayout(frame, 800);
    await emitKeyboardEvent('Show');
    expect(frame).toHaveStyle({ paddingBottom: 300, flexGrow: 1 });
  });

  test('a form scrolls to its focused input when the keyboard shrinks it', async () => {
    await launchIntoEditor();
    TextInput.prototype.measureLayout.mockImplementationOnce((_parent, onSuccess) =>
      onSuccess(0, 700, 358, 44),
    );
    await runAndSettle(() => fireEvent(screen.getByLabelText('Note'), 'focus'));
    await fireLayout(screen.getByLabelText('Note'), 300);
    const [{ y: scrollOffset }] = ScrollView.prototype.scrollTo.mock.lastCall;
    expect(scrollOffset).toBeLessThanOrEqual(700);
    expect(scrollOffset + 300).toBeGreaterThanOrEqual(744);
  });

  test('opening a sheet dismisses the keyboard', async () => {
    await launchApp({ entries: [OWN_ENTRY] });
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await pressControl('Filters');
    expect(dismiss).toHaveBeenCalled();
  });

  testOnIos('a number pad has a Done key', async () => {
    await launchApp({ profile: null });
    expect(screen.getByLabelText('Trainer level (optional)')).toHaveProp('enterKeyHint', 'done');
  });

  testOnAndroid('pushing a screen dismisses the keyboard', async () => {
    await launchApp({ entries: [OWN_ENTRY] });
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await pressControl(OWN_ENTRY_LABEL);
    expect(dismiss).toHaveBeenCalled();
  });

  testOnAndroid("a picker's search field takes focus after its sheet has opened", async () => {
    await launchApp();
    await act(async () => fireEvent.press(getControl('Add your first creature')));
    expect(screen.getByLabelText('Search species')).toHaveProp('autoFocus', false);
    await runAndSettle();
    expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
  });
});

describe('back navigation', () => {
  test('a tab press over a covered editor with unsaved changes shows the discard question', async () => {
    await launchIntoEditor({ ...OWN_ENTRY, lockedInNegotiationId: 'proposal' });
    await typeText('CP', '2999');
    await pressControl('View trade');
    await pressControl('Storage', 'tab');
    expect(queryHeading('Discard your changes?')).toBeOnTheScreen();
  });

  testOnIos('the back swipe asks before discarding unsaved changes', async () => {
    await launchIntoEditor();
    await typeText('CP', '2999');
    const [nativeScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
    await runAndSettle(() =>
      nativeScreen.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }),
    );
    expect(queryHeading('Discard your changes?')).toBeOnTheScreen();
  });

  testOnAndroid('the back button leaves an unchanged editor', async () => {
    await launchIntoEditor();
    await pressBackButton();
    expect(queryHeading('Storage')).toBeOnTheScreen();
  });

  testOnAndroid('the back button discards unsaved changes only after confirmation', async () => {
    await launchIntoEditor();
    await typeText('CP', '2999');
    await pressBackButton();
    await pressControl('Discard');
    expect(getControl(OWN_ENTRY_LABEL)).toBeOnTheScreen();
  });

  testOnAndroid('the back button cancels the discard question and keeps the changes', async () => {
    await launchIntoEditor();
    await typeText('CP', '2999');
    await pressBackButton();
    await pressBackButton();
    expect(getVisibleModals()).toHaveLength(0);
    expect(screen.getByLabelText('CP')).toHaveDisplayValue('2999');
  });

  testOnAndroid('the back button closes only the top sheet', async () => {
    await launchApp({ entries: [OWN_ENTRY] });
    await pressControl('Filters');
    await pressControl(/^Move:/);
    await pressBackButton();
    expect(queryHeading('Choose a move')).toBeNull();
    expect(queryHeading('Filters')).toBeOnTheScreen();
  });

  testOnAndroid('the back button ends a selection', async () => {
    await launchApp({ entries: [OWN_ENTRY] });
    await chooseMenuItem('Storage tools', 'Select');
    expect(screen.getByText('0 selected')).toBeOnTheScreen();
    await pressBackButton();
    expect(screen.queryByText('0 selected')).toBeNull();
  });

  testOnAndroid('the back button returns from another tab to Storage', async () => {
    await launchApp();
    await pressControl('Trades', 'tab');
    await pressBackButton();
    expect(queryHeading('Storage')).toBeOnTheScreen();
  });
});

describe('accessibility', () => {
  test('class names compile to a 44-point native target', async () => {
    await launchApp();
    expect(getControl('Add')).toHaveStyle({ minHeight: 44, minWidth: 44 });
  });

  test('a screen reader deletes a row without a swipe', async () => {
    await launchApp({ entries: [OWN_ENTRY] });
    const event = { nativeEvent: { actionName: 'delete' } };
    await runAndSettle(() => fireEvent(getControl(OWN_ENTRY_LABEL), 'accessibilityAction', event));
    await pressControl('Delete');
    expect(queryHeading('Your storage is empty')).toBeOnTheScreen();
  });

  test('a validation error is announced', async () => {
    await launchIntoEditor();
    await typeText('CP', '12000');
    await pressControl('Save');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'CP must be a whole number from 10 to 9999',
    );
  });

  test('a toast is announced once', async () => {
    await launchApp();
    await pressControl('Share your profile');
    await pressControl('Copy link');
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Link copied']]);
  });
});
