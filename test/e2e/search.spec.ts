import { WORDING } from '@sparedex/domain/wording';

import { addEntries, addWishes, makeProfile } from '../../dev/demo/arrange';
import { expectAccessible } from './support/access';
import { button, db, expect, field, heading, newTrainer, sheet, shown, test } from './support/fixtures';
import { goOffline, NETWORK_ERRORS, stallBackend } from './support/network';
import { newCity } from './support/newCity';
import { applyFilters, findSpecies, openSearch, resultsOf } from './support/search';
import { chip } from './support/storage';

const [VULPIX, ALOLAN_VULPIX, DRAGON_BREATH] = [37, 10037, 204];

async function neighbours() {
  const cityId = await newCity();
  return Promise.all([makeProfile(db, { cityId }), newTrainer({ cityId })]);
}

const chooseSpecies = async (page, name) => (await findSpecies(page, name)).click();
const noMatch = (page) => heading(page, WORDING.noTrainersMatch);

test('check 4: a species and level range find an entry in its city and not in another', async ({ page }) => {
  const [a, b] = await neighbours();
  await addEntries(db, a, [{ level: 30 }, { level: 40 }, { speciesId: VULPIX }, { tradeable: false }]);
  await openSearch(page, b);
  await expect(resultsOf(page, a)).toHaveCount(3);

  await chooseSpecies(page, 'Dragonite');
  await applyFilters(page, { 'Level from': '25', 'Level to': '20' });
  await expect(shown(page, 'Level must run from the lower to the higher')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Level to').fill('35');
  await button(page, 'Apply').click();
  await expect(resultsOf(page, a)).toHaveText([/Dragonite.*Level 30.*Pallet/]);
  await expectAccessible(page);

  await button(page, 'City: Pallet, Kanto').click();
  await field(page, 'Search cities').fill('Ushuaia');
  await sheet(page)
    .getByRole('button', { name: /^Ushuaia/ })
    .click();
  await expect(noMatch(page)).toBeVisible();

  await button(page, 'My city').click();
  await resultsOf(page, a).click();
  await expect(page).toHaveURL(new RegExp(`/trainer/${a.trainerName}`));
});

test('check 5: searching wishlists lists who wishes for a species', async ({ page }) => {
  const [a, b] = await neighbours();
  await addWishes(db, a, [{ shinyRequired: true }, { speciesId: VULPIX }]);
  await addEntries(db, b, [{ shiny: true }]);
  await openSearch(page, b);
  await expect(noMatch(page)).toBeVisible();

  await page.getByRole('tab', { name: 'Wishlists' }).click();
  await chooseSpecies(page, 'Dragonite');
  await expect(resultsOf(page, a)).toHaveText([/Dragonite.*Shiny.*you can fill this wish/]);
});

test('check 6: only an entry that fills a wish is flagged', async ({ page }) => {
  const [a, b] = await neighbours();
  await addEntries(db, a, [{ cp: 2500 }, { cp: 2499 }, { speciesId: ALOLAN_VULPIX }]);
  await addWishes(db, b, [{ minCp: 2500 }, { speciesId: VULPIX }]);
  await openSearch(page, b);
  await expect(resultsOf(page, a)).toHaveCount(3);
  await expect(resultsOf(page, a).filter({ hasText: WORDING.matchesWishlist })).toHaveText([/CP 2500/]);
});

test('forms, shiny, CP and move narrow a search, which a restart remembers', async ({ page }) => {
  const [a, b] = await neighbours();
  const sought = { cp: 2000, shiny: true, fastMoveId: DRAGON_BREATH };
  const nearMisses = [{ cp: 3000 }, { shiny: false }, { fastMoveId: null }].map((miss) => ({
    ...sought,
    ...miss,
  }));
  await addEntries(db, a, [...nearMisses, sought, { speciesId: VULPIX }, { speciesId: ALOLAN_VULPIX }]);
  await openSearch(page, b);

  await chooseSpecies(page, 'Alolan Vulpix');
  await expect(resultsOf(page, a)).toHaveText([/Alolan Vulpix/]);
  await chooseSpecies(page, 'Vulpix');
  await expect(resultsOf(page, a)).toHaveCount(2);
  await chip(page, 'All forms').click();
  await expect(resultsOf(page, a)).toHaveText([/(?<!Alolan )Vulpix/]);
  await chip(page, 'Shiny only').click();
  await button(page, 'Clear filters').click();

  await chip(page, 'Shiny only').click();
  await button(page, 'Filters').click();
  await field(page, 'CP to').fill('2500');
  await button(page, 'Move: Any move').click();
  await field(page, 'Search moves').fill('Dragon Breath');
  await page.keyboard.press('Enter');
  await button(page, 'Apply').click();
  await expect(resultsOf(page, a)).toHaveText([/Shiny.*CP 2000.*Dragon Breath/]);

  await page.reload();
  await expect(resultsOf(page, a)).toHaveText([/Shiny.*CP 2000.*Dragon Breath/]);
  await button(page, 'Remove CP up to 2500').click();
  await expect(resultsOf(page, a)).toHaveCount(2);
  await button(page, 'Filters').click();
  await expect(field(page, 'CP to')).toHaveValue('');
});

test('scrolling brings the next page, and a long scan asks to go on instead of finding nothing', async ({
  page,
}) => {
  const [a, b] = await neighbours();
  await addEntries(
    db,
    a,
    Array.from({ length: 30 }, (_, index) => ({ cp: 1000 + index })),
  );
  await openSearch(page, b);
  await resultsOf(page, a).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(resultsOf(page, a).filter({ hasText: 'CP 1029' })).not.toHaveCount(0, { timeout: 200 });
  }).toPass({ intervals: [0] });

  await page.mouse.wheel(0, -10_000);
  let answer = { results: [], cursor: 'further' };
  await page.route(
    (url) => url.pathname.endsWith('/us-central1/search'),
    (route) => route.fulfill({ json: { result: answer } }),
  );
  await chip(page, 'Shiny only').click();
  await expect(button(page, 'Keep searching')).toBeVisible();
  await expect(noMatch(page)).toBeHidden();
  answer = { results: [], cursor: null };
  await button(page, 'Keep searching').click();
  await expect(noMatch(page)).toBeVisible();
});

test('offline or stalled, a search offers a retry and never says that nobody matches', async ({
  page,
  consoleErrors,
}) => {
  consoleErrors.allow(NETWORK_ERRORS);
  const [a, b] = await neighbours();
  await addEntries(db, a, [{ shiny: true }, {}]);
  await page.clock.install();
  await openSearch(page, b);
  await expect(resultsOf(page, a)).toHaveCount(2);

  const reconnect = await goOffline(page);
  await chip(page, 'Shiny only').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(noMatch(page)).toBeHidden();
  await reconnect();
  await expect(resultsOf(page, a)).toHaveCount(1);

  const answerAgain = await stallBackend(page);
  await chip(page, 'Shiny only').click();
  await expect(shown(page, a.trainerName)).toHaveCount(0);
  await page.clock.fastForward('00:16');
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(noMatch(page)).toBeHidden();
  await answerAgain();
  await button(page, 'Retry').click();
  await expect(resultsOf(page, a)).toHaveCount(2);
});
