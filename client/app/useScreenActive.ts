import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import type { Navigation } from '@/constants/routes';

/** Longer than an iOS push. A screen that gains focus without a transition gets no `transitionEnd`. */
const TRANSITION_TIMEOUT_MS = 700;

/** Whether the current screen has focus and, on iOS, has finished the transition that shows it. */
export function useScreenActive(): boolean {
  const navigation = useNavigation<Navigation>();
  const focused = useIsFocused();
  const [transitionEnded, setTransitionEnded] = useState(false);

  useEffect(() => {
    if (!focused || Platform.OS !== 'ios') return;
    const timer = setTimeout(() => setTransitionEnded(true), TRANSITION_TIMEOUT_MS);
    const unsubscribe = navigation.addListener('transitionEnd', () => setTransitionEnded(true));
    return () => {
      clearTimeout(timer);
      unsubscribe();
      setTransitionEnded(false);
    };
  }, [focused, navigation]);

  return focused && (Platform.OS !== 'ios' || transitionEnded);
}
