import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SetupForm } from '@/components/setup/SetupForm';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { showError } from '@/components/ui/toast';
import { useAccount } from '@/context/account';
import { useServices } from '@/context/app';

export function ProfileSetupScreen(): ReactNode {
  const { auth } = useServices();
  const { email } = useAccount();
  return (
    <Screen title="Set up your profile" subtitle="Your city is the only place Sparedex ever knows.">
      <SetupForm />
      <View className="mt-auto flex-row items-center pl-1">
        <Text variant="caption" className="flex-1">
          Signed in as {email}
        </Text>
        <Button kind="quiet" label="Sign out" onPress={() => auth.signOut().catch(showError)} />
      </View>
    </Screen>
  );
}
