import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Chip } from '@/components/ui/Chip';

import type { SharedValues } from './values';

export function ShinyChip({ label }: { label: string }): ReactNode {
  const { value, onChange } = useController<SharedValues, 'shiny'>({ name: 'shiny' }).field;
  return (
    <Chip
      large
      tone="shiny"
      icon="creation"
      label={label}
      selected={value}
      onPress={() => onChange(!value)}
    />
  );
}
