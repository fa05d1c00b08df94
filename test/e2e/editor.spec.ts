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
  tab,
  test,
} from './support/fixtures';
import { chip, entryRows, pickSpecies, swipeLeft, tradeSwitch } from './support/storage';

const stored = async (list, { id }) =>
  (await db.collection(list).where('ownerId', '==', id).get()).docs.map((doc) => doc.data());

const moveNames = (page, group) =>
  page
    .getByRole('group', { name: group })
    .getByRole('checkbox')
    .evaluateAll((chips) => chips.map((each) => each.ariaLabel).sort());

test('check 2: a shiny with CP 1500, level 30 and a fast move is stored, and CP 12000 is refused', async ({
  page,
}) => {
  const trainer = await newTrainer();
  await signIn(page, trainer);
  await button(page, 'Add your first creature').click();
  await expectAccessible(page);
  await pickSpecies(page, 'Dragonite');
  await field(page, 'CP').fill('12000');
  await field(page, 'Level').fill('30');
  await chip(page, 'Shiny').click();
  await chip(page, 'Dragon Breath').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('CP must be a whole number from 10 to 9999');
  await expect(field(page, 'CP')).toHaveValue('12000');
  await expectAccessible(page);

  await field(page, 'CP').fill('1500');
  await expect(shown(page, /not 30\. You can still save it/)).toBeVisible();
  await button(page, 'Save').click();
  const row = entryRows(page, 'Shiny Dragonite, CP 1500, level 30');
  await expect(row.getByText('Shiny', { exact: true })).toBeVisible();
  await expect(row).toContainText('Dragon Breath');
  await expect(tradeSwitch(page, 'Shiny Dragonite')).toBeChecked();
  await expect
    .poll(() => stored('entries', trainer))
    .toMatchObject([{ speciesId: 149, cp: 1500, level: 30, shiny: true, fastMoveId: 204, tradeable: true }]);

  await page.reload();
  await expect(row).toBeVisible();
});

test("check 3: the editor offers only the species' moves, and drops those that stop fitting", async ({
  page,
}) => {
  await signIn(page, await newTrainer());
  await button(page, 'Add').click();
  await pickSpecies(page, 'Dragonite', '#149');
  expect(await moveNames(page, 'Fast moves')).toEqual([
    'Dragon Breath, Dragon',
    'Dragon Tail, Dragon',
    'Steel Wing, Steel',
  ]);
  expect(await moveNames(page, 'Charged moves')).toContain('Draco Meteor, Dragon, elite');
  await expect(chip(page, 'Blast Burn')).toBeHidden();
  for (const move of ['Dragon Tail', 'Dragon Claw', 'Outrage']) await chip(page, move).click();

  await button(page, 'Dragonite: change species').click();
  await pickSpecies(page, 'Charizard', 'Glurak');
  await expect(chip(page, 'Blast Burn')).toBeVisible();
  await expect(chip(page, 'Outrage')).toBeHidden();
  await expect(page.getByRole('group').getByRole('checkbox', { checked: true })).toHaveText([/Dragon Claw/]);
});

test('a shiny with two moves takes eight taps, and the next one can follow at once', async ({ page }) => {
  await signIn(page, await newTrainer());
  await page.evaluate(() => addEventListener('click', () => (window.taps = (window.taps ?? 0) + 1), true));
  await button(page, 'Add').click();
  await expect(field(page, 'Search species')).toBeFocused();
  await pickSpecies(page, 'Dragonite', 'dragnite');
  await chip(page, 'Shiny').click();
  await field(page, 'CP').click();
  await field(page, 'CP').fill('3000');
  await button(page, 'Use level 30').click();
  await chip(page, 'Dragon Breath').click();
  await chip(page, 'Draco Meteor').click();
  await button(page, 'Save and add another').click();
  await expect(shown(page, 'Dragonite saved')).toBeVisible();
  expect(await page.evaluate(() => window.taps)).toBe(8);

  await pickSpecies(page, 'Mew');
  await expect(field(page, 'CP')).toHaveValue('');
  await expect(chip(page, 'Tradeable')).toBeDisabled();
  await expect(shown(page, "The game won't trade Mew.")).toBeVisible();
  await button(page, 'Back').click();
  await button(sheet(page), 'Keep editing').click();
  await button(page, 'Back').click();
  await button(sheet(page), 'Discard').click();
  await expect(entryRows(page)).toHaveText([/Dragon Breath · Draco Meteor/]);
});

test('details show as badges, a lucky cannot stay listed, and an entry can be duplicated and deleted', async ({
  page,
}) => {
  const trainer = await newTrainer();
  await addEntries(db, trainer, [{ importKey: 'row-1' }]);
  await signIn(page, trainer);
  await entryRows(page).click();
  await button(page, 'More').click();
  for (const name of ['Lucky', 'Female']) await chip(page, name).click();
  await field(page, 'Catch year').fill('2017');
  await field(page, 'Level').fill('30,5');
  await field(page, 'Note').fill('<b>first</b> catch');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(entryRows(page)).toContainText(/Level 30\.5.*LuckyFemaleCaught 2017<b>first<\/b> catch/);
  await page.getByRole('button', { name: "Can't trade" }).click();
  await expect(shown(page, "The game won't trade lucky creatures.")).toBeVisible();
  await expect
    .poll(() => stored('entries', trainer))
    .toMatchObject([{ traits: ['lucky'], tradeable: false, importKey: 'row-1' }]);

  await entryRows(page).click();
  await button(page, 'Duplicate').click();
  await expect(heading(page, 'Add creature')).toBeVisible();
  await field(page, 'CP').fill('2999');
  await button(page, 'Save').click();
  await expect(entryRows(page)).toHaveCount(2);
  await entryRows(page, 'Dragonite, CP 3000').click();
  await button(page, 'Delete').click();
  await button(sheet(page), 'Delete').click();
  await expect(entryRows(page)).toHaveText([/CP 2999.*Lucky/]);
});

test('a wish is added, edited and swiped away', async ({ page }) => {
  const trainer = await newTrainer();
  await signIn(page, trainer);
  await tab(page, 'Wishlist').click();
  await button(page, 'Add your first wish').click();
  await pickSpecies(page, 'Dragonite');
  await chip(page, 'Must be shiny').click();
  for (const move of ['Dragon Tail', 'Dragon Breath', 'Hurricane', 'Dragon Claw', 'Outrage'])
    await chip(page, move).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await button(page, 'Shiny Dragonite, Any CP or level').click();
  await field(page, 'Minimum CP').fill('2500');
  await button(page, 'Save').click();
  await expect
    .poll(() => stored('wishlist', trainer))
    .toMatchObject([{ minCp: 2500, minLevel: null, shinyRequired: true, wantedMoveIds: [204, 83, 277] }]);
  await expectAccessible(page);

  await swipeLeft(page, button(page, 'Shiny Dragonite, CP 2500+'));
  await button(sheet(page), 'Delete').click();
  await expect(heading(page, 'Your wishlist is empty')).toBeVisible();
});
