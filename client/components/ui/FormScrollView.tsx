import { createContext, useRef, type ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent, type TextInput } from 'react-native';

/** Space below an input for its hint or error. */
const INPUT_MARGIN = 48;

/** Tells the nearest `FormScrollView` which of its inputs has focus. */
export const FocusedInputContext = createContext<((input: TextInput | null) => void) | null>(null);

interface Props {
  paddingBottom: number;
  children: ReactNode;
}

/** A scrolling column with gutters and gaps that keeps its focused input visible when the keyboard shrinks it. */
export function FormScrollView({ paddingBottom, children }: Props): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focusedInput = useRef<TextInput>(null);
  const scrollOffset = useRef(0);

  function setFocusedInput(input: TextInput | null): void {
    focusedInput.current = input;
  }

  function scrollToFocusedInput(event: LayoutChangeEvent): void {
    if (!content.current) return;
    const viewportHeight = event.nativeEvent.layout.height;
    focusedInput.current?.measureLayout(content.current, (_left, top, _width, height) => {
      const requiredOffset = Math.min(top, top + height + INPUT_MARGIN - viewportHeight);
      if (requiredOffset > scrollOffset.current) scrollView.current?.scrollTo({ y: requiredOffset });
    });
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
      onLayout={scrollToFocusedInput}
      onScroll={({ nativeEvent }) => (scrollOffset.current = nativeEvent.contentOffset.y)}
      scrollEventThrottle={100}
    >
      <View ref={content} collapsable={false} className="grow gap-3 px-4" style={{ paddingBottom }}>
        <FocusedInputContext value={setFocusedInput}>{children}</FocusedInputContext>
      </View>
    </ScrollView>
  );
}
