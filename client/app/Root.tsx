import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import { PALETTE } from '@sparedex/domain/look';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from '@/components/ui/CrashBoundary';
import { ICON_FONT } from '@/components/ui/Icon';
import { ToastHost } from '@/components/ui/toast';

/** What every screen stands on. The splash stays up until the fonts and its children are `ready`. */
export function Root({ ready = true, children }: { ready?: boolean; children: ReactNode }): ReactNode {
  const [fontsLoaded, fontError] = useFonts({ Poppins_600SemiBold, Poppins_700Bold, ...ICON_FONT });
  const showing = ready && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (showing) SplashScreen.hide();
  }, [showing]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: PALETTE.page }}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        {showing && <CrashBoundary>{children}</CrashBoundary>}
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
