import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACING } from '@/constants/spacing';
import { usePullToRefresh } from '@/hooks/core/usePullToRefresh';

interface ScrollScreenProps extends PropsWithChildren {
  /** Stays fixed below the content, usually an `ActionBar`. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

export function ScrollScreen({ footer, onRefresh, children }: ScrollScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);
  const paddingBottom = SPACING.xxl + (footer ? 0 : insets.bottom);

  return (
    <>
      <ScrollView
        refreshControl={refreshControl}
        style={styles.scroller}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
      {footer}
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.xl, paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
});
