import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type MenuAction, MenuButton } from '@/components/ui/MenuButton';
import { SPACING } from '@/constants/spacing';

interface ContributionHeaderProps extends PropsWithChildren {
  leading: ReactNode;
  /** Shown before the menu. */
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
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.lines}>{children}</View>
      {trailing}
      <MenuButton title={menuTitle} actions={menuActions} style={styles.menuButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1 },
  menuButton: { marginHorizontal: -SPACING.md, marginVertical: -SPACING.xxs },
});
