import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';

import { WORDING } from '@sparedex/domain/wording';

import { CITY_IDS, emailOf, PASSWORD } from '../../dev/demo/arrange';
import { OFFLINE, ROOT } from '../../dev/stack/environment';
import { expectAccessible } from './support/access';
import { admin, button, expect, field, heading, newTrainer, sheet, shown, test } from './support/fixtures';
import { goOffline, NETWORK_ERRORS, REFUSED_REQUEST } from './support/network';
import { chooseCity, row, storedProfile } from './support/profile';

const isCityList = (url) => /\/find[.-]/.test(url.pathname);

async function signUp(page) {
  const name = `New_${randomUUID().slice(-12)}`;
  await page.goto('/');
  await page.getByRole('tab', { name: 'Create account' }).click();
  await field(page, 'Email').fill(emailOf(name));
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await expect(heading(page, 'Set up your profile')).toBeVisible();
  return { name, uid: (await admin.auth.getUserByEmail(emailOf(name))).uid };
}

async function fillIn(page, name) {
  await field(page, 'Trainer name').fill(name);
  await chooseCity(page, 'portl', 'Portland, Oregon, United States');
}

async function finish(page) {
  await button(page, 'Save profile').click();
  await expect(heading(page, 'Storage')).toBeVisible();
}

async function nativeConfig() {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: path.join(ROOT, 'client'), env: { ...process.env, ...OFFLINE } },
  );
  return JSON.parse(stdout)._internal.modResults;
}

test('check 12: onboarding never asks for a location, and neither phone build could', async ({ page }) => {
  const asked = [];
  await page.exposeFunction('reportLocationUse', (call) => asked.push(call));
  await page.addInitScript(() => {
    for (const call of ['getCurrentPosition', 'watchPosition'])
      Geolocation.prototype[call] = () => window.reportLocationUse(call);
    Permissions.prototype.query = ({ name }) => window.reportLocationUse(name);
  });

  const { name, uid } = await signUp(page);
  await expect(shown(page, WORDING.disclaimer)).toBeVisible();
  await fillIn(page, name);
  await finish(page);

  expect(asked).toEqual([]);
  await page.evaluate(() => navigator.geolocation.getCurrentPosition(() => undefined));
  expect(asked, 'the watch itself works').toEqual(['getCurrentPosition']);
  expect(await storedProfile(uid)).toEqual({
    trainerName: name,
    cityId: CITY_IDS.Portland,
    trainerLevel: null,
    isPublic: true,
    formerNames: [],
    createdAt: expect.anything(),
  });

  const { android, ios } = await nativeConfig();
  const granted = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  expect(granted).toEqual(['android.permission.INTERNET']);
  expect(ios.infoPlist.CFBundleDisplayName).toBe('Sparedex');
  expect(JSON.stringify([ios.infoPlist, ios.entitlements])).not.toMatch(/location/i);
});

test('each mistake is explained beside its field, and the corrected form saves', async ({ page }) => {
  const { name, uid } = await signUp(page);
  await field(page, 'Trainer name').fill('ab');
  await field(page, 'Trainer level (optional)').fill('51');
  await button(page, 'Save profile').click();
  await expect(page.getByRole('alert')).toHaveText([
    /3 to 20 characters/,
    'Choose your city',
    /from 1 to 50/,
  ]);
  await expectAccessible(page);

  await field(page, 'Trainer name').fill('Mossy Trail');
  await expect(page.getByRole('alert').first()).toHaveText(/Use only the letters/);

  await fillIn(page, ` ${name} `);
  await field(page, 'Trainer level (optional)').fill('50');
  await page.getByRole('switch', { name: 'Public profile' }).click();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await finish(page);
  expect(await storedProfile(uid)).toMatchObject({ trainerName: name, trainerLevel: 50, isPublic: false });
});

test("a private trainer's name is taken in any case, and the form keeps its input", async ({
  page,
  consoleErrors,
}) => {
  consoleErrors.allow(REFUSED_REQUEST);
  const holder = await newTrainer({ isPublic: false });
  const { name, uid } = await signUp(page);
  await fillIn(page, holder.trainerName.toLowerCase());
  await button(page, 'Save profile').click();
  await expect(page.getByRole('alert')).toHaveText('That name is taken. Try another.');
  await expect(field(page, 'Trainer name')).toBeFocused();
  expect(await storedProfile(uid)).toBeUndefined();

  await field(page, 'Trainer name').fill(name);
  await finish(page);
});

test('offline, the city can be chosen, and a failed save keeps the input', async ({
  page,
  consoleErrors,
}) => {
  consoleErrors.allow(NETWORK_ERRORS);
  const { name, uid } = await signUp(page);
  const reconnect = await goOffline(page);
  await fillIn(page, name);
  await button(page, 'Save profile').click();
  await expect(page.getByRole('alert')).toHaveText(/Can't reach Sparedex/);

  await reconnect();
  await finish(page);
  expect(await storedProfile(uid)).toMatchObject({ trainerName: name, cityId: CITY_IDS.Portland });
});

test('the city list loads with the picker, where a district finds its city', async ({ page }) => {
  const downloads = [];
  page.on('request', (request) => isCityList(new URL(request.url())) && downloads.push(request.url()));
  await signUp(page);
  expect(downloads).toHaveLength(0);

  await row(page, 'City').click();
  await expect(heading(page, "Type a city's name")).toBeVisible();
  expect(downloads).toHaveLength(1);

  const search = field(page, 'Search cities');
  await search.fill('zzzqqq');
  await expect(heading(page, 'No city matches')).toBeVisible();
  await search.fill('Brooklyn');
  await expect(button(sheet(page), 'New York City, New York, United States')).toBeVisible();
  await expectAccessible(page);
  await search.press('Enter');
  await expect(button(page, 'City: New York City, New York')).toBeVisible();
  await expect(sheet(page)).toBeHidden();
});

test('a city list that fails to download can be retried', async ({ page, consoleErrors }) => {
  consoleErrors.allow(NETWORK_ERRORS);
  await signUp(page);
  await page.route(isCityList, (route) => route.abort(), { times: 1 });
  await row(page, 'City').click();
  await button(sheet(page), 'Retry').click();
  await expect(field(page, 'Search cities')).toBeVisible();
});

test('an account without a profile can sign out', async ({ page }) => {
  const { name } = await signUp(page);
  await expect(shown(page, emailOf(name))).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});
