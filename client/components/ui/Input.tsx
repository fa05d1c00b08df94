import { PALETTE, TONES } from '@sparedex/domain/look';
import { use, useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { FocusedInputContext } from './FormScrollView';

/** Android opens no keyboard for an input that takes focus before its sheet's window has it. */
const ANDROID_AUTO_FOCUS_DELAY_MS = 300;

/** Android draws the selection in exactly this colour, so it must be translucent for the text to stay legible. */
const SELECTION_COLOR = Platform.OS === 'android' ? `${TONES.brand.hue}59` : TONES.brand.hue;

export interface InputProps extends Omit<TextInputProps, 'aria-label'> {
  label: string;
  invalid?: boolean;
  before?: ReactNode;
  after?: ReactNode;
  /** A centred number in the figures' typeface. */
  figure?: boolean;
  ref?: Ref<TextInput>;
}

/** The framed box of every text field. `className` styles the frame. */
export function Input({
  label,
  invalid,
  before,
  after,
  figure,
  className = '',
  autoFocus,
  onFocus,
  onBlur,
  ref,
  ...rest
}: InputProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const restingBorder = focused ? 'border-brand' : 'border-edge';
  const hasNumberPad = rest.inputMode === 'numeric' || rest.inputMode === 'decimal';
  const setFocusedInput = use(FocusedInputContext);
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput, []);

  useEffect(() => {
    if (!autoFocus || Platform.OS !== 'android') return;
    const timer = setTimeout(() => input.current?.focus(), ANDROID_AUTO_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [autoFocus]);

  return (
    <View
      className={`flex-row items-center rounded-2xl border ${figure ? 'bg-well' : 'bg-field'} ${invalid ? 'border-error' : restingBorder} ${className}`}
    >
      {before}
      <TextInput
        ref={input}
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={PALETTE.muted}
        selectionColor={SELECTION_COLOR}
        selectionHandleColor={TONES.brand.hue}
        cursorColor={TONES.brand.hue}
        autoFocus={autoFocus && Platform.OS !== 'android'}
        // An iOS number pad has no return key. React Native adds one above it when this is set.
        enterKeyHint={hasNumberPad ? 'done' : undefined}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={figure ? 1.2 : 2}
        onFocus={(event) => {
          setFocused(true);
          setFocusedInput?.(input.current);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          setFocusedInput?.(null);
          onBlur?.(event);
        }}
        className={`min-h-11 w-0 flex-1 text-title web:outline-none ${figure ? 'px-1 py-0 text-center font-figure text-[18px]' : 'px-3 py-2.5 text-[16px]'}`}
        {...rest}
      />
      {after}
    </View>
  );
}
