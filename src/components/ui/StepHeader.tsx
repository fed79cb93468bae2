import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADII, SPACING } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/core/useAnnouncement';
import { useTheme } from '@/lib/providers/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

/** In a shorter window the icon would push the field below the keyboard. */
const ICON_MIN_WINDOW_HEIGHT = 700;

interface StepHeaderProps extends PropsWithChildren {
  icon: IconName;
  title: string;
}

/** The icon, title and explanation that open one step of a flow. */
export function StepHeader({ icon, title, children }: StepHeaderProps): ReactElement {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  // A new step is no new screen, so a screen reader would not notice it.
  useAnnouncement(title);

  return (
    <View style={styles.header}>
      {height >= ICON_MIN_WINDOW_HEIGHT && (
        <View style={[styles.iconTile, { backgroundColor: colors.card }]}>
          <Icon name={icon} size="xl" color="link" />
        </View>
      )}
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="foregroundMuted">{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, marginBottom: SPACING.xs },
  iconTile: { alignSelf: 'flex-start', padding: SPACING.lg, borderRadius: RADII.card },
});
