import { paths } from '@sparedex/domain/documents';
import { FieldValue } from 'firebase-admin/firestore';

import { addEntries } from '../../dev/demo/arrange';
import { genieExport } from '../support/collectionFiles';
import { addresses } from '../support/stack';
import { expectAccessible } from './support/access';
import {
  button,
  db,
  expect,
  heading,
  newTrainer,
  sheet,
  shown,
  signIn,
  submitSignIn,
  tab,
  test,
} from './support/fixtures';
import { savedKeys } from './support/messages';
import { goOffline, NETWORK_ERRORS, stallBackend } from './support/network';
import { addCreature, entryRows, pickSpecies, rowLabels, tradeSwitch } from './support/storage';
import { chooseFile, openImport } from './support/transfer';

const DRAGONITE = 'Dragonite, CP 3000, level 30';
const EEVEE = 'Eevee, CP 500, level 30';
const LAPRAS = 'Lapras, CP 1500, level 25';

test.beforeEach(({ consoleErrors }) => void consoleErrors.allow(NETWORK_ERRORS));

async function openStorage(page) {
  const trainer = await newTrainer();
  const ids = await addEntries(db, trainer, [{}, { speciesId: 133, cp: 500 }]);
  await signIn(page, trainer);
  await expect(entryRows(page)).toHaveCount(2);
  const [dragonite, eevee] = ids.map((id) => db.doc(paths.item('entries', id)));
  return { trainer, dragonite, eevee };
}

const isTradeable = async (entry) => (await entry.get()).get('tradeable');
const isFirestore = ({ port }) => Number(port) === addresses.ports.firestore;

/** Replaces text in the values that the app has saved under keys with this part. */
const rewriteSaved = (page, part, from, to) =>
  page.evaluate(
    ([part, from, to]) =>
      new Promise((done) => {
        indexedDB.open('sparedex').onsuccess = ({ target }) => {
          const change = target.result.transaction('values', 'readwrite');
          change.oncomplete = () => done();
          change.objectStore('values').openCursor().onsuccess = ({ target: { result: saved } }) => {
            if (saved?.key.includes(part)) saved.update(saved.value.replace(from, to));
            saved?.continue();
          };
        };
      }),
    [part, from, to],
  );

/** Skips time limits and the pauses between retries, until something shows. */
const waitOut = (page, locator) =>
  expect(async () => {
    await page.clock.fastForward(16_000);
    await expect(locator).toBeVisible({ timeout: 4000 });
  }).toPass({ intervals: [0], timeout: 60_000 });

test('storage opens from a cold start while the connection is stalled', async ({ page }) => {
  await openStorage(page);
  await expect.poll(async () => (await savedKeys(page)).join()).toContain('entries/copy');

  await stallBackend(page);
  await page.reload();

  await expect(entryRows(page)).toHaveCount(2);
});

test('offline edits survive an offline restart and reach a second device', async ({ page, newDevice }) => {
  const { trainer } = await openStorage(page);
  const tablet = await signIn(await newDevice(), trainer);
  const reconnect = await goOffline(page);

  await addCreature(page, { species: 'Lapras', cp: 1500, level: 25 });
  await tradeSwitch(page, DRAGONITE).click();
  await entryRows(page, EEVEE).click();
  await page.getByRole('button', { name: /^Delete/ }).click();
  await button(sheet(page), 'Delete').click();
  await expect(shown(page, 'Offline · 3 changes waiting')).toBeVisible();
  await tab(page, 'Wishlist').click();
  await button(page, 'Add your first wish').click();
  await pickSpecies(page, 'Snorlax');
  await button(page, 'Save').click();
  await expect(shown(page, 'Offline · 1 change waiting')).toBeVisible();

  await page.goto('/');
  await expect(shown(page, '3 changes waiting')).toBeVisible();
  await expect.poll(() => rowLabels(page)).toEqual([LAPRAS, DRAGONITE]);
  expect(await rowLabels(tablet)).toEqual([DRAGONITE, EEVEE]);
  await expectAccessible(page);

  await reconnect();
  await expect(shown(page, 'waiting')).toBeHidden();
  await expect.poll(() => rowLabels(tablet)).toEqual([LAPRAS, DRAGONITE]);
  await expect(tradeSwitch(tablet, DRAGONITE)).not.toBeChecked();
  await tab(tablet, 'Wishlist').click();
  await expect(shown(tablet, 'Snorlax')).toBeVisible();
});

