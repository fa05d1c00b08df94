import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ChosenFile, FileToShare } from './fileTypes';

/** Null if the trainer backs out. Any type is offered, because apps label CSV files in many ways. */
export async function chooseFile(): Promise<ChosenFile | null> {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { size: file.size, read: () => file.bytes() };
}

/** Opens the share sheet. */
export async function shareFile({ name, mimeType, content }: FileToShare): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
