import './global.css';

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { AppContext, createApp } from '@/context/app';
import { refreshConnection, watchConnection } from '@/lib/connection';
import type { Services } from '@/lib/services';

import { Root } from './Root';
import { SessionGate } from './SessionGate';

/** Runs the app on the services that an entry point has built. */
export function startApp(services: Services): void {
  void SplashScreen.preventAutoHideAsync();
  watchConnection();
  AppState.addEventListener('change', (state) => {
    if (state === 'active') refreshConnection();
  });
  const app = createApp(services);
  registerRootComponent(() => (
    <AppContext value={app}>
      <SessionGate />
    </AppContext>
  ));
}

/** Tells whoever made this build which settings it lacks. */
export function reportMissingSettings(names: string[]): void {
  registerRootComponent(() => (
    <Root>
      <Screen>
        <EmptyState
          icon="cog-off-outline"
          tone="error"
          title="This build lacks settings"
          message={names.join('\n')}
        />
      </Screen>
    </Root>
  ));
}
