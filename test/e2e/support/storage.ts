import { button, expect, field, sheet } from './fixtures';

/** The rows of Storage, or those whose label starts with `label`, such as "Shiny Dragonite, CP 1500, level 30". */
export const entryRows = (page, label = '') =>
  page.getByRole('button', { name: new RegExp(`^(?=${label})[^:]+, CP \\d+, level`) });

export const tradeSwitch = (page, label) => page.getByRole('switch', { name: `Tradeable: ${label}` });

export const chip = (scope, name) =>
  scope.getByRole('checkbox', { name: new RegExp(`^${name}($|, [A-Z][a-z])`) });

/** The rows' labels from top to bottom. The list reuses its elements, so their order in the page says nothing. */
export const rowLabels = (page) =>
  entryRows(page).evaluateAll((rows) =>
    rows
      .sort((one, other) => one.getBoundingClientRect().y - other.getBoundingClientRect().y)
      .map((row) => row.ariaLabel),
  );

export async function pickSpecies(page, name, typed = name) {
  await field(page, 'Search species').fill(typed);
  await sheet(page)
    .getByRole('button', { name: new RegExp(`^${name}, #`) })
    .click();
  await expect(field(page, 'Search species')).toBeHidden();
}

/** From Storage, through the editor and back. */
export async function addCreature(page, { species, cp, level, chips = [] }) {
  await button(page, 'Add').click();
  await pickSpecies(page, species);
  await field(page, 'CP').fill(String(cp));
  await field(page, 'Level').fill(String(level));
  for (const name of chips) await chip(page, name).click();
  await button(page, 'Save').click();
  await expect(button(page, 'Add')).toBeVisible();
}

export async function swipeLeft(page, row) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 160, y + height / 2, { steps: 5 });
  await page.mouse.up();
}

export async function openTool(page, name) {
  await button(page, 'Storage tools').click();
  await sheet(page)
    .getByRole('button', { name: new RegExp(`^${name}:`) })
    .click();
}
