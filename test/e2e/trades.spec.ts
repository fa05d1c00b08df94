import { PAGE_SIZE } from '@sparedex/domain/limits';
import { paths } from '@sparedex/domain/documents';
import { WORDING } from '@sparedex/domain/wording';

import { addEntries } from '../../dev/demo/arrange';
import { proposeTrade } from '../../dev/demo/trades';
import { expectAccessible } from './support/access';
import { button, db, expect, heading, newTrainer, sheet, shown, signIn, tab, test } from './support/fixtures';
import { goOffline, NETWORK_ERRORS, stallBackend } from './support/network';
import { entryRows, swipeLeft, tradeSwitch } from './support/storage';
import { column, copyTrade, markCompleted, openTrade, pick, standing, tradeRows } from './support/trades';

const [GENGAR, LAPRAS, SNORLAX, DRAGONITE] = [94, 131, 143, 149];
const UNREACHABLE = /Can't reach Sparedex/;

async function trainerWith(...speciesIds) {
  const trainer = await newTrainer();
  const entries = speciesIds.map((speciesId) => ({ speciesId }));
  return { ...trainer, has: await addEntries(db, trainer, entries) };
}

const twoTrainers = () => Promise.all([trainerWith(DRAGONITE, LAPRAS), trainerWith(GENGAR, SNORLAX)]);

const steps = (page) =>
  page.getByRole('button', { name: /^(Propose|Counter|Accept|Decline|Cancel|Mark Completed)$/ });

