import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACING } from '@/constants/spacing';
import { usePullToRefresh } from '@/hooks/core/usePullToRefresh';

// FlashList's default would keep a newly added first item scrolled out of view.
const VISIBLE_POSITION_OPTIONS = { disabled: true };

interface CardListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  ref?: Ref<FlashListRef<Item>>;
  onRefresh?: () => Promise<unknown>;
}

function CardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A virtualized list with the screen's gutter, gaps between cards and pull to refresh. */
export function CardList<Item>({ onRefresh, ...listProps }: CardListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);

  return (
    <FlashList
      ItemSeparatorComponent={CardSeparator}
      contentContainerStyle={{ ...styles.content, paddingBottom: insets.bottom + SPACING.xxl }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={VISIBLE_POSITION_OPTIONS}
      refreshControl={refreshControl}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
  separator: { height: SPACING.md },
});
