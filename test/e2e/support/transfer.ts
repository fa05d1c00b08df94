import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import { button, test } from './fixtures';
import { openTool } from './storage';

export const stat = (page, label, value) =>
  page.getByRole('group', { name: `${label}: ${value}`, exact: true });

export const openImport = (page) => openTool(page, 'Import');

export async function openFileChooser(page) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a file').click(),
  ]);
  return async (content) => {
    const path = test.info().outputPath(`${randomUUID()}.csv`);
    await writeFile(path, content);
    await chooser.setFiles(path);
  };
}

export const chooseFile = async (page, content) => (await openFileChooser(page))(content);

export async function exportStorage(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), openTool(page, 'Export')]);
  return download;
}
