import { readFile } from 'node:fs/promises';

import { creatureOf } from '@sparedex/domain/creatures/documents';

import { addEntries } from '../../dev/demo/arrange';
import { genieExport } from '../support/collectionFiles';
import { expectAccessible } from './support/access';
import { button, db, expect, heading, newTrainer, sheet, shown, signIn, test } from './support/fixtures';
import { goOffline, NETWORK_ERRORS, stallBackend } from './support/network';
import { chooseFile, exportStorage, openImport, stat } from './support/transfer';

const SHEET = `My box
Species;CP;Level;Shiny;Fast move;Charged move
Dragonite;3000;30,5;yes;Dragon Breath;Outrage
Alolan Vulpix;500;51;;Powder Snow;
Shadow Machop;600;20;;;
Gengar;;20;;;
Gengar;12000;20;;;
2050;100;5;;;
Dragonfly;100;5;;;`;

const entriesOf = (trainer) => db.collection('entries').where('ownerId', '==', trainer.id);
const storedBy = async (trainer) =>
  (await entriesOf(trainer).get()).docs.map((entry) => entry.data()).sort((one, other) => other.cp - one.cp);

async function expectStoredOnce(trainer, count) {
  await expect
    .poll(async () => (await entriesOf(trainer).count().get()).data().count, { timeout: 90_000 })
    .toBe(count);
  expect(new Set((await storedBy(trainer)).map(({ importKey }) => importKey)).size).toBe(count);
}

async function startImport(page, content) {
  const trainer = await newTrainer();
  await signIn(page, trainer);
  await openImport(page);
  await chooseFile(page, content);
  return trainer;
}

test('the preview says what will happen, and saves only when told to', async ({ page }) => {
  const trainer = await startImport(page, SHEET);
  await expect(stat(page, 'New', 3)).toBeVisible();
  await expect(stat(page, 'Left out', 4)).toBeVisible();
  await expect(shown(page, 'CP 12000 is above 9999')).toBeVisible();
  await expect(shown(page, 'Level 51 is a temporary boost: saved as 50')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Show all left out').click();
  await expect(sheet(page)).toContainText('Row 9No species is called “Dragonfly”');
  await button(sheet(page), 'Close').click();

  await button(page, 'Cancel').click();
  await chooseFile(page, SHEET);
  await button(page, 'Import 3').click();
  await expect(shown(page, '3 of 3 synced')).toBeVisible();
  await expectAccessible(page);
  expect(await storedBy(trainer)).toMatchObject([
    { speciesId: 149, level: 30.5, shiny: true, fastMoveId: 204, chargedMoveIds: [277], tradeable: false },
    { speciesId: 66, shiny: false, traits: ['shadow'], tradeable: false },
    { speciesId: 10037, level: 50, tradeable: false },
  ]);

  await button(page, 'Go to Storage').click();
  await expect(shown(page, 'Alolan Vulpix')).toBeVisible();
});

test('the switches mark and list, never what the game will not trade, and the file adds nothing twice', async ({
  page,
}) => {
  const trainer = await startImport(page, SHEET);
  for (const name of ['Mark all shiny', 'List all that can be traded', /Alolan Vulpix/])
    await page.getByRole('switch', { name }).click();
  await button(page, 'Import 3').click();
  await expect(shown(page, '3 of 3 synced')).toBeVisible();
  expect((await storedBy(trainer)).map(({ shiny, tradeable }) => [shiny, tradeable])).toEqual([
    [true, true],
    [true, false],
    [true, false],
  ]);

  await button(page, 'Go to Storage').click();
  await openImport(page);
  await chooseFile(page, SHEET);
  await expect(stat(page, 'Already in', 3)).toBeVisible();
  await expect(heading(page, 'Nothing new to import')).toBeVisible();
});

test('a wrong file is refused with its cause, and a right one can follow', async ({ page }) => {
  await startImport(page, Buffer.from('89504e470d0a1a0a', 'hex'));
  await expect(page.getByRole('alert')).toContainText("isn't CSV text");
  await expectAccessible(page);
  await chooseFile(page, Buffer.alloc(10 * 1024 * 1024 + 1, 'a'));
  await expect(page.getByRole('alert')).toContainText('over 10 MB');
  await chooseFile(page, SHEET);
  await expect(stat(page, 'New', 3)).toBeVisible();
});

test('an export adds nothing to its own account, and imports equal into another', async ({
  page,
  newDevice,
}) => {
  const owner = await newTrainer();
  await addEntries(db, owner, [
    {
      shiny: true,
      fastMoveId: 204,
      chargedMoveIds: [285, 83],
      note: '=SUM(1,2) "fair" offers',
      gender: 'female',
      catchYear: 2016,
    },
    { speciesId: 669, cp: 340, level: 12.5, traits: ['lucky'], tradeable: false },
  ]);
  await signIn(page, owner);
  await expect(shown(page, 'Flabébé')).toBeVisible();
  const download = await exportStorage(page);
  expect(download.suggestedFilename()).toMatch(/^sparedex-storage-.*\.csv$/);
  const exported = await readFile(await download.path());

  await openImport(page);
  await chooseFile(page, `Name,CP,Level\n${'Mew,500,9\n'.repeat(14_999)}`);
  await expect(page.getByRole('alert')).toContainText('storage has room for 14,998 more');
  await chooseFile(page, exported);
  await expect(stat(page, 'Already in', 2)).toBeVisible();

  const other = await newDevice();
  const heir = await startImport(other, exported);
  await button(other, 'Import 2').click();
  await expect(shown(other, '2 of 2 synced')).toBeVisible();
  const contents = async (trainer) =>
    (await storedBy(trainer)).map((entry) => [creatureOf(entry), entry.note, entry.tradeable]);
  expect(await contents(heir)).toEqual(await contents(owner));
});

test('closing the app midway loses nothing and repeats nothing', async ({ page, context, consoleErrors }) => {
  consoleErrors.allow(NETWORK_ERRORS);
  const trainer = await startImport(page, genieExport(400));
  await button(page, 'Import 400').click();
  await page.waitForFunction(() => /\b[1-9]\d+ of 400 synced/.test(document.body.innerText));
  await page.close();
  expect((await storedBy(trainer)).length).toBeLessThan(400);

  const reopened = await context.newPage();
  await reopened.goto('/');
  await expect(shown(reopened, /^400 creatures/)).toBeVisible();
  await expectStoredOnce(trainer, 400);
});

for (const [fault, cut] of [
  ['drops', goOffline],
  ['stalls', stallBackend],
] as const) {
  test(`an import finishes by itself after the connection ${fault}`, async ({ page, consoleErrors }) => {
    consoleErrors.allow(NETWORK_ERRORS);
    const trainer = await startImport(page, genieExport(120));
    await expect(stat(page, 'New', 120)).toBeVisible();
    const restore = await cut(page);
    await button(page, 'Import 120').click();
    await expect(shown(page, 'Waiting for a connection')).toBeVisible({ timeout: 45_000 });
    await expect(shown(page, '0 of 120 synced', { exact: true })).toBeVisible();

    await restore();
    await expect(shown(page, '120 of 120 synced')).toBeVisible({ timeout: 60_000 });
    await expectStoredOnce(trainer, 120);
  });
}
