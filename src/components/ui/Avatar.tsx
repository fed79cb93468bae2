import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AVATAR_COLORS } from '@/constants/colors';
import { RADII } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/core/useIsLargeText';
import { useTheme } from '@/lib/providers/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';

const AVATAR_SIZES = {
  small: { diameter: 40, textVariant: 'controlStrong', iconSize: 'md' },
  medium: { diameter: 56, textVariant: 'subheading', iconSize: 'lg' },
  large: { diameter: 88, textVariant: 'title', iconSize: 'xxl' },
} as const;

interface AvatarProps {
  /** Null draws the neutral avatar of a deleted account. */
  name: string | null;
  size?: keyof typeof AVATAR_SIZES;
}

function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(([firstCharacter]) => firstCharacter);
  return initials.slice(0, 2).join('').toUpperCase();
}

function getAvatarColor(name: string): string | undefined {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length];
}

/** The sizes that stand beside a name render nothing when large text needs their width. */
export function Avatar({ name, size = 'medium' }: AvatarProps): ReactElement | null {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();

  if (isLargeText && size !== 'large') return null;

  const { diameter, textVariant, iconSize } = AVATAR_SIZES[size];
  const backgroundColor = name === null ? colors.control : getAvatarColor(name);

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: diameter, height: diameter, backgroundColor }]}
    >
      {name === null ? (
        <Icon name="person" size={iconSize} color="foregroundMuted" />
      ) : (
        <AppText variant={textVariant} color="onAccent" allowFontScaling={false}>
          {getInitials(name)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
});
