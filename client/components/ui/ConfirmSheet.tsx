import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button, ButtonRow } from './Button';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet shows its progress and any failure, and closes when it succeeds. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks before something that cannot be undone. Render it only while it is asking. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
  children,
}: Props): ReactNode {
  const action = useMutation({ mutationFn: async () => await onConfirm(), onSuccess: onClose });
  return (
    <Sheet visible title={title} onClose={onClose}>
      <Text>{message}</Text>
      {children}
      <ErrorNotice error={action.error} />
      <ButtonRow>
        <Button kind="secondary" label={cancelLabel} onPress={onClose} className="grow" />
        <Button
          kind="danger"
          label={confirmLabel}
          busy={action.isPending}
          onPress={action.mutate}
          className="grow"
        />
      </ButtonRow>
    </Sheet>
  );
}
