import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { QueryList } from '@/components/ui/QueryList';
import { SPACING } from '@/constants/spacing';
import type { GameHistory } from '@/hooks/openings/useGameHistory';

interface GameHistoryListProps<Item> {
  /** A plural noun for the offline label. */
  subject: string;
  history: GameHistory<Item>;
  renderCard: (item: Item) => ReactElement;
  emptyState: ReactElement;
  /** Stays fixed below a list that is not empty. */
  footer?: ReactNode;
}

function buildSectionRows<Item>(heading: string, items: Item[]): (string | Item)[] {
  return items.length > 0 ? [heading, ...items] : [];
}

export function GameHistoryList<Item extends { id: string }>({
  subject,
  history: { query, upcomingItems, pastItems, loadNextPage },
  renderCard,
  emptyState,
  footer,
}: GameHistoryListProps<Item>): ReactElement {
  const rows = [
    ...buildSectionRows('Upcoming', upcomingItems),
    ...buildSectionRows('Past', pastItems),
  ];

  function renderRow(row: string | Item): ReactElement {
    if (typeof row !== 'string') return renderCard(row);
    return (
      <AppText role="heading" variant="label" color="foregroundMuted" style={styles.heading}>
        {row}
      </AppText>
    );
  }

  return (
    <>
      <QueryList
        subject={subject}
        query={query}
        data={rows}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => typeof row}
        renderItem={({ item }) => renderRow(item)}
        emptyState={emptyState}
        skeleton={<ListSkeleton leadingShape="control" />}
        onEndReached={loadNextPage}
      />
      {rows.length > 0 && footer}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.sm },
});
