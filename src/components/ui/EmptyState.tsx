import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADII, SIZES, SPACING } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/core/useIsLargeText';
import { useIsNarrowScreen } from '@/hooks/core/useIsNarrowScreen';
import { useTheme } from '@/lib/providers/ThemeProvider';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { LinkButton } from './LinkButton';
import type { LabelledAction } from './labelledAction';
import { RinkArt } from './RinkArt';

const ART_DIAMETERS = { regular: 100, narrow: 72 };
const ACTION_MIN_WIDTH = 152;

interface EmptyStateProps {
  title: string;
  message: string;
  /** Shown in place of the rink art. */
  icon?: IconName;
  action?: LabelledAction;
  secondaryAction?: LabelledAction;
}

export function EmptyState({
  title,
  message,
  icon,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // Large text fills the screen, and the last button must scroll clear of whatever floats there.
  const insetStyle = useIsLargeText() && { paddingBottom: insets.bottom + SIZES.tabBar };
  const isNarrow = useIsNarrowScreen();
  const artDiameter = ART_DIAMETERS[isNarrow ? 'narrow' : 'regular'];

  return (
    // It scrolls when large text overflows it. Otherwise an enclosing list gets the drag.
    <ScrollView
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.container, isNarrow && styles.narrowContainer, insetStyle]}
    >
      <View
        style={[
          styles.art,
          {
            width: artDiameter,
            height: artDiameter,
            backgroundColor: colors.card,
            borderColor: icon ? colors.card : colors.divider,
          },
        ]}
      >
        {icon ? (
          <Icon name={icon} size={isNarrow ? 'xl' : 'xxl'} color="link" />
        ) : (
          <RinkArt tint="indoor" crop="thumbnail" />
        )}
      </View>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="foregroundMuted" align="center">
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <LinkButton {...secondaryAction} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.xxl,
  },
  narrowContainer: { paddingVertical: SPACING.xs },
  art: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADII.round,
    borderWidth: SIZES.borderThick,
    overflow: 'hidden',
  },
  action: { minWidth: ACTION_MIN_WIDTH, marginTop: SPACING.md, paddingHorizontal: SPACING.xxl },
});
