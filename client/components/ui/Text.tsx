import { TONES, type Tone } from '@sparedex/domain/look';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

const VARIANTS = {
  title: 'font-display text-[20px] leading-[28px] text-title',
  heading: 'text-base font-semibold leading-[22px] text-title',
  label: 'text-sm font-semibold text-title',
  body: 'text-sm text-body',
  detail: 'text-[13px] leading-[18px] text-body',
  caption: 'text-xs leading-[17px] text-muted',
  section: 'text-[11px] font-semibold uppercase leading-4 tracking-[2px] text-muted',
  figure: 'font-figure text-lg leading-[26px] text-title',
} as const;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function Text({ variant = 'body', tone, className = '', style, ...rest }: Props): ReactNode {
  return (
    <NativeText
      className={`min-w-0 ${VARIANTS[variant]} ${className}`}
      style={[tone && { color: TONES[tone].pale }, style]}
      maxFontSizeMultiplier={2}
      {...rest}
    />
  );
}
