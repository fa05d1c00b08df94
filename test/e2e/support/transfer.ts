import { button } from './fixtures';

export const stat = (page, label, value) =>
  page.getByRole('group', { name: `${label}: ${value}`, exact: true });

async function pressInStorageMenu(page, name) {
  await button(page, 'More').click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

export const openImport = (page) => pressInStorageMenu(page, /^Import/);

export async function openFileChooser(page) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a file').click(),
  ]);
  return (content) =>
    chooser.setFiles({ name: 'collection.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

export const chooseFile = async (page, content) => (await openFileChooser(page))(content);

export async function exportStorage(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressInStorageMenu(page, /^Export/)]);
  return download;
}
