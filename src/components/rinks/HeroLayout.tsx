import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { THEME_COLORS } from '@/constants/colors';
import { GUTTER, SPACING } from '@/constants/spacing';
import { TYPOGRAPHY } from '@/constants/typography';
import { usePullToRefresh } from '@/hooks/core/usePullToRefresh';
import { useTheme } from '@/lib/providers/ThemeProvider';
import { HERO_HEADER_HEIGHT, HeroHeader, type HeroHeaderProps } from './HeroHeader';

/** The part of the window's height that the hero takes below the status bar and header. */
const HERO_WINDOW_FRACTION = 0.17;
const HEADING_BOTTOM_OFFSET = SPACING.lg + TYPOGRAPHY.heading.lineHeight;

interface HeroLayoutProps extends PropsWithChildren {
  /** Appears in the header once the content's own heading has scrolled under it. */
  title?: string;
  hero: ReactNode;
  renderButtons?: HeroHeaderProps['renderButtons'];
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** A scrolling screen that starts with an edge-to-edge picture under a fixed header. */
export function HeroLayout({
  title,
  hero,
  renderButtons,
  footer,
  onRefresh,
  children,
}: HeroLayoutProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const refreshControl = usePullToRefresh(onRefresh, insets.top);
  const [isHeroVisible, setIsHeroVisible] = useState(true);
  const [isHeadingVisible, setIsHeadingVisible] = useState(true);
  const uncoveredHeroHeight = Math.round(windowHeight * HERO_WINDOW_FRACTION);

  function updateHeader(scrollOffset: number): void {
    setIsHeroVisible(scrollOffset < uncoveredHeroHeight - SPACING.xxl);
    setIsHeadingVisible(scrollOffset < uncoveredHeroHeight + HEADING_BOTTOM_OFFSET);
  }

  return (
    <View style={styles.fill}>
      <View style={styles.overscrollBackdrop} />
      <HeroHeader
        isSolid={!isHeroVisible}
        title={isHeadingVisible ? undefined : title}
        renderButtons={renderButtons}
      />
      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => updateHeader(nativeEvent.contentOffset.y)}
        style={styles.fill}
        contentContainerStyle={[styles.page, { backgroundColor: colors.background }]}
      >
        <View style={{ height: insets.top + HERO_HEADER_HEIGHT + uncoveredHeroHeight }}>
          {hero}
        </View>
        <View style={styles.content}>{children}</View>
      </ScrollView>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Keeps the light status bar readable while iOS lets the hero be pulled down.
  overscrollBackdrop: {
    position: 'absolute',
    width: '100%',
    height: '50%',
    backgroundColor: THEME_COLORS.dark.background,
  },
  page: { flexGrow: 1 },
  content: {
    gap: SPACING.xxl,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xxl,
  },
});
