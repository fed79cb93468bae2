import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList } from '@/components/ui/CardList';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SPACING } from '@/constants/spacing';
import type { PagedQuery } from '@/hooks/core/usePagedLiveQuery';
import { UnloadedCard } from './UnloadedCard';

export interface ContributionListProps<Item extends { id: string }> {
  subject: 'reports' | 'reviews';
  pagedQuery: PagedQuery<unknown>;
  /** The query's data with the user's queued items, which show even before the data loads. */
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  emptyState: ReactElement;
}

/** A paged list of reports or reviews with its loading, error, offline and empty states. */
export function ContributionList<Item extends { id: string }>({
  subject,
  pagedQuery: { query, loadNextPage },
  items,
  renderItem,
  header,
  footer,
  emptyState,
}: ContributionListProps<Item>): ReactElement {
  const hasItems = items.length > 0;

  if (!hasItems && !query.data) {
    if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
    return <ListSkeleton />;
  }

  if (!hasItems) {
    return (
      <ScrollScreen onRefresh={query.refetch}>
        <OfflineBanner subject={subject} query={query} />
        {emptyState}
      </ScrollScreen>
    );
  }

  return (
    <CardList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderItem(item)}
      onEndReached={loadNextPage}
      onRefresh={query.refetch}
      ListHeaderComponent={
        <>
          <OfflineBanner subject={subject} query={query} style={styles.header} />
          {header && <View style={styles.header}>{header}</View>}
        </>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {query.data ? footer : <UnloadedCard subject={subject} query={query} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.md },
  footer: { marginTop: SPACING.md },
});
