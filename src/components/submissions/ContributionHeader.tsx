import { formatRelativeTime } from '@fresh-sheet/domain/time/timeFormat';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { type MenuAction, MenuButton } from '@/components/ui/MenuButton';
import { Tag } from '@/components/ui/Tag';
import { SPACING } from '@/constants/spacing';
import { useNow } from '@/hooks/core/useNow';
import { isPending, type QueuedSubmission } from '@/lib/offline/queuedSubmission';

interface PostedTimeProps {
  postedAt: number;
  submission: QueuedSubmission | undefined;
}

/** How long ago a report or review was posted, or a tag while it is not. */
export function PostedTime({ postedAt, submission }: PostedTimeProps): ReactElement {
  const now = useNow();

  if (submission?.status === 'refused') return <Tag label="Not posted" variant="danger" />;
  if (submission && isPending(submission)) {
    return <Tag label="Pending" variant="notice" icon="cloud-upload-outline" />;
  }
  return (
    <AppText variant="secondary" color="foregroundMuted">
      {formatRelativeTime(postedAt, now)}
    </AppText>
  );
}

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
    gap: SPACING.xs,
  },
  lines: { flexGrow: 1, flexBasis: '45%' },
  menuButton: { marginHorizontal: -SPACING.md, marginVertical: -SPACING.xxs },
});
