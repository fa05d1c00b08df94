import { createContext, use, useLayoutEffect, useState, type ReactNode } from 'react';
import { Keyboard, Modal, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ScreenActiveContext } from './screenActive';
import type { SheetModalProps } from './sheetModalProps';

type NestedSheet = Pick<SheetModalProps, 'children' | 'onRequestClose'>;
type SetNestedSheet = (sheet: NestedSheet | null) => void;

const NestedSheetContext = createContext<SetNestedSheet | null>(null);

function TopLevelModal({ visible, onRequestClose, onDismiss, children }: SheetModalProps): ReactNode {
  const reducedMotion = useReducedMotion();
  const [nestedSheet, setNestedSheet] = useState<NestedSheet | null>(null);
  // iOS can drop a presentation during a transition, and Android closes a covered screen's dialog with no event.
  const presented = use(ScreenActiveContext) && visible;

  // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
  useLayoutEffect(() => {
    if (presented) Keyboard.dismiss();
  }, [presented]);

  return (
    <Modal
      visible={presented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={reducedMotion ? 'none' : 'fade'}
      onRequestClose={nestedSheet?.onRequestClose ?? onRequestClose}
      onDismiss={onDismiss}
    >
      <View aria-hidden={nestedSheet !== null} collapsable={false} className="flex-1">
        <NestedSheetContext value={setNestedSheet}>{children}</NestedSheetContext>
      </View>
      {nestedSheet && <View className="absolute inset-0">{nestedSheet.children}</View>}
    </Modal>
  );
}

function NestedSheetPortal(props: SheetModalProps & { setNestedSheet: SetNestedSheet }): ReactNode {
  const { visible, onRequestClose, children, setNestedSheet } = props;

  useLayoutEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);

  useLayoutEffect(() => {
    if (!visible) return;
    setNestedSheet({ children, onRequestClose });
    return () => setNestedSheet(null);
  }, [visible, children, onRequestClose, setNestedSheet]);

  return null;
}

/**
 * Presents a sheet above the app. A sheet inside another renders in its parent's `Modal`, with the parent's React
 * contexts: when two nested `Modal`s unmount together, iOS leaves the outer one presented and it blocks all touches.
 */
export function SheetModal(props: SheetModalProps): ReactNode {
  const setNestedSheet = use(NestedSheetContext);
  if (setNestedSheet) return <NestedSheetPortal {...props} setNestedSheet={setNestedSheet} />;
  return <TopLevelModal {...props} />;
}
