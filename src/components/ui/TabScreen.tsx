import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SIZES, SPACING } from '@/constants/spacing';
import { AppText } from './AppText';
import { CompactText } from './CompactText';

interface TabScreenProps extends PropsWithChildren {
  title: string;
  actions?: ReactNode;
}

/** The frame of a tab: a large title with actions at its right, clear of the status bar. */
export function TabScreen({ title, actions, children }: TabScreenProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <CompactText>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <View style={styles.actions}>{actions}</View>
        </CompactText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
  },
});
