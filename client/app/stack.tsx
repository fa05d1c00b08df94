import { DarkTheme, type DocumentTitleOptions, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PALETTE, TONES } from '@sparedex/domain/look';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CrashBoundary } from '@/components/ui/CrashBoundary';
import { ScreenActiveContext } from '@/components/ui/screenActive';
import type { Routes } from '@/constants/routes';

import { useScreenActive } from './useScreenActive';

const { Navigator, Screen } = createNativeStackNavigator<Routes>();

export const StackScreen = Screen;

export const CONTAINER_OPTIONS: { theme: Theme; documentTitle: DocumentTitleOptions } = {
  theme: {
    ...DarkTheme,
    colors: { ...DarkTheme.colors, background: PALETTE.page, primary: TONES.brand.hue },
  },
  documentTitle: { enabled: false },
};

// In a browser a covered card is taken out of the layout, which makes a virtual list lose its place and
// measure every row as empty. Under a transparent one it keeps its size, and `Layer` hides it instead.
const presentation = Platform.OS === 'web' ? 'transparentModal' : 'card';

// Android keeps the keyboard open over a pushed screen, whose KeyboardAvoidingView missed the keyboard's event.
const screenListeners = Platform.OS === 'android' ? { blur: () => Keyboard.dismiss() } : undefined;

function Layer({ children }: { children: ReactNode }): ReactNode {
  const active = useScreenActive();
  return (
    <View className={active ? 'flex-1' : 'flex-1 web:invisible'}>
      <ScreenActiveContext value={active}>
        <CrashBoundary>{children}</CrashBoundary>
      </ScreenActiveContext>
    </View>
  );
}

function inLayer({ children }: { children: ReactNode }): ReactElement {
  return <Layer>{children}</Layer>;
}

export function Stack({ children }: { children: ReactNode }): ReactNode {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Navigator
      // From iOS 26 a swipe anywhere goes back by default, which competes with the editors' sliders.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false, animation, presentation }}
      screenListeners={screenListeners}
      screenLayout={inLayer}
    >
      {children}
    </Navigator>
  );
}
