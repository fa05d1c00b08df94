import { paths } from '@sparedex/domain/documents';

import { button, db, field, sheet } from './fixtures';

export const storedProfile = async (uid) => (await db.doc(paths.profile(uid)).get()).data();

/** A field or row that shows its value, such as "City: Portland, Oregon". */
export const row = (page, label) => page.getByRole('button', { name: new RegExp(`^${label}: `) });

export async function chooseCity(page, typed, choice) {
  await row(page, 'City').click();
  await field(page, 'Search cities').fill(typed);
  await button(sheet(page), choice).click();
}
