import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { SheetModalProps } from './sheetModalProps';

export function SheetModal({ visible, label, onRequestClose, children }: SheetModalProps): ReactNode {
  return (
    <Modal
      visible={visible}
      aria-label={label}
      transparent
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
