import { PALETTE } from '@sparedex/domain/look';
import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  primary?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, primary, disabled }: Props): ReactNode {
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      className={`h-11 w-11 items-center justify-center rounded-full border ${primary ? 'border-brand bg-brand' : 'border-edge bg-field'} ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} color={primary ? PALETTE.page : PALETTE.title} />
    </Touchable>
  );
}
