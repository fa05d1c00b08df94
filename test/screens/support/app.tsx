import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { format } from 'node:util';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { SessionGate } from '@/app/SessionGate';
import { AppContext, createApp } from '@/context/app';

import { createMockServices } from './services';

const NATIVE_CSS = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli.js'), '--input=app/global.css'],
  {
    cwd: path.join(__dirname, '../../../client'),
    env: { ...process.env, NATIVEWIND_OS: process.env.EXPO_OS },
    encoding: 'utf8',
    stdio: 'pipe',
  },
);

/** Outlasts a screen transition and an input's delayed focus. */
const SETTLE_TIME_MS = 1500;
const SETTLE_STEP_MS = 250;

let app;
let consoleMessages;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  setupAllComponents();
  registerCSS(NATIVE_CSS, { inlineRem: 16 });
  consoleMessages = [];
  for (const level of ['error', 'warn'])
    jest.spyOn(console, level).mockImplementation((...args) => consoleMessages.push(format(...args)));
});

afterEach(async () => {
  await act(async () => app?.services.auth.signOut());
  jest.clearAllTimers();
  expect(consoleMessages).toEqual([]);
});

/** Runs `action`, then advances the fake clock in steps so that React renders between timers. */
export async function runAndSettle(action = () => undefined) {
  await act(async () => void action());
  for (let elapsed = 0; elapsed < SETTLE_TIME_MS; elapsed += SETTLE_STEP_MS)
    await act(() => jest.advanceTimersByTimeAsync(SETTLE_STEP_MS));
}

export async function mountRoot() {
  render(
    <AppContext value={app}>
      <SessionGate />
    </AppContext>,
  );
  await runAndSettle();
}

/** Starts the whole app on mock services, and returns them. */
export async function launchApp(options?) {
  app = createApp(createMockServices(options));
  await mountRoot();
  return app.services;
}

export const getControl = (name, role = 'button') => screen.getByRole(role, { name });
export const queryHeading = (name) => screen.queryByRole('heading', { name });
export const getVisibleModals = () =>
  screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible);

export const pressControl = (name, role?) => runAndSettle(() => fireEvent.press(getControl(name, role)));

export const typeText = (label, text) =>
  runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));

export async function chooseMenuItem(menuName, itemName) {
  await pressControl(menuName);
  const [menu] = getVisibleModals();
  await pressControl(new RegExp(`^${itemName}(:|$)`));
  if (Platform.OS === 'ios') await runAndSettle(() => menu.props.onDismiss());
}
