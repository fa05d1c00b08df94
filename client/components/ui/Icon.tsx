import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { PALETTE } from '@sparedex/domain/look';
import type { ComponentProps, ReactNode } from 'react';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

export const ICON_FONT = MaterialCommunityIcons.font;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, color = PALETTE.body }: Props): ReactNode {
  return <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />;
}
