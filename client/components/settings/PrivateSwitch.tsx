import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeVisibility } from '@/components/setup/fields';
import { ErrorNotice } from '@/components/ui/Notice';
import { ToggleRow } from '@/components/ui/Toggle';
import { useTrainer } from '@/context/account';

import { useProfileUpdate } from './useProfileUpdate';

/** It moves only once the server has the change, so it never says private while the profile can be seen. */
export function PrivateSwitch(): ReactNode {
  const { isPublic } = useTrainer();
  const update = useProfileUpdate();
  const state = isPublic
    ? `Off. ${describeVisibility(true)}`
    : `On. ${describeVisibility(false)} Your trades and chats carry on.`;
  return (
    <View className="gap-2 py-2">
      <ToggleRow
        label="Private profile"
        hint={state}
        value={!isPublic}
        disabled={update.isPending}
        onChange={(isPrivate) => update.mutate({ isPublic: !isPrivate })}
      />
      <ErrorNotice error={update.error} />
    </View>
  );
}
