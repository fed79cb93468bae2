import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type MenuAction, MenuButton } from '@/components/ui/MenuButton';
import { SPACING } from '@/constants/spacing';
import { PostedTime, type PostedTimeProps } from './PostedTime';

interface ContributionHeaderProps extends PropsWithChildren<PostedTimeProps> {
  leading: ReactNode;
  menuTitle: string;
  menuActions: MenuAction[];
}

/** The top row of a report or review card. `children` are its two lines of text. */
export function ContributionHeader({
  leading,
  menuTitle,
  menuActions,
  children,
  ...timeProps
}: ContributionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.details}>
        <View style={styles.lines}>{children}</View>
        <PostedTime {...timeProps} />
      </View>
      <MenuButton title={menuTitle} actions={menuActions} style={styles.menuButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xxs,
  },
  // The time wraps below a name that it would otherwise truncate.
  lines: { flexGrow: 1, maxWidth: '100%' },
  menuButton: { marginHorizontal: -SPACING.md, marginVertical: -SPACING.xxs },
});
