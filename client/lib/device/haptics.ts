import { selectionAsync } from 'expo-haptics';

/** A light tap under the finger, on devices that have one. */
export function tick(): void {
  selectionAsync().catch(() => undefined);
}
