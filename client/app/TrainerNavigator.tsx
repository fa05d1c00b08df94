import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabBar, tabBarHeight } from '@/components/navigation/TabBar';
import { BottomCoverContext } from '@/components/ui/clearance';
import { TABS, type Tab } from '@/constants/routes';
import { useServices, useSignInStores } from '@/context/app';

import { profileInTabs, trainerLinking } from './linking';
import { BlockedTrainersScreen } from './screens/BlockedTrainersScreen';
import { CreatureEditorScreen } from './screens/CreatureEditorScreen';
import { CreditsScreen } from './screens/CreditsScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { ImportScreen } from './screens/ImportScreen';
import { MessagesScreen } from './screens/MessagesScreen';
import { NegotiationScreen } from './screens/NegotiationScreen';
import { PrivacyScreen } from './screens/PrivacyScreen';
import { ProfileScreen } from './screens/ProfileScreen';
import { SearchScreen } from './screens/SearchScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { StorageScreen } from './screens/StorageScreen';
import { ThreadScreen } from './screens/ThreadScreen';
import { TradesScreen } from './screens/TradesScreen';
import { WishEditorScreen } from './screens/WishEditorScreen';
import { WishlistScreen } from './screens/WishlistScreen';
import { CONTAINER_OPTIONS, Stack, StackScreen } from './stack';
import type { LinkSource } from './useLinkSource';

const Tabs = createBottomTabNavigator();

const FIRST_SCREENS: Record<Tab, ComponentType> = {
  Storage: StorageScreen,
  Wishlist: WishlistScreen,
  Search: SearchScreen,
  Trades: TradesScreen,
  Messages: MessagesScreen,
};

function TabStack({ tab }: { tab: Tab }): ReactNode {
  return (
    <Stack>
      <StackScreen name={tab} component={FIRST_SCREENS[tab]} />
      <StackScreen name="CreatureEditor" component={CreatureEditorScreen} />
      <StackScreen name="WishEditor" component={WishEditorScreen} />
      <StackScreen name="Import" component={ImportScreen} />
      <StackScreen name="Profile" component={ProfileScreen} />
      <StackScreen name="Negotiation" component={NegotiationScreen} />
      <StackScreen name="Thread" component={ThreadScreen} />
      <StackScreen name="Settings" component={SettingsScreen} />
      <StackScreen name="Privacy" component={PrivacyScreen} />
      <StackScreen name="Credits" component={CreditsScreen} />
      <StackScreen name="BlockedTrainers" component={BlockedTrainersScreen} />
      <StackScreen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack>
  );
}

export function TrainerNavigator({ linkSource }: { linkSource: LinkSource }): ReactNode {
  const { appLinkBase } = useServices().links;
  const { pending } = useSignInStores();
  const { bottom } = useSafeAreaInsets();

  // A visitor who signed in from a profile comes back to it, once.
  const [cameFrom] = useState(() => pending.getState().profile);
  useEffect(() => pending.setState({ profile: null }), [pending]);

  return (
    <NavigationContainer
      {...CONTAINER_OPTIONS}
      linking={trainerLinking(appLinkBase, linkSource)}
      initialState={cameFrom ? profileInTabs(cameFrom) : undefined}
    >
      <BottomCoverContext value={tabBarHeight(bottom)}>
        <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
          {TABS.map((tab) => (
            <Tabs.Screen key={tab} name={`${tab}Tab`}>
              {() => <TabStack tab={tab} />}
            </Tabs.Screen>
          ))}
        </Tabs.Navigator>
      </BottomCoverContext>
    </NavigationContainer>
  );
}
