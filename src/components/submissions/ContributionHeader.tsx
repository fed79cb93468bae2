import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type MenuAction, MenuButton } from '@/components/ui/MenuButton';
import { SPACING } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/core/useIsLargeText';

interface ContributionHeaderProps extends PropsWithChildren {
  leading: ReactNode;
  /** Shown before the menu, or below `children` when the user has large text. */
  trailing?: ReactNode;
  menuTitle: string;
  menuActions: MenuAction[];
}

/** The top row of a report or review card. `children` are its two lines of text. */
export function ContributionHeader({
  leading,
  trailing,
  menuTitle,
  menuActions,
  children,
}: ContributionHeaderProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.lines}>
        {children}
        {isLargeText && <View style={styles.inlineTrailing}>{trailing}</View>}
      </View>
      {!isLargeText && trailing}
      <MenuButton title={menuTitle} actions={menuActions} style={styles.menuButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1 },
  inlineTrailing: { flexDirection: 'row' },
  menuButton: { marginHorizontal: -SPACING.md, marginVertical: -SPACING.xxs },
});
