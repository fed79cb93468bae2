import type { Note } from '@fresh-sheet/domain/free-agency/note';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { GUTTER, SIZES, SPACING } from '@/constants/spacing';
import type { PagedQuery } from '@/hooks/core/usePagedLiveQuery';
import { NoteBubble } from './NoteBubble';

function NoteListSkeleton(): ReactElement {
  return (
    <View style={[styles.skeleton, styles.content]}>
      <Skeleton>
        <SkeletonBlock width="70%" height={SIZES.row} radius="card" />
        <View style={styles.ownSkeleton}>
          <SkeletonBlock width="55%" height={SIZES.row} radius="card" />
        </View>
        <SkeletonBlock width="45%" height={SIZES.row} radius="card" />
      </Skeleton>
    </View>
  );
}

interface NoteListProps extends PagedQuery<Note> {
  uid: string;
}

export function NoteList({ uid, query, loadNextPage }: NoteListProps): ReactElement {
  const { data: notes } = query;

  if (!notes) return <QueryFallback query={query} skeleton={<NoteListSkeleton />} />;
  if (notes.length === 0) {
    return (
      <EmptyState
        icon="paper-plane-outline"
        title="Break the ice"
        message="Say where and when you're playing. They'll see only your name."
      />
    );
  }
  return (
    <>
      <OfflineBanner subject="notes" query={query} style={styles.banner} />
      {/* Inverted, so that the newest note stays above the composer when the keyboard opens. */}
      <FlatList
        inverted
        data={notes}
        renderItem={({ item }) => <NoteBubble note={item} isOwn={item.senderId === uid} />}
        onEndReached={loadNextPage}
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginBottom: SPACING.sm },
  content: { paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
  skeleton: { flex: 1, justifyContent: 'flex-end' },
  ownSkeleton: { alignItems: 'flex-end' },
});
