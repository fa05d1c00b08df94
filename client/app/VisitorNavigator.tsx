import { NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useServices } from '@/context/app';

import { visitorLinking } from './linking';
import { ProfileScreen } from './screens/ProfileScreen';
import { SignInScreen } from './screens/SignInScreen';
import { CONTAINER_OPTIONS, Stack, StackScreen } from './stack';

export function VisitorNavigator(): ReactNode {
  const { appLinkBase } = useServices().links;
  return (
    <NavigationContainer {...CONTAINER_OPTIONS} linking={visitorLinking(appLinkBase)}>
      <Stack>
        <StackScreen name="SignIn" component={SignInScreen} />
        <StackScreen name="Profile" component={ProfileScreen} />
      </Stack>
    </NavigationContainer>
  );
}
