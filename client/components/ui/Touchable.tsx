import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

interface Props extends Omit<PressableProps, 'aria-label'> {
  /** What a screen reader says. No control compiles without one. */
  label: string;
}

/** The base of every control: a role, a label, a 44-point target and a sign that it was pressed. */
export function Touchable({ label, role = 'button', className = '', ...rest }: Props): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label}
      className={`min-h-11 min-w-11 active:opacity-60 ${className}`}
      {...rest}
    />
  );
}
