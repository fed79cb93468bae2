import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { ColorToken } from '@/constants/colors';
import { ICON_SIZES } from '@/constants/spacing';
import { useTheme } from '@/lib/providers/ThemeProvider';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZES;
  color?: ColorToken;
}

/** Screen readers skip it: the enclosing control carries the label. */
export function Icon({ name, size = 'md', color = 'foreground' }: IconProps): ReactElement {
  const { colors } = useTheme();

  return <Ionicons name={name} size={ICON_SIZES[size]} color={colors[color]} aria-hidden />;
}
