import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { Services } from '@/lib/services';
import { createSession, type Session } from '@/store/session';
import { createSignInStores, type SignInStores } from '@/store/signIn';

/** What lasts as long as the app runs. */
export interface App {
  services: Services;
  session: StoreApi<Session>;
  signIn: SignInStores;
}

export function createApp(services: Services): App {
  return { services, session: createSession(services), signIn: createSignInStores(services) };
}

export const AppContext = createContext<App | null>(null);

function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('No AppContext above this component');
  return app;
}

export function useServices(): Services {
  return useApp().services;
}

export function useSession(): Session {
  return useStore(useApp().session);
}

export function useSignInStores(): SignInStores {
  return useApp().signIn;
}
