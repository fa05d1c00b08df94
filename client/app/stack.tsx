import { DarkTheme, type DocumentTitleOptions, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PALETTE, TONES } from '@sparedex/domain/look';
import type { ReactElement, ReactNode } from 'react';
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

function guarded({ children }: { children: ReactNode }): ReactElement {
  return <CrashBoundary>{children}</CrashBoundary>;
}

export function Stack({ children }: { children: ReactNode }): ReactNode {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Navigator screenOptions={{ headerShown: false, animation }} screenLayout={guarded}>
      {children}
    </Navigator>
  );
}
