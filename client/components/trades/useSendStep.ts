import { counterpartOf } from '@sparedex/domain/trades/negotiation';
import { transition } from '@sparedex/domain/trades/transition';
import type { Negotiation, Step } from '@sparedex/domain/trades/types';

import { useTrainer } from '@/context/account';
import { useServices } from '@/context/app';
import { ServiceError } from '@/lib/serviceError';

/** Sends the signed-in trainer's step, unless the device can already tell that the server would refuse it. */
export function useSendStep(negotiation: Negotiation): (step: Step) => Promise<void> {
  const { trades } = useServices();
  const { id: uid } = useTrainer();
  return async (step) => {
    const { refusal } = transition(negotiation, uid, step, Date.now());
    if (refusal) throw new ServiceError('refused', refusal);
    await trades.send({
      ...step,
      negotiationId: negotiation.id,
      counterpartId: counterpartOf(negotiation, uid).id,
    });
  };
}
