import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useColors, type ColorName } from '@/theme/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or the control beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

/** Ends a row that opens another screen. */
export function Chevron(): ReactElement {
  return <Icon name="chevron-forward" size={18} color="textSecondary" />;
}
