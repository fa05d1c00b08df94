import { createContext, use, useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height of whatever covers the bottom of the screen, where that is not just the home bar. */
export const BottomCoverContext = createContext<number | null>(null);

function onKeyboardChange(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function useKeyboardOpen(): boolean {
  return useSyncExternalStore(onKeyboardChange, () => Keyboard.isVisible());
}

/** The padding that keeps content clear of the tab bar or the home bar. An open keyboard hides both. */
export function useBottomClearance(): number {
  const cover = use(BottomCoverContext);
  const { bottom } = useSafeAreaInsets();
  const keyboardOpen = useKeyboardOpen();
  return (keyboardOpen ? 0 : (cover ?? bottom)) + 12;
}
