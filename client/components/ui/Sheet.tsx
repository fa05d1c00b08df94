import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomCoverContext, useKeyboardOpen } from './clearance';
import { FocusedInputContext, FormScrollView } from './FormScrollView';
import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { SheetModal } from './SheetModal';
import { ToastHost } from './toast';

interface Props {
  visible: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Called on iOS once the sheet has gone. */
  onDismiss?: () => void;
  /** Fills most of the screen and leaves scrolling and gutters to its children, as a `List` needs. */
  tall?: boolean;
  /** Stays in view below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The way to show more. It rises with the keyboard, and the back button closes it. */
export function Sheet({
  visible,
  title,
  subtitle,
  onClose,
  onDismiss,
  tall,
  footer,
  children,
}: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const bottomInset = useKeyboardOpen() ? 0 : bottom;
  return (
    <SheetModal visible={visible} label={title} onRequestClose={onClose} onDismiss={onDismiss}>
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-black/70">
        <View
          className="flex-1 justify-end px-2"
          style={{ paddingTop: top + 24, paddingBottom: Math.max(bottomInset, 10) }}
        >
          <View
            onAccessibilityEscape={onClose}
            className={`z-10 w-full max-w-page shrink self-center overflow-hidden rounded-3xl border border-edge bg-page ${tall ? 'h-[720px]' : ''}`}
          >
            <View className="flex-row items-center gap-2 p-4 pb-3">
              <Heading level={2} title={title} subtitle={subtitle} />
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
            {tall ? (
              <BottomCoverContext value={0}>
                <FocusedInputContext value={null}>
                  <View className="flex-1">{children}</View>
                </FocusedInputContext>
              </BottomCoverContext>
            ) : (
              <FormScrollView paddingBottom={16}>{children}</FormScrollView>
            )}
            {footer && <View className="gap-2 border-t border-raised px-4 py-3">{footer}</View>}
          </View>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
        </View>
      </KeyboardAvoidingView>
      {visible && <ToastHost />}
    </SheetModal>
  );
}
