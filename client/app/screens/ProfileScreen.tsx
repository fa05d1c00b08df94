import type { ReactNode } from 'react';

import { OtherProfile } from '@/components/profile/OtherProfile';
import { OwnProfile } from '@/components/profile/OwnProfile';
import { useIsOwnName } from '@/components/profile/useIsOwnName';
import type { RouteProps } from '@/constants/routes';

export function ProfileScreen({ route, navigation }: RouteProps<'Profile'>): ReactNode {
  const name = route.params.name.toLowerCase();
  if (!useIsOwnName(name)) return <OtherProfile key={name} name={name} />;
  return (
    <OwnProfile
      sharing={Boolean(route.params.share)}
      onSharing={(sharing) => navigation.setParams({ share: sharing || undefined })}
    />
  );
}
