import { idSchema } from '@sparedex/domain/ids';
import type { ReactNode } from 'react';

import { DraftNegotiation } from '@/components/trades/DraftNegotiation';
import { SentNegotiation, UnavailableNegotiation } from '@/components/trades/SentNegotiation';
import type { RouteProps } from '@/constants/routes';
import { useAccount } from '@/context/account';

function isId(value: unknown): value is string {
  return idSchema.isValidSync(value, { strict: true });
}

export function NegotiationScreen({ navigation, route }: RouteProps<'Negotiation'>): ReactNode {
  const { uid } = useAccount();
  // A link can put anything in the parameters.
  const { negotiationId, trainerId }: Record<string, unknown> = { ...route.params };

  if (isId(negotiationId)) return <SentNegotiation key={negotiationId} negotiationId={negotiationId} />;
  if (!isId(trainerId) || trainerId === uid) return <UnavailableNegotiation />;
  return (
    <DraftNegotiation
      key={trainerId}
      trainerId={trainerId}
      onProposed={(id) => navigation.isFocused() && navigation.replaceParams({ negotiationId: id })}
    />
  );
}
