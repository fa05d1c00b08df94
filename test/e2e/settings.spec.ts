import { paths } from '@sparedex/domain/documents';
import { WORDING } from '@sparedex/domain/wording';

import { addEntries, CITY_IDS } from '../../dev/demo/arrange';
import { expectAccessible } from './support/access';
import {
  button,
  db,
  expect,
  field,
  heading,
  newTrainer,
  sheet,
  shown,
  signIn,
  test,
} from './support/fixtures';
import { goOffline, NETWORK_ERRORS, REFUSED_REQUEST, stallBackend } from './support/network';
import { chooseCity, row, storedProfile } from './support/profile';

const privateSwitch = (page) => page.getByRole('switch', { name: 'Private profile' });
const keepLinksSwitch = (page) => page.getByRole('switch', { name: 'Keep old links working' });
const holderOf = async (name) => (await db.doc(paths.name(name)).get()).get('ownerId');
const storedEntry = async (id) => (await db.doc(paths.item('entries', id)).get()).data();

async function openSettings(page, fields?) {
  const trainer = await newTrainer(fields);
  const [entryId] = await addEntries(db, trainer, [{}]);
  await signIn(page, trainer);
  await button(page, 'Settings').click();
  return { ...trainer, entryId };
}

async function startRename(page, name) {
  await row(page, 'Trainer name').click();
  await field(sheet(page), 'Trainer name').fill(name);
}

async function saveName(page, name) {
  await button(page, 'Save name').click();
  await expect(sheet(page)).toBeHidden();
  await expect(button(page, `Trainer name: ${name}`)).toBeVisible();
}

test('moving city and going private reach the profile, and then its entries', async ({ page }) => {
  const { id, entryId } = await openSettings(page);
  await chooseCity(page, '東京', 'Tokyo, Japan');
  await expect(button(page, 'City: Tokyo, Japan')).toBeVisible();
  await expect.poll(() => storedEntry(entryId)).toMatchObject({ cityId: CITY_IDS.Tokyo, ownerPublic: true });

  await privateSwitch(page).click();
  await expect(privateSwitch(page)).toBeChecked();
  expect(await storedProfile(id)).toMatchObject({ cityId: CITY_IDS.Tokyo, isPublic: false });
  await expect.poll(() => storedEntry(entryId)).toMatchObject({ ownerPublic: false });
});

test('the level can be set and cleared, within its range', async ({ page }) => {
  const { id } = await openSettings(page);
  const save = async (text) => {
    await field(page, 'Trainer level (optional)').fill(text);
    await button(page, 'Save level').click();
  };
  await row(page, 'Trainer level').click();
  await save('0');
  await expect(page.getByRole('alert')).toHaveText(/from 1 to 50/);
  await save('44');
  await button(page, 'Trainer level: 44').click();
  await save('');
  await expect(button(page, 'Trainer level: Not shown')).toBeVisible();
  expect(await storedProfile(id)).toMatchObject({ trainerLevel: null });
});

for (const keep of [true, false]) {
  test(`after a rename, old links ${keep ? 'lead to the new name' : 'stop and the name is free'}`, async ({
    page,
    newDevice,
  }) => {
    const { id, trainerName } = await openSettings(page);
    const renamed = `${trainerName}-2`;
    await startRename(page, renamed);
    await keepLinksSwitch(page).setChecked(keep);
    await expectAccessible(page);
    await saveName(page, renamed);

    const visitor = await newDevice();
    await visitor.goto(`/profile/${trainerName}`);
    await expect(shown(visitor, keep ? renamed : WORDING.profileUnavailable, { exact: true })).toBeVisible();
    expect(await holderOf(trainerName)).toBe(keep ? id : undefined);
  });
}

test('a fourth kept name releases the oldest, and the dialog says so first', async ({ page }) => {
  const formerNames = ['a', 'b', 'c'].map((letter) => `${letter}${Date.now()}`);
  const { id, trainerName } = await openSettings(page, { formerNames });
  await startRename(page, `${trainerName}-2`);
  await expect(sheet(page)).toContainText(`${formerNames[0]} is released`);
  await saveName(page, `${trainerName}-2`);
  expect(await Promise.all([...formerNames, trainerName].map(holderOf))).toEqual([undefined, id, id, id]);
});

