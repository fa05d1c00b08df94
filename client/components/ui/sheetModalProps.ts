import type { ReactNode } from 'react';

export interface SheetModalProps {
  visible: boolean;
  /** The dialog's accessible name in a browser. */
  label: string;
  /** Called for Android's back button and a browser's Escape key. */
  onRequestClose: () => void;
  /** Called on iOS after a top-level sheet's dismissal animation. */
  onDismiss?: () => void;
  children: ReactNode;
}
