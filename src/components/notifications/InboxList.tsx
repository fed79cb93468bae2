import type { InboxEntry } from '@fresh-sheet/domain/notifications/notification';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList } from '@/components/ui/CardList';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/spacing';
import { useNow } from '@/hooks/core/useNow';
import { useMarkAllRead } from '@/hooks/notifications/useMarkAllRead';
import { useOpenNotification } from '@/hooks/notifications/useOpenNotification';
import { useUnreadCount } from '@/hooks/notifications/useUnreadCount';
import { InboxCard } from './InboxCard';

interface InboxListProps {
  entries: InboxEntry[];
  header: ReactElement;
  onEndReached: () => void;
  onRefresh: () => Promise<unknown>;
}

function getSectionTitle({ createdAt }: InboxEntry, now: number): string {
  const ageDays = differenceInCalendarDays(now, createdAt);
  if (ageDays <= 0) return 'Today';
  return ageDays === 1 ? 'Yesterday' : 'Earlier';
}

export function InboxList({ entries, header, ...listProps }: InboxListProps): ReactElement {
  const now = useNow();
  const openNotification = useOpenNotification();
  const markAllRead = useMarkAllRead();
  const hasUnreadEntries = useUnreadCount() > 0;
  const markAllAction = { label: 'Mark all read', onPress: markAllRead };

  function renderEntry(entry: InboxEntry, previousEntry: InboxEntry | undefined): ReactElement {
    const card = <InboxCard entry={entry} onPress={openNotification} />;
    const title = getSectionTitle(entry, now);
    if (previousEntry && getSectionTitle(previousEntry, now) === title) return card;

    return (
      <View style={previousEntry ? styles.section : styles.firstSection}>
        <Section
          title={title}
          action={hasUnreadEntries && !previousEntry ? markAllAction : undefined}
        >
          {card}
        </Section>
      </View>
    );
  }

  return (
    <CardList
      data={entries}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => renderEntry(item, entries[index - 1])}
      ListHeaderComponent={header}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  firstSection: { paddingTop: SPACING.xs },
  section: { paddingTop: SPACING.md },
});
