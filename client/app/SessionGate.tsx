import type { ReactNode } from 'react';

import { useEmailedLink } from '@/components/auth/useEmailedLink';
import { QueryCache } from '@/context/account';
import { useSession } from '@/context/app';

import { Root } from './Root';
import { FinishSignInScreen } from './screens/FinishSignInScreen';
import { LoadingProfileScreen } from './screens/LoadingProfileScreen';
import { ProfileSetupScreen } from './screens/ProfileSetupScreen';
import { TrainerNavigator } from './TrainerNavigator';
import { useLinkSource } from './useLinkSource';
import { VisitorNavigator } from './VisitorNavigator';

/** Chooses what the app shows from how far its user has come. */
export function SessionGate(): ReactNode {
  const session = useSession();
  const { launchUrl, linkSource } = useLinkSource();
  const link = useEmailedLink(launchUrl);
  const { phase } = session;
  return (
    <Root ready={phase !== 'starting'}>
      <QueryCache key={'account' in session ? session.account.uid : 'visitor'}>
        {phase === 'visitor' &&
          (link ? (
            <FinishSignInScreen key={link} link={link} />
          ) : (
            <VisitorNavigator linkSource={linkSource} />
          ))}
        {phase === 'loadingProfile' && <LoadingProfileScreen />}
        {phase === 'needsProfile' && <ProfileSetupScreen />}
        {phase === 'trainer' && <TrainerNavigator linkSource={linkSource} />}
      </QueryCache>
    </Root>
  );
}
