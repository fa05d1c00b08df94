import { addEntries } from '../../dev/demo/arrange';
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
import { chip, entryRows, openTool, rowLabels, swipeLeft, tradeSwitch } from './support/storage';

const COLLECTION = [
  { speciesId: 149, cp: 3000, level: 30, shiny: true, fastMoveId: 204 },
  { speciesId: 25, cp: 400, level: 18, tradeable: false },
  { speciesId: 25, cp: 900, level: 38, tradeable: false, traits: ['lucky'] },
  { speciesId: 94, cp: 2000, level: 27 },
];

async function openStorage(page, entries) {
  const trainer = await newTrainer();
  await addEntries(db, trainer, entries);
  await signIn(page, trainer);
  await expect(shown(page, `${entries.length} creatures`)).toBeVisible();
}

const expectCps = (page, cps) =>
  expect
    .poll(async () => (await rowLabels(page)).map((label) => Number(/CP (\d+)/.exec(label)[1])))
    .toEqual(cps);

test('storage is searched, filtered and sorted', async ({ page }) => {
  await openStorage(page, COLLECTION);
  await expect(shown(page, '4 creatures · 2 tradeable · 1 shiny')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Search storage').fill('dragon breath');
  await expectCps(page, [3000]);
  await expect(shown(page, 'Showing 1 of 4')).toBeVisible();
  await field(page, 'Search storage').fill('25');
  await expectCps(page, [400, 900]);
  await chip(page, 'Shiny').click();
  await expect(heading(page, 'Nothing matches')).toBeVisible();
  await button(page, 'Show all').click();

  await page.getByRole('button', { name: 'Sort:' }).click();
  await sheet(page).getByRole('radio', { name: 'Level' }).click();
  await expectCps(page, [900, 3000, 2000, 400]);

  await button(page, 'Filters').click();
  await field(page, 'CP from').fill('500');
  await field(page, 'CP to').fill('100');
  await sheet(page).getByRole('switch', { name: 'Duplicates only' }).click();
  await button(page, 'Apply').click();
  await expect(page.getByRole('alert')).toHaveText('CP must run from the lower to the higher');
  await expectAccessible(page);
  await field(page, 'CP to').fill('');
  await button(page, 'Apply').click();
  await expectCps(page, [900]);
  await button(page, 'Remove filter: Duplicates').click();
  await expectCps(page, [900, 3000, 2000]);
});

test('rows are toggled, swiped away after a question, and changed in bulk', async ({ page }) => {
  await openStorage(page, COLLECTION);
  await tradeSwitch(page, 'Gengar').click();
  await expect(shown(page, '1 tradeable')).toBeVisible();

  await swipeLeft(page, entryRows(page, 'Gengar'));
  await expect(heading(page, 'Delete Gengar?')).toBeVisible();
  await button(sheet(page), 'Cancel').click();
  await swipeLeft(page, entryRows(page, 'Shiny Dragonite'));
  await button(sheet(page), 'Delete').click();
  await expectCps(page, [400, 900, 2000]);

  await field(page, 'Search storage').fill('pika');
  await openTool(page, 'Select');
  await button(page, 'Select all 2').click();
  await expectAccessible(page);
  await button(page, 'List').click();
  await expect(shown(page, "1 creature listed. 1 can't be traded in the game.")).toBeVisible();
  await button(page, 'Clear search').click();

  await entryRows(page, 'Gengar').click({ delay: 1000 });
  await button(page, 'Mark shiny').click();
  await expect(shown(page, '3 creatures · 1 tradeable · 1 shiny')).toBeVisible();

  await openTool(page, 'Select');
  for (const cp of [400, 900]) await page.getByRole('checkbox', { name: `CP ${cp}` }).click();
  await button(page, 'Delete').click();
  await expect(heading(page, 'Delete 2 creatures?')).toBeVisible();
  await button(sheet(page), 'Delete').click();
  await expectCps(page, [2000]);
});

test('an edit keeps the scroll position', async ({ page }) => {
  await openStorage(
    page,
    Array.from({ length: 120 }, (_, index) => ({ cp: 1000 + index })),
  );
  const row = entryRows(page, 'Dragonite, CP 1040');
  await entryRows(page, 'Dragonite, CP 1001').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(row).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await row.hover();
  const { y } = await row.boundingBox();

  await row.click();
  await field(page, 'Level').fill('12');
  await button(page, 'Save').click();
  await expect(row).toContainText('Level 12');
  await expect.poll(async () => (await row.boundingBox()).y).toBe(y);
});
