import { PASSWORD } from '../../dev/demo/arrange';
import { unusedMail } from '../../dev/stack/mail';
import { addresses } from '../support/stack';
import { expectAccessible } from './support/access';
import {
  button,
  expect,
  field,
  heading,
  newTrainer,
  shown,
  signIn,
  submitSignIn,
  tab,
  test,
} from './support/fixtures';
import { NETWORK_ERRORS, REFUSED_REQUEST, stallBackend } from './support/network';
import { chooseCity } from './support/profile';

const linkMailedTo = async (email) =>
  (await unusedMail(addresses)).findLast((mail) => mail.email === email).oobLink;

async function askForLink(page, { email }) {
  await page.goto('/');
  await field(page, 'Email').fill(email);
  await button(page, 'Email me a sign-in link').click();
  await expect(shown(page, `We sent a sign-in link to ${email}`)).toBeVisible();
  return linkMailedTo(email);
}

async function openLinkElsewhere(page, link, email) {
  await page.goto(link);
  await expect(heading(page, 'Finish signing in')).toBeVisible();
  await field(page, 'Email').fill(email);
  await button(page, 'Sign in').click();
}

test('check 1: a new account starts with an empty Storage, Wishlist and Trades', async ({ page }) => {
  const name = `N${Date.now()}`;
  await page.goto('/');
  await page.getByRole('tab', { name: 'Create account' }).click();
  await field(page, 'Email').fill(`${name}@example.com`);
  await field(page, 'Password').fill('short');
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toHaveText('Use at least 8 characters');
  await expectAccessible(page);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();

  await field(page, 'Trainer name').fill(name);
  await chooseCity(page, 'portland', 'Portland, Oregon, United States');
  await button(page, 'Save profile').click();
  await expect(button(page, 'Add your first creature')).toBeVisible();
  await expectAccessible(page);
  await tab(page, 'Wishlist').click();
  await expect(heading(page, 'Your wishlist is empty')).toBeVisible();
  await tab(page, 'Trades').click();
  await expect(heading(page, 'No trades yet')).toBeVisible();
});

test('signing up sends a link that verifies the address', async ({ page }) => {
  const email = `verify${Date.now()}@example.com`;
  await page.goto('/');
  await page.getByRole('tab', { name: 'Create account' }).click();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();

  await expect
    .poll(() => unusedMail(addresses))
    .toContainEqual(expect.objectContaining({ email, requestType: 'VERIFY_EMAIL' }));
});

test('a refused or stalled sign-in says so and keeps the input', async ({ page, consoleErrors }) => {
  consoleErrors.allow(REFUSED_REQUEST, NETWORK_ERRORS);
  const trainer = await newTrainer();
  await page.clock.install();
  await page.goto('/');
  await field(page, 'Email').fill(trainer.email);
  await field(page, 'Password').fill('not the password');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toHaveText("That email and password don't match an account.");

  const recover = await stallBackend(page);
  await submitSignIn(page, trainer);
  await expect(button(page, 'Sign in').getByRole('progressbar')).toBeVisible();
  await page.clock.fastForward(16_000);
  await expect(page.getByRole('alert')).toContainText("Can't reach Sparedex");
  await expect(field(page, 'Password')).toHaveValue(PASSWORD);

  await recover();
  await button(page, 'Sign in').click();
  await expect(heading(page, 'Storage')).toBeVisible();
});

test('a magic link signs in once, and the session survives a restart', async ({
  page,
  newDevice,
  consoleErrors,
}) => {
  consoleErrors.allow(REFUSED_REQUEST);
  const trainer = await newTrainer();
  const link = await askForLink(page, trainer);
  expect(decodeURIComponent(link)).not.toContain(trainer.email.split('@')[0]);
  await page.goto(link);
  await expect(heading(page, 'Storage')).toBeVisible();
  await page.reload();
  await expect(heading(page, 'Storage')).toBeVisible();

  const second = await newDevice();
  await openLinkElsewhere(second, link, trainer.email);
  await expect(second.getByRole('alert')).toContainText('has been used already or has expired');
  await expectAccessible(second);
  await button(second, 'Start again').click();
  await expect(button(second, 'Email me a sign-in link')).toBeVisible();
});

test('a magic link works on another device once given its address, unless it has expired', async ({
  page,
  newDevice,
  consoleErrors,
}) => {
  consoleErrors.allow(REFUSED_REQUEST);
  const trainer = await newTrainer();
  const other = await newDevice();
  // The emulator's links never expire, so this is the answer that Firebase documents.
  const expired = {
    status: 400,
    headers: { 'access-control-allow-origin': '*' },
    json: { error: { message: 'EXPIRED_OOB_CODE' } },
  };
  await other.route(/signInWithEmailLink/, (route) => route.fulfill(expired), { times: 1 });
  await openLinkElsewhere(other, await askForLink(page, trainer), trainer.email);
  await expect(other.getByRole('alert')).toHaveText('This link has expired. Ask for a new one.');

  await button(other, 'Sign in').click();
  await expect(heading(other, 'Storage')).toBeVisible();
});

test('a forgotten password is reset by mail', async ({ page }) => {
  const trainer = await newTrainer();
  await page.goto('/');
  await button(page, 'Forgot your password?').click();
  await expect(page.getByRole('alert')).toHaveText('Enter your email address');
  await field(page, 'Email').fill(trainer.email);
  await button(page, 'Forgot your password?').click();
  await expect(shown(page, 'a link to reset its password is on its way')).toBeVisible();

  const reset = new URL(await linkMailedTo(trainer.email));
  reset.searchParams.set('newPassword', 'a new password');
  await fetch(reset);
  await field(page, 'Password').fill('a new password');
  await button(page, 'Sign in').click();
  await expect(heading(page, 'Storage')).toBeVisible();
});

test('a screen that crashes shows a way back', async ({ page, consoleErrors }) => {
  consoleErrors.allow(/deliberate fault/);
  await signIn(page, await newTrainer());
  await button(page, 'Add').click();
  await page.evaluate(() => {
    const { normalize } = String.prototype;
    Object.assign(String.prototype, {
      normalize(form) {
        if (this.includes('crash')) throw new Error('deliberate fault');
        return normalize.call(this, form);
      },
    });
  });
  await field(page, 'Search species').fill('crash');
  await expect(heading(page, 'This screen stopped working')).toBeVisible();
  await button(page, 'Go back').click();
  await expect(heading(page, 'Storage')).toBeVisible();
});
