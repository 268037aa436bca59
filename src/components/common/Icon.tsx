import Feather from '@expo/vector-icons/Feather';

import { colors } from '../../theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative icon; the control or text beside it carries the accessibility label. */
export function Icon({ name, size = 18, color = colors.textSecondary }: IconProps) {
  return <Feather name={name} size={size} color={color} aria-hidden />;
}
