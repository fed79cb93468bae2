import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AVATAR_COLORS } from '@/constants/colors';
import { RADII } from '@/constants/spacing';
import { AppText } from './AppText';

const AVATAR_SIZES = {
  small: { diameter: 40, textVariant: 'controlStrong' },
  medium: { diameter: 56, textVariant: 'subheading' },
  large: { diameter: 88, textVariant: 'title' },
} as const;

interface AvatarProps {
  name: string;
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

export function Avatar({ name, size = 'medium' }: AvatarProps): ReactElement {
  const { diameter, textVariant } = AVATAR_SIZES[size];

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: diameter, height: diameter, backgroundColor: getAvatarColor(name) },
      ]}
    >
      <AppText variant={textVariant} color="onAccent" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
});
