import { paths } from '@sparedex/domain/documents';

import { button, db, expect, field, sheet, tab } from './fixtures';

/** The rows of Trades with a trainer, or those in one status. */
export const tradeRows = (page, { trainerName }, status = '') =>
  page.getByRole('button', { name: new RegExp(`^${trainerName}, ${status}`) });

export const column = (page, name) => page.getByRole('group', { name, exact: true });
export const standing = (page) => page.getByRole('group', { name: 'Status' });

export async function openTrade(page, counterpart) {
  await tab(page, 'Trades').click();
  await tradeRows(page, counterpart).click();
}

/** Adds a creature to the "I give" or "I want" column. */
export async function pick(page, side, species) {
  await button(page, `Add to ${side}`).click();
  await field(page, 'Search creatures').fill(species);
  await expect(sheet(page).getByRole('checkbox')).toHaveCount(1);
  await sheet(page).getByRole('checkbox', { name: species }).click();
  await button(page, 'Done').click();
  await expect(column(page, side)).toContainText(species);
}

export async function markCompleted(page) {
  await button(page, 'Mark Completed').click();
  await button(page, 'Yes, we traded').click();
}

/** Lengthens both parties' lists with copies of a negotiation. */
export async function copyTrade(trade, count) {
  const original = await trade.read();
  const batch = db.batch();
  for (let copy = 1; copy <= count; copy++) {
    const id = `${original.id}-${copy}`;
    batch.set(db.doc(paths.negotiation(id)), { ...original, id, updatedAt: original.updatedAt - copy });
  }
  await batch.commit();
}