test('check 7: a trade is proposed, countered, accepted, locked and completed', async ({
  page,
  newDevice,
}) => {
  const [a, b] = await twoTrainers();
  const [deviceA, deviceB] = await Promise.all([signIn(page, a), signIn(await newDevice(), b)]);

  await tab(deviceA, 'Trades').click();
  await expect(heading(deviceA, 'No trades yet')).toBeVisible();

  await deviceB.goto(`/profile/${a.trainerName}`);
  await button(deviceB, 'Start Negotiation').click();
  await pick(deviceB, 'I give', 'Gengar');
  await pick(deviceB, 'I want', 'Dragonite');
  await button(deviceB, 'Propose').click();
  await expect(standing(deviceB)).toContainText('Proposed');
  await expect(steps(deviceB)).toHaveText(['Cancel']);

  await expect(tab(deviceA, 'Trades')).toHaveAccessibleName('Trades, 1 waiting for you');
  await expect(heading(deviceA, 'Proposed')).toBeVisible();
  await expectAccessible(deviceA);
  await tradeRows(deviceA, b).click();
  await expect(column(deviceA, 'I give')).toContainText('Dragonite');
  await expect(steps(deviceA)).toHaveText(['Cancel', 'Decline', 'Counter', 'Accept']);
  await button(deviceA, 'Counter').click();
  await pick(deviceA, 'I want', 'Snorlax');
  await expectAccessible(deviceA);
  await button(deviceA, 'Send counter').click();

  await expect(column(deviceB, 'I give')).toContainText('Snorlax');
  await expect(tab(deviceA, 'Trades')).toHaveAccessibleName('Trades');
  await button(deviceB, 'Accept').click();
  for (const device of [deviceA, deviceB]) await expect(standing(device)).toContainText('Accepted');

  await tab(deviceA, 'Storage').click();
  await expect(deviceA.getByRole('button', { name: /^Reserved: Dragonite/ })).toBeVisible();
  await swipeLeft(deviceA, entryRows(deviceA, 'Dragonite'));
  await expect(shown(deviceA, /reserved for a trade and can't be deleted/)).toBeVisible();

  await tab(deviceA, 'Trades').click();
  await markCompleted(deviceA);
  await expect(standing(deviceB)).toContainText(`${a.trainerName} marked it completed`);
  await markCompleted(deviceB);
  for (const device of [deviceA, deviceB]) {
    await expect(standing(device)).toContainText('Completed');
    await expect(steps(device)).toHaveCount(0);
    await expect(device.getByRole('listitem')).toHaveCount(5);
    await tab(device, 'Storage').click();
  }
  await expect(entryRows(deviceA)).toHaveText([/Lapras/]);
  await expect(button(deviceB, 'Add your first creature')).toBeVisible();
});

test('a draft holds six a side, survives a restart, and goes once proposed', async ({ page }) => {
  const [own, other] = await Promise.all([trainerWith(GENGAR, SNORLAX), trainerWith(1, 2, 3, 4, 5, 6, 7)]);
  await signIn(page, own);
  await page.goto(`/trades/negotiation?trainerId=${other.id}`);

  await button(page, 'Add to I want').click();
  const choices = sheet(page).getByRole('checkbox');
  for (let index = 0; index < 6; index++) await choices.nth(index).click();
  await expect(choices.nth(6)).toBeDisabled();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(button(page, 'Add to I want')).toBeHidden();
  await button(page, 'Propose').click();
  await expect(page.getByRole('alert')).toHaveText('Each side needs 1 to 6 creatures.');

  await page.goto('/trades');
  await tradeRows(page, other, 'draft').click();
  await expect(column(page, 'I want').getByRole('button', { name: /^Remove/ })).toHaveCount(6);
  await pick(page, 'I give', 'Gengar');
  await button(page, 'Propose').click();
  await button(page, 'Cancel').click();
  await button(page, 'Cancel trade').click();
  await expect(standing(page)).toContainText('Cancelled');
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(tradeRows(page, other)).toHaveAccessibleName(/cancelled\. Gengar for Bulbasaur \+5/);
});

test('a withdrawn item is announced, and can be replaced after its owner goes private', async ({
  page,
  newDevice,
}) => {
  const [a, b] = await twoTrainers();
  await proposeTrade(db, a, b, [a.has[0], b.has[0]]);
  const [deviceA] = await Promise.all([signIn(await newDevice(), a), signIn(page, b)]);
  await openTrade(page, a);

  await tradeSwitch(deviceA, 'Dragonite').click();
  await expect(shown(page, WORDING.itemWithdrawn)).toBeVisible();
  await expect(column(page, 'I want')).not.toContainText('Dragonite');
  await expect(steps(page)).toHaveText(['Cancel', 'Decline', 'Counter']);

  await db.doc(paths.profile(a.id)).update({ isPublic: false });
  await button(page, 'Counter').click();
  await pick(page, 'I want', 'Lapras');
  await button(page, 'Send counter').click();

  await openTrade(deviceA, b);
  await button(deviceA, 'Decline').click();
  await button(deviceA, 'Decline trade').click();
  await expect(standing(page)).toContainText('Declined');
});

test('an acceptance that is cut off or stalls offers a retry, and happens once', async ({
  page,
  consoleErrors,
}) => {
  consoleErrors.allow(NETWORK_ERRORS);
  const [a, b] = await twoTrainers();
  const trade = await proposeTrade(db, a, b, [a.has[0], b.has[0]]);
  await page.clock.install();
  await signIn(page, b);
  await openTrade(page, a);
  await expect(button(page, 'Accept')).toBeVisible();

  const reconnect = await goOffline(page);
  await button(page, 'Accept').click();
  await expect(page.getByRole('alert')).toHaveText(UNREACHABLE);
  await reconnect();
  await expect(shown(page, "You're offline")).toBeHidden();

  const stalled = new Promise((hold) => page.route('**/negotiate', hold, { times: 1 }));
  await button(page, 'Retry').click();
  const lateRequest = await stalled;
  await page.clock.fastForward(16_000);
  await expect(page.getByRole('alert')).toHaveText(UNREACHABLE);
  expect((await trade.read()).status).toBe('proposed');

  await button(page, 'Retry').click();
  await expect(standing(page)).toContainText('Accepted');
  expect((await lateRequest.fetch()).ok()).toBe(true);
  expect((await trade.read()).history.map(({ kind }) => kind)).toEqual(['propose', 'accept']);
  await expect(page.getByRole('alert')).toBeHidden();
});

test('Trades offers a retry when stalled, and then pages to its end', async ({ page, consoleErrors }) => {
  consoleErrors.allow(NETWORK_ERRORS);
  const [a, b] = await twoTrainers();
  const declined = await proposeTrade(db, a, b, [a.has[0], b.has[0]]);
  await declined.take(b, 'decline');
  await copyTrade(declined, PAGE_SIZE);
  await (await proposeTrade(db, a, b, [a.has[1], b.has[1]])).take(a, 'cancel');
  await page.clock.install();
  await signIn(page, b);

  const resume = await stallBackend(page);
  await tab(page, 'Trades').click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await page.clock.fastForward(16_000);
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(heading(page, 'No trades yet')).toBeHidden();
  await button(page, 'Retry').click();
  await resume();

  await heading(page, 'Declined').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(tradeRows(page, a, 'cancelled')).toBeVisible({ timeout: 500 });
  }).toPass();

  await page.goto('/trades/negotiation?negotiationId=unknown');
  await expect(heading(page, 'Negotiation unavailable')).toBeVisible();
});
