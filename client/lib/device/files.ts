import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { ChosenFile, FileToShare } from './fileTypes';

/** Null if the trainer backs out. Any type is offered, because apps label CSV files in many ways. */
export async function chooseFile(): Promise<ChosenFile | null> {
  // Android reads the content URI in place: Expo Go may not read the picker's copy, and nothing would delete it.
  const copyToCacheDirectory = Platform.OS === 'ios';
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory })).assets ?? [];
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
