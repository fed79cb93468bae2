import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { updateDocuments } from '../core/documents';
import type { ServerContext } from '../core/serverContext';

/** Sessions belong to their rink and name no user. Only the outbox holds a manager's uid. */
export async function deleteScheduleData({ db }: ServerContext, uid: string): Promise<void> {
  const changes = db.collection(COLLECTIONS.scheduleChanges).where('actorId', '==', uid);
  await updateDocuments(changes, { actorId: null });
}
