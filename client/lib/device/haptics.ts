import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

/** A light tap under the finger, on devices that have one. */
export function tick(): void {
  // On Android, `selectionAsync` needs the VIBRATE permission and ignores the system's touch feedback setting.
  const feedback =
    Platform.OS === 'android' ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick) : selectionAsync();
  feedback.catch(() => undefined);
}
