import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryList } from '@/components/ui/QueryList';
import { SectionFallback } from '@/components/ui/SectionFallback';
import { SPACING } from '@/constants/spacing';
import type { PagedQuery } from '@/hooks/core/usePagedLiveQuery';

export interface ContributionListProps<Item extends { id: string }> {
  subject: 'reports' | 'reviews';
  pagedQuery: PagedQuery<unknown>;
  /** The query's data with the user's queued items. Any that are known show before it loads. */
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
  return (
    <QueryList
      subject={subject}
      query={query}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderItem(item)}
      onEndReached={loadNextPage}
      header={header}
      emptyState={emptyState}
      ListFooterComponent={
        <View style={styles.footer}>
          {query.data ? footer : <SectionFallback subject={`more ${subject}`} query={query} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: SPACING.md },
});
