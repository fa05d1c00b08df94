import { getStateFromPath, type LinkingOptions, type ParamListBase } from '@react-navigation/native';
import { parseLink } from '@sparedex/domain/links';
import * as Linking from 'expo-linking';

import { TABS, type DetailRoutes, type Tab } from '@/constants/routes';

import type { LinkSource } from './useLinkSource';

type Options = LinkingOptions<ParamListBase>;
type State = NonNullable<ReturnType<typeof getStateFromPath>>;

const DETAIL_PATHS: Record<keyof DetailRoutes, string> = {
  CreatureEditor: 'creature',
  WishEditor: 'wish',
  Import: 'import',
  Profile: 'trainer/:name',
  Negotiation: 'negotiation',
  Thread: 'thread/:trainerId',
  Settings: 'settings',
  Privacy: 'privacy',
  Credits: 'credits',
  BlockedTrainers: 'blocked',
  DeleteAccount: 'delete-account',
};

function inTab(tab: Tab, name: keyof DetailRoutes, params?: object): State {
  return { routes: [{ name: `${tab}Tab`, state: { index: 1, routes: [{ name: tab }, { name, params }] } }] };
}

export function profileInTabs(name: string): State {
  return inTab('Search', 'Profile', { name });
}

export function trainerLinking(appLinkBase: string, linkSource: LinkSource): Options {
  const screens = TABS.map((tab) => [
    `${tab}Tab`,
    { path: tab.toLowerCase(), initialRouteName: tab, screens: { [tab]: '', ...DETAIL_PATHS } },
  ]);
  return {
    ...linkSource,
    prefixes: [appLinkBase, Linking.createURL('/')],
    config: { screens: Object.fromEntries(screens) },
    getStateFromPath(path, config) {
      const link = parseLink(path);
      if (link?.kind === 'profile') return profileInTabs(link.name);
      if (link?.kind === 'signIn')
        return link.confirmsDeletion ? inTab('Storage', 'DeleteAccount') : undefined;
      return getStateFromPath(path, config);
    },
  };
}

export function visitorLinking(appLinkBase: string, linkSource: LinkSource): Options {
  return {
    ...linkSource,
    prefixes: [appLinkBase, Linking.createURL('/')],
    config: { initialRouteName: 'SignIn', screens: { SignIn: '', Profile: 'profile/:name' } },
    getStateFromPath(path) {
      const link = parseLink(path);
      if (link?.kind !== 'profile') return undefined;
      return { index: 1, routes: [{ name: 'SignIn' }, { name: 'Profile', params: { name: link.name } }] };
    },
  };
}