test('a taken name is refused, and a change of case asks nothing about links', async ({
  page,
  consoleErrors,
}) => {
  consoleErrors.allow(REFUSED_REQUEST);
  const other = await newTrainer();
  const { id, trainerName } = await openSettings(page);
  await startRename(page, other.trainerName);
  await button(page, 'Save name').click();
  await expect(page.getByRole('alert')).toHaveText('That name is taken. Try another.');
  await expect(field(sheet(page), 'Trainer name')).toHaveValue(other.trainerName);

  await field(sheet(page), 'Trainer name').fill(trainerName.toLowerCase());
  await expect(keepLinksSwitch(page)).toBeHidden();
  await saveName(page, trainerName.toLowerCase());
  expect(await storedProfile(id)).toMatchObject({ formerNames: [] });
});

test('offline, each change says that it failed and keeps its input', async ({ page, consoleErrors }) => {
  consoleErrors.allow(NETWORK_ERRORS);
  const { id, trainerName } = await openSettings(page);
  const reconnect = await goOffline(page);
  await chooseCity(page, 'islington', 'London, England, United Kingdom');
  await privateSwitch(page).click();
  await expect(shown(page, /Can't reach Sparedex/)).toHaveCount(2);
  await expect(privateSwitch(page)).not.toBeChecked();
  await startRename(page, `${trainerName}-2`);
  await button(page, 'Save name').click();
  await expect(sheet(page).getByRole('alert')).toHaveText(/Can't reach Sparedex/);

  await reconnect();
  await saveName(page, `${trainerName}-2`);
  await button(page, 'Retry').click();
  await expect(button(page, 'City: London, England')).toBeVisible();
  expect(await storedProfile(id)).toMatchObject({ cityId: CITY_IDS.London, isPublic: true });
});

test('going public, once reported as failed, does not happen later', async ({ page, consoleErrors }) => {
  consoleErrors.allow(NETWORK_ERRORS);
  await page.clock.install();
  const { id } = await openSettings(page, { isPublic: false });
  const recover = await stallBackend(page);
  await privateSwitch(page).click();
  await expect(privateSwitch(page)).toBeDisabled();
  await page.clock.fastForward(15_000);
  await expect(shown(page, /Can't reach Sparedex/)).toBeVisible();

  await recover();
  await chooseCity(page, 'tokyo', 'Tokyo, Japan');
  await expect(button(page, 'City: Tokyo, Japan')).toBeVisible();
  expect(await storedProfile(id)).toMatchObject({ isPublic: false });
});

test('signing out warns of an unsynced edit, which is sent at the next sign-in', async ({
  page,
  consoleErrors,
}) => {
  consoleErrors.allow(NETWORK_ERRORS);
  const trainer = await openSettings(page);
  await button(page, 'Back').click();
  const tradeable = page.getByRole('switch', { name: /Tradeable/i });
  await expect(tradeable).toBeChecked();
  const reconnect = await goOffline(page);
  await tradeable.click();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(sheet(page)).toContainText('1 edit has not synced yet');
  await button(page, 'Sign out anyway').click();
  await expect(button(page, 'Sign in')).toBeVisible();

  await reconnect();
  await signIn(page, trainer);
  await expect.poll(() => storedEntry(trainer.entryId)).toMatchObject({ tradeable: false });
});

test('Settings leads to what Sparedex knows, the credits, the profile and the way out', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openSettings(page);
  await expect(shown(page, WORDING.disclaimer)).toBeVisible();
  await expectAccessible(page);

  for (const [way, text] of [
    ['What Sparedex knows', 'Portland, Oregon'],
    ['Credits', 'GeoNames'],
    ['View my profile', 'Dragonite'],
  ]) {
    await button(page, way).click();
    await expect(heading(page, 'Settings')).toBeHidden();
    await expect(shown(page, text)).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Back').click();
  }

  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});
