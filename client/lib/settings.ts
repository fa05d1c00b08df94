import { APP_LINK_BASE } from '@sparedex/domain/links';

/** What a build needs to know about its backend. */
export interface Settings {
  apiKey: string;
  authDomain: string;
  projectId: string;
  appId: string;
  /** The public https address of the `site` function. */
  siteUrl: string;
  /** What stands before `profile/{name}` in a link that opens the app. */
  appLinkBase: string;
}

/** The build's settings, or the names of those it lacks. Expo inlines only variables that are spelt out in full. */
export function readSettings(): Settings | { missing: string[] } {
  const missing: string[] = [];
  function need(name: string, value: string | undefined): string {
    if (!value) missing.push(name);
    return value ?? '';
  }

  const settings: Settings = {
    apiKey: need('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
    authDomain: need('EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN', process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN),
    projectId: need('EXPO_PUBLIC_FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
    appId: need('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
    siteUrl: need('EXPO_PUBLIC_SITE_URL', process.env.EXPO_PUBLIC_SITE_URL),
    appLinkBase: process.env.EXPO_PUBLIC_APP_LINK_BASE || APP_LINK_BASE,
  };
  return missing.length > 0 ? { missing } : settings;
}
