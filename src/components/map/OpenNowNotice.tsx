import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { LinkButton } from '@/components/ui/LinkButton';
import { FLOATING_SHADOW } from '@/constants/colors';
import { GUTTER, RADII, SPACING } from '@/constants/spacing';
import { useOpenTab } from '@/hooks/core/useOpenTab';
import { useTheme } from '@/lib/providers/ThemeProvider';
import { rinkFiltersAtom } from '@/lib/stores/map';

/**
 * Says what the Open now filter leaves out. The directory holds hours but no sessions, so a rink
 * without hours is hidden even during a session.
 */
export function OpenNowNotice({ isFloating }: { isFloating: boolean }): ReactElement | null {
  const { colors } = useTheme();
  const { isOpenNow } = useAtomValue(rinkFiltersAtom);
  const openTab = useOpenTab();
  if (!isOpenNow) return null;

  return (
    <Card
      style={[
        styles.card,
        isFloating && { backgroundColor: colors.floating, boxShadow: FLOATING_SHADOW },
      ]}
    >
      <AppText variant="secondary" color="foregroundMuted" style={styles.message}>
        Only rinks that list hours
      </AppText>
      <LinkButton label="See sessions" onPress={() => openTab('Events')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: GUTTER,
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.md + SPACING.xxs,
    paddingVertical: 0,
    borderRadius: RADII.control,
  },
  message: { flex: 1 },
});
