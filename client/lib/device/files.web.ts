import { getDocumentAsync } from 'expo-document-picker';

import type { ChosenFile, FileToShare } from './fileTypes';

export async function chooseFile(): Promise<ChosenFile | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return null;
  return { size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) };
}

/** Downloads the file, since most desktop browsers have no share sheet. */
export async function shareFile({ name, mimeType, content }: FileToShare): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}