for (const [fault, answer] of [
  ['the connection dies without a sign', () => undefined],
  ['the backend goes away and comes back', (route) => route.abort('connectionrefused')],
]) {
  test(`an import ends whole when ${fault} midway`, async ({ page }) => {
    await page.clock.install();
    const { trainer } = await openStorage(page);
    await openImport(page);
    await chooseFile(page, genieExport(60, 1));

    let [requests, faulty] = [0, true];
    await page.route(isFirestore, (route) => (faulty && ++requests > 1 ? answer(route) : route.fallback()));
    await button(page, 'Import 60').click();
    await waitOut(page, shown(page, 'Waiting for a connection'));
    await button(page, 'Go to Storage').click();
    await expect(shown(page, /Can't reach Sparedex · \d+ changes waiting/)).toBeVisible();

    faulty = false;
    await waitOut(page, page.locator('body', { hasNotText: 'changes waiting' }));
    const saved = await db.collection('entries').where('ownerId', '==', trainer.id).count().get();
    expect(saved.data().count).toBe(62);
    await expect(shown(page, '62 creatures')).toBeVisible();
  });
}

test('an edit that meets a lock is explained, and a refused one waits for a decision', async ({ page }) => {
  const { dragonite, eevee } = await openStorage(page);
  const reconnect = await goOffline(page);
  await tradeSwitch(page, DRAGONITE).click();
  await tradeSwitch(page, EEVEE).click();
  await expect(shown(page, '2 changes waiting')).toBeVisible();
  await dragonite.update({ lockedInNegotiationId: 'trade', updatedAt: FieldValue.serverTimestamp() });
  // The editor allows nothing that the rules refuse, but a release with other limits could have queued this.
  await rewriteSaved(page, '/edits/', ',133,500,', ',133,5,');
  await page.reload();
  await expect(shown(page, '2 changes waiting')).toBeVisible();
  await reconnect();

  await button(page, 'See why').click();
  await expect(sheet(page)).toContainText(/Dragonite.*reserved for a trade/);
  await expectAccessible(page);
  await button(page, 'Got it').click();
  await expect(button(page, `Reserved: ${DRAGONITE}`)).toBeVisible();

  await button(page, 'Review').click();
  await expect(sheet(page)).toContainText(/Eevee.*didn't accept/);
  await expectAccessible(page);
  await button(sheet(page), 'Retry').click();
  await button(page, 'Review').click();
  await button(sheet(page), 'Discard').click();
  await expect(heading(page, 'Discard 1 change?')).toBeVisible();
  await button(sheet(page), 'Discard').click();
  await expect(tradeSwitch(page, EEVEE)).toBeChecked();
  await expect(shown(page, /\d change/)).toBeHidden();
  expect(await Promise.all([dragonite, eevee].map(isTradeable))).toEqual([true, true]);
});

test('damaged saved state is reported, and what is sound still syncs', async ({ page }) => {
  const { dragonite } = await openStorage(page);
  const reconnect = await goOffline(page);
  await tradeSwitch(page, DRAGONITE).click();
  await tradeSwitch(page, EEVEE).click();
  await expect(shown(page, '2 changes waiting')).toBeVisible();
  await rewriteSaved(page, '/lists/entries/', ',133,500,', '\0');

  await page.reload();
  await expect(shown(page, 'were damaged')).toBeVisible();
  await expect.poll(() => rowLabels(page)).toEqual([DRAGONITE]);
  await reconnect();
  await expect(tradeSwitch(page, EEVEE)).toBeChecked();
  await expect.poll(() => isTradeable(dragonite)).toBe(false);
  await button(page, 'Dismiss').click();
  await expect(shown(page, 'were damaged')).toBeHidden();
});

test('an edit on its way at sign-out is not shown to, or sent by, the next account', async ({ page }) => {
  const { trainer, dragonite } = await openStorage(page);
  const isWrite = ({ pathname }) => pathname.includes('/Write/');
  await page.route(isWrite, (route) => route.abort());
  await tradeSwitch(page, DRAGONITE).click();
  await expect(shown(page, 'Syncing · 1 change waiting')).toBeVisible();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await button(page, 'Sign out anyway').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.unroute(isWrite);

  await submitSignIn(page, await newTrainer());
  await expect(heading(page, 'Your storage is empty')).toBeVisible();
  await expect(shown(page, 'waiting')).toBeHidden();
  expect(await isTradeable(dragonite)).toBe(true);

  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await submitSignIn(page, trainer);
  await expect.poll(() => rowLabels(page)).toEqual([DRAGONITE, EEVEE]);
  await expect.poll(() => isTradeable(dragonite)).toBe(false);
});
