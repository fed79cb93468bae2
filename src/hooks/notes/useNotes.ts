import type { Note } from '@fresh-sheet/domain/free-agency/note';
import { useCallback } from 'react';
import { type PagedQuery, usePagedLiveQuery } from '@/hooks/core/usePagedLiveQuery';
import { createNotesSource } from '@/lib/api/notes';
import { useServices } from '@/lib/providers/ServicesProvider';

export function useNotes(uid: string, otherUserId: string): PagedQuery<Note> {
  const { firebase } = useServices();
  return usePagedLiveQuery(
    useCallback(
      (maxCount) => createNotesSource(firebase, uid, otherUserId, maxCount),
      [firebase, uid, otherUserId],
    ),
  );
}
