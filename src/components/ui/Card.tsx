import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADII, SPACING } from '@/constants/spacing';
import { useTheme } from '@/lib/providers/ThemeProvider';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren<Pick<ViewProps, 'aria-label' | 'role' | 'style'>> {
  onPress?: () => void;
}

export function Card({ onPress, style, ...viewProps }: CardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [styles.card, { backgroundColor: colors.card }, style];

  if (!onPress) return <View style={cardStyle} {...viewProps} />;
  return <Touchable onPress={() => onPress()} style={cardStyle} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.card },
});
