import { PALETTE, TONES } from '@sparedex/domain/look';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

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
  onBlur,
  ...rest
}: InputProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const restingBorder = focused ? 'border-brand' : 'border-edge';
  return (
    <View
      className={`flex-row items-center rounded-2xl border ${figure ? 'bg-well' : 'bg-field'} ${invalid ? 'border-error' : restingBorder} ${className}`}
    >
      {before}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={PALETTE.muted}
        selectionColor={TONES.brand.hue}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={figure ? 1.2 : 2}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        className={`min-h-11 w-0 flex-1 text-title web:outline-none ${figure ? 'px-1 py-0 text-center font-figure text-[18px]' : 'px-3 py-2.5 text-[16px]'}`}
        {...rest}
      />
      {after}
    </View>
  );
}
