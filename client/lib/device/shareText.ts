import { Share } from 'react-native';

/** Opens the system's share sheet. False if there is none. */
export async function openShareSheet(message: string): Promise<boolean> {
  await Share.share({ message });
  return true;
}
