import { readFile } from 'node:fs/promises';

import { paths } from '@sparedex/domain/documents';
import { profileLink } from '@sparedex/domain/links';
import { WORDING } from '@sparedex/domain/wording';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { addEntries, addWishes } from '../../dev/demo/arrange';
import { addresses } from '../support/stack';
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
  submitSignIn,
  tab,
  test,
} from './support/fixtures';
import { goOffline, NETWORK_ERRORS, REFUSED_REQUEST } from './support/network';
import { tradeSwitch } from './support/storage';

const MARKUP = '"><img src=x onerror=alert(1)><b>';
const DRAGONITE = { shiny: true, cp: 1500, fastMoveId: 204, note: MARKUP };
const UNLISTED = { speciesId: 150, tradeable: false };
/** Two pages, which end with the one Snorlax. */
const TWO_PAGES = [DRAGONITE, UNLISTED, ...Array(28).fill({ speciesId: 25, cp: 400 }), { speciesId: 143 }];

const pageLink = ({ trainerName }) => profileLink(addresses.siteUrl, trainerName);
const appLink = ({ trainerName }) => profileLink(addresses.appUrl, trainerName);
const change = (trainer, fields) => db.doc(paths.profile(trainer.id)).update(fields);
const link = (page, name) => page.getByRole('link', { name, exact: true });
const tiles = (page) => page.getByRole('article');

async function ownerWith(entries, wishes = [{ speciesId: 94, minLevel: 30 }]) {
  const owner = await newTrainer({ trainerLevel: 44 });
  await Promise.all([addEntries(db, owner, entries), addWishes(db, owner, wishes)]);
  return owner;
}

async function copiedBy(control) {
  const page = control.page();
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate(() => navigator.clipboard.writeText(''));
  await control.click();
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await expect.poll(clipboard).not.toBe('');
  return clipboard();
}

async function scanQrCode(page) {
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

test('check 10: a shared link shows the profile read-only, asks to sign in, and closes when private', async ({
  page,
  newDevice,
  consoleErrors,
}) => {
  consoleErrors.allow(REFUSED_REQUEST);
  const owner = await ownerWith([DRAGONITE, UNLISTED]);
  await signIn(page, owner);
  await button(page, 'Share your profile').click();
  const shared = await copiedBy(button(page, 'Copy link'));

  const visitor = await newDevice();
  await visitor.goto(shared);
  await expect(visitor.getByRole('listitem')).toHaveText([/Dragonite/, /Gengar/]);
  await expectAccessible(visitor);
  await link(visitor, 'Open in Sparedex').click();

  await expect(heading(visitor, owner.trainerName)).toBeVisible();
  await expect(shown(visitor, 'Portland, Oregon · Level 44')).toBeVisible();
  await expect(tiles(visitor)).toHaveText([/Shiny.*Dragonite.*CP 1500 · Level 30.*Dragon Breath/]);
  await expect(visitor.getByRole('button')).toHaveCount(['Back', 'Message', 'Start Negotiation'].length);
  await expectAccessible(visitor);
  await button(visitor, 'Message').click();
  await expect(shown(visitor, `Sign in to contact ${owner.trainerName}.`)).toBeVisible();

  await change(owner, { isPublic: false });
  await button(visitor, 'Back').click();
  await expect(heading(visitor, WORDING.profileUnavailable)).toBeVisible();
  await expect(tiles(visitor)).toHaveCount(0);
  expect((await visitor.goto(shared)).status()).toBe(404);
  await expect(heading(visitor, WORDING.profileUnavailable)).toBeVisible();
  await expectAccessible(visitor);

  await expect(sheet(page).getByText("won't open for anyone")).toBeVisible();
  await button(sheet(page), 'Settings').click();
  await expect(heading(page, 'Settings')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the QR code opens a page that searches, filters and pages with scripts off', async ({
  page,
  newDevice,
}) => {
  const owner = await ownerWith(TWO_PAGES);
  await signIn(page, owner);
  await button(page, 'Share your profile').click();
  const scanned = await scanQrCode(page);
  await expectAccessible(page);

  const visitor = await newDevice({ javaScriptEnabled: false });
  const requested = [];
  visitor.on('request', (request) => requested.push(request.url()));
  await visitor.goto(scanned);
  const offers = visitor.getByRole('region', { name: 'For trade' }).getByRole('listitem');
  await expect(offers).toHaveCount(24);
  await expect(offers.first()).toContainText(`Dragon Breath${MARKUP}`);
  await expect(visitor.getByText(WORDING.disclaimer)).toBeVisible();
  expect(requested).toEqual([pageLink(owner)]);

  await link(visitor, 'More for trade').click();
  await expect(offers).toHaveCount(6);
  await link(visitor, 'Shiny only').click();
  await expect(offers).toHaveText([/Dragonite/]);

  const search = field(visitor, 'Search this profile');
  await search.fill('snor');
  await search.press('Enter');
  await expect(offers).toHaveCount(0);
  await link(visitor, 'Shiny only').click();
  await expect(offers).toHaveText([/Snorlax/]);

  await search.fill(MARKUP);
  await button(visitor, 'Search').click();
  await expect(offers).toHaveCount(0);
  await expect(search).toHaveValue(MARKUP);
  await expect(visitor.locator('main img')).toHaveCount(0);

  await link(visitor, 'Clear search').click();
  await link(visitor, 'Wishlist').click();
  await expect(visitor.getByRole('listitem')).toHaveText([/Gengar.*Level 30\+/]);
});

test('a visitor signs in from a profile, comes back to it and sees what matches', async ({
  page,
  consoleErrors,
}) => {
  consoleErrors.allow(REFUSED_REQUEST);
  const owner = await ownerWith(TWO_PAGES, [{ speciesId: 94 }, { speciesId: 94, shinyRequired: true }]);
  const viewer = await ownerWith(
    [{ speciesId: 94 }],
    [{ shinyRequired: true }, { speciesId: 25, minCp: 401 }],
  );

  await page.goto(`/PROFILE/${owner.trainerName.toUpperCase()}/?utm_source=chat`);
  await button(page, 'Start Negotiation').click();
  await submitSignIn(page, viewer);
  await expect(button(page, 'Block or report')).toBeVisible();
  await expect(page.getByRole('group', { name: 'For trade: 30' })).toBeVisible();
  await expect(tiles(page).filter({ hasText: WORDING.matchesWishlist })).toHaveText([/Dragonite/]);

  await tiles(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(tiles(page).getByText('Snorlax')).toBeInViewport({ timeout: 300 });
  }).toPass();

  await field(page, 'Search this profile').fill('143');
  await expect(tiles(page)).toHaveText([/Snorlax/]);
  await page.getByRole('checkbox', { name: 'Shiny only' }).click();
  await expect(heading(page, 'Nothing matches')).toBeVisible();
  await button(page, 'Clear search').click();
  await expect(tiles(page)).toHaveText([/Dragonite/]);
  await page.getByRole('checkbox', { name: 'Shiny only' }).click();
  await page.getByRole('tab', { name: 'Wishlist' }).first().click();
  await expect(tiles(page)).toHaveCount(2);
  await expect(tiles(page).filter({ hasText: 'you can fill this wish' })).not.toContainText('Shiny');

  await tab(page, 'Storage').click();
  await db.doc(paths.block(owner.id, viewer.id)).set({ blockerId: owner.id, blockedId: viewer.id });
  await tab(page, 'Search').click();
  await expect(heading(page, WORDING.profileUnavailable)).toBeVisible();
});

