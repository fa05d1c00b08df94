import { DarkTheme, useIsFocused, type DocumentTitleOptions, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PALETTE, TONES } from '@sparedex/domain/look';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CrashBoundary } from '@/components/ui/CrashBoundary';
import type { Routes } from '@/constants/routes';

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

function Layer({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className={useIsFocused() ? 'flex-1' : 'flex-1 web:invisible'}>
      <CrashBoundary>{children}</CrashBoundary>
    </View>
  );
}

function inLayer({ children }: { children: ReactNode }): ReactElement {
  return <Layer>{children}</Layer>;
}

export function Stack({ children }: { children: ReactNode }): ReactNode {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Navigator screenOptions={{ headerShown: false, animation, presentation }} screenLayout={inLayer}>
      {children}
    </Navigator>
  );
}
