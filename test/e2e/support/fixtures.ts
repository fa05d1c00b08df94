import { test as base, expect } from '@playwright/test';

import { makeTrainer, PASSWORD } from '../../../dev/demo/arrange';
import { appProject } from '../../support/stack';
import { trackListenChannels } from './listenChannels';

export { expect };

export const admin = appProject();
export const { db } = admin;

export const newTrainer = (fields = {}) => makeTrainer(admin, fields);

/** Firestore's web transport requests this image when a channel closes, and the test browser resolves no outside host. */
const CONNECTIVITY_PROBE = /net::ERR_\w+ https:\/\/www\.google\.com\/images\/cleardot\.gif/;

export const test = base.extend({
  context: async ({ context }, provide) => {
    const removeListeners = trackListenChannels(context);
    await provide(context);
    await Promise.all(context.pages().map((page) => page.close()));
    await removeListeners();
  },

  /** Any console error or uncaught exception fails the test, unless it first calls `consoleErrors.allow(pattern)`. */
  consoleErrors: [
    async ({ context }, provide) => {
      const seen = [];
      const allowed = [CONNECTIVITY_PROBE];
      const watch = async (device) => {
        // Under `npm run test:serve`, saving a file must not reload a page in the middle of a test.
        await device.routeWebSocket(/\/(hot|message)\b/, () => undefined);
        device.on(
          'console',
          (message) => message.type() === 'error' && seen.push(`${message.text()} ${message.location().url}`),
        );
        device.on('weberror', (failure) => seen.push(String(failure.error().stack)));
      };
      await watch(context);
      await provide({ watch, allow: (...patterns) => allowed.push(...patterns) });
      expect(
        seen.filter((text) => !allowed.some((pattern) => pattern.test(text))),
        'console errors',
      ).toEqual([]);
    },
    { auto: true },
  ],

  /** Opens another device: a page in a browser context of its own. */
  newDevice: async ({ browser, consoleErrors }, provide) => {
    const teardowns = [];
    await provide(async (options = {}) => {
      const device = await browser.newContext(options);
      const removeListeners = trackListenChannels(device);
      teardowns.push(() => device.close().then(removeListeners));
      await consoleErrors.watch(device);
      return device.newPage();
    });
    await Promise.all(teardowns.map((teardown) => teardown()));
  },
});

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const field = (scope, name) => scope.getByLabel(name, { exact: true }).filter({ visible: true });
export const heading = (scope, name) => scope.getByRole('heading', { name, exact: true });
export const sheet = (page) => page.getByRole('dialog').last();

/** Text on the screen that is showing. Other tabs, and screens lower in a stack, stay in the page. */
export const shown = (page, text, options?) =>
  page.getByText(text, options).filter({ visible: true }).and(page.locator(':not([aria-hidden="true"] *)'));

export const tab = (page, name) => page.getByRole('tablist', { name: 'Sections' }).getByRole('tab', { name });

export async function submitSignIn(page, trainer) {
  await field(page, 'Email').fill(trainer.email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
}

export async function signIn(page, trainer) {
  await page.goto('/');
  await submitSignIn(page, trainer);
  await expect(heading(page, 'Storage')).toBeVisible();
  return page;
}
