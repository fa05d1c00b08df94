import { NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useServices } from '@/context/app';

import { visitorLinking } from './linking';
import { ProfileScreen } from './screens/ProfileScreen';
import { SignInScreen } from './screens/SignInScreen';
import { CONTAINER_OPTIONS, Stack, StackScreen } from './stack';
import type { LinkSource } from './useLinkSource';

export function VisitorNavigator({ linkSource }: { linkSource: LinkSource }): ReactNode {
  const { appLinkBase } = useServices().links;
  return (
    <NavigationContainer {...CONTAINER_OPTIONS} linking={visitorLinking(appLinkBase, linkSource)}>
      <Stack>
        <StackScreen name="SignIn" component={SignInScreen} />
        <StackScreen name="Profile" component={ProfileScreen} />
      </Stack>
    </NavigationContainer>
  );
}