test('signed in, a link opens from a cold start in any case, and follows a rename', async ({ page }) => {
  const formerName = `was-${Date.now()}`;
  const [owner, viewer] = await Promise.all([newTrainer({ formerNames: [formerName] }), newTrainer()]);
  await signIn(page, viewer);

  await page.goto(`/Profile/${formerName.toUpperCase()}/?fbclid=1`);
  await expect(heading(page, owner.trainerName)).toBeVisible();
  await expect(heading(page, 'Nothing for trade yet')).toBeVisible();
  await button(page, 'Message').click();
  await expect(page).toHaveURL(new RegExp(`thread/${owner.id}`));

  await db.doc(paths.name(formerName)).delete();
  await button(page, 'Back').click();
  await expect(heading(page, WORDING.profileUnavailable)).toBeVisible();
});

test('the image is drawn again once queued edits have synced', async ({ page }) => {
  await signIn(page, await ownerWith([DRAGONITE]));
  await expect(tradeSwitch(page, '')).toBeChecked();
  let releaseWrites;
  const writesReleased = new Promise((resolve) => (releaseWrites = resolve));
  await page.route('**/Write/channel*', (route) => writesReleased.then(() => route.fallback()));
  await tradeSwitch(page, '').click();
  await button(page, 'Share your profile').click();
  await button(page, 'Image').click();
  await expect(sheet(page)).toContainText('once they have synced');
  await expect(page.getByLabel('Your best offers and wishes')).toBeVisible();

  const cardRequest = page.waitForRequest('**/card/*.png');
  releaseWrites();

  await cardRequest;
  await expect(sheet(page)).not.toContainText('once they have synced');
});

test('a trainer shares their image, and everything else with no connection', async ({
  page,
  consoleErrors,
}) => {
  consoleErrors.allow(NETWORK_ERRORS);
  const owner = await ownerWith([DRAGONITE, UNLISTED]);
  await signIn(page, owner);
  await button(page, 'Share your profile').click();
  await expect(page.getByLabel('Wanted: 1')).toBeVisible();
  await button(page, 'Image').click();
  await expect(page.getByLabel('Your best offers and wishes')).toBeVisible();
  await expectAccessible(page);
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Share image').click()]);
  expect(PNG.sync.read(await readFile(await download.path()))).toMatchObject({ width: 1200, height: 630 });

  await goOffline(page);
  await page.goto(appLink(owner).toLowerCase());
  await expect(heading(page, 'Your profile')).toBeVisible();
  await expect(tiles(page)).toHaveText([/Dragonite/]);
  await button(page, 'Share').click();
  expect(await scanQrCode(page)).toBe(pageLink(owner));
  expect(await copiedBy(button(page, 'Copy app link'))).toBe(appLink(owner));
  // This browser has no share sheet.
  expect(await copiedBy(button(page, 'Share link'))).toBe(pageLink(owner));

  const copy = (name) => copiedBy(button(page.getByRole('group', { name, exact: true }), 'Copy'));
  await button(page, 'Text list').click();
  expect(await copy('List')).toContain(
    'FOR TRADE (1)\n- ✨Dragonite · CP 1500 · Level 30 · Dragon Breath\n\n',
  );
  await button(sheet(page), 'Close').click();

  await button(page, 'Game search').click();
  await expectAccessible(page);
  expect(await copy('Search for wishes')).toBe('94&!traded&!shadow');
  expect(await copy('Search for offers')).toBe('149&shiny&cp1500&!traded&!shadow');
  await button(sheet(page), 'Close').click();

  await button(page, 'Image').click();
  await expect(button(sheet(page), 'Retry')).toBeVisible();
});
