import { button, field, tab } from './fixtures';

export const chatRow = (page, { trainerName }) =>
  page.getByRole('button', { name: new RegExp(`^${trainerName}, `) });

export const bubble = (page, body) =>
  page.getByRole('article').filter({ has: page.getByText(body, { exact: true }) });

export async function openThread(page, trainer) {
  await tab(page, 'Messages').click();
  await chatRow(page, trainer).click();
  return page;
}

export async function write(page, body) {
  await field(page, 'Message').and(page.getByRole('textbox')).fill(body);
  await button(page, 'Send').click();
}

/** The keys of what the device has saved. */
export const savedKeys = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open('sparedex').onsuccess = ({ target: { result: database } }) => {
          database.transaction('values').objectStore('values').getAllKeys().onsuccess = ({ target }) =>
            resolve(target.result);
        };
      }),
  );
