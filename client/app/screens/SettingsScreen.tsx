import { WORDING } from '@sparedex/domain/wording';
import type { ReactNode } from 'react';

import { PrivateSwitch } from '@/components/settings/PrivateSwitch';
import { ProfileSettings } from '@/components/settings/ProfileSettings';
import { RowGroup } from '@/components/settings/RowGroup';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { TrainerCard } from '@/components/settings/TrainerCard';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { RouteProps } from '@/constants/routes';

export function SettingsScreen({ navigation }: RouteProps<'Settings'>): ReactNode {
  return (
    <Screen title="Settings">
      <TrainerCard onView={(name) => navigation.navigate('Profile', { name })} />
      <ProfileSettings />
      <RowGroup label="Privacy">
        <PrivateSwitch />
        <MenuRow
          icon="account-cancel-outline"
          label="Blocked trainers"
          onPress={() => navigation.navigate('BlockedTrainers')}
        />
        <MenuRow
          icon="shield-check-outline"
          label="What Sparedex knows"
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>
      <RowGroup label="About">
        <Text variant="detail" className="py-2">
          {WORDING.disclaimer}
        </Text>
        <MenuRow icon="book-open-outline" label="Credits" onPress={() => navigation.navigate('Credits')} />
      </RowGroup>
      <RowGroup label="Account">
        <SignOutRow />
        <MenuRow
          danger
          icon="delete-outline"
          label="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Screen>
  );
}
