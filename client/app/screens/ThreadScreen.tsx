import { idSchema } from '@sparedex/domain/ids';
import type { ReactNode } from 'react';

import { NoThread, ThreadView } from '@/components/messages/ThreadView';
import type { RouteProps } from '@/constants/routes';
import { useAccount } from '@/context/account';

export function ThreadScreen({ route }: RouteProps<'Thread'>): ReactNode {
  const { trainerId } = route.params;
  const { uid } = useAccount();
  // A link can put anything in the parameter.
  if (trainerId === uid || !idSchema.isValidSync(trainerId, { strict: true })) return <NoThread />;
  return <ThreadView key={trainerId} trainerId={trainerId} />;
}
