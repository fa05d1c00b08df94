import type { Negotiation } from '@sparedex/domain/trades/types';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

import { useSendStep } from './useSendStep';

const ENDS_IT = 'This ends it for both of you and frees any reserved creatures.';

const STEPS = {
  complete: {
    button: { label: 'Mark Completed', kind: 'primary' },
    title: 'Have you traded in the game?',
    message: 'Once you have both marked it completed, the creatures you gave leave your storage for good.',
    confirmLabel: 'Yes, we traded',
    cancelLabel: 'Not yet',
  },
  decline: {
    button: { label: 'Decline', kind: 'danger' },
    title: 'Decline this trade?',
    message: ENDS_IT,
    confirmLabel: 'Decline trade',
    cancelLabel: 'Keep it open',
  },
  cancel: {
    button: { label: 'Cancel', kind: 'secondary' },
    title: 'Cancel this trade?',
    message: ENDS_IT,
    confirmLabel: 'Cancel trade',
    cancelLabel: 'Keep it open',
  },
} as const;

interface Props {
  negotiation: Negotiation;
  action: keyof typeof STEPS;
}

/** The button for a step that cannot be taken back, and so asks first. */
export function ConfirmedStep({ negotiation, action }: Props): ReactNode {
  const [asking, setAsking] = useState(false);
  const send = useSendStep(negotiation);
  const { button, ...question } = STEPS[action];
  return (
    <>
      <Button {...button} onPress={() => setAsking(true)} className="grow" />
      {asking && (
        <ConfirmSheet {...question} onConfirm={() => send({ action })} onClose={() => setAsking(false)} />
      )}
    </>
  );
}
