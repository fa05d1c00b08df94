import { button, field, sheet, signIn, tab } from './fixtures';

export async function openSearch(page, trainer) {
  await signIn(page, trainer);
  await tab(page, 'Search').click();
}

export const resultsOf = (page, { trainerName }) =>
  page.getByRole('button', { name: new RegExp(`^${trainerName} (has|wants) `) });

/** Opens the picker, and resolves to the species' row in it. */
export async function findSpecies(page, name) {
  await page.getByRole('button', { name: /^Species:/ }).click();
  await field(page, 'Search species').fill(name);
  return sheet(page).getByRole('button', { name: new RegExp(`^${name}, `) });
}

export async function applyFilters(page, values) {
  await button(page, 'Filters').click();
  for (const [label, value] of Object.entries(values)) await field(sheet(page), label).fill(value);
  await button(page, 'Apply').click();
}
