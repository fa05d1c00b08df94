import { createContext, use, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height of whatever covers the bottom of the screen, where that is not just the home bar. */
export const BottomCoverContext = createContext<number | null>(null);

/** Changes as the keyboard starts to move on iOS, in step with KeyboardAvoidingView. Android has no `Will` events. */
export function useKeyboardOpen(): boolean {
  const [open, setOpen] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', () => setOpen(true)),
      Keyboard.addListener('keyboardDidShow', () => setOpen(true)),
      Keyboard.addListener('keyboardWillHide', () => setOpen(false)),
      Keyboard.addListener('keyboardDidHide', () => setOpen(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return open;
}

/** The padding that keeps content clear of the tab bar or the home bar. An open keyboard hides both. */
export function useBottomClearance(): number {
  const cover = use(BottomCoverContext);
  const { bottom } = useSafeAreaInsets();
  const keyboardOpen = useKeyboardOpen();
  return (keyboardOpen ? 0 : (cover ?? bottom)) + 12;
}
