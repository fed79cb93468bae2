import { type Rink, rinkSchema } from '@fresh-sheet/domain/rinks/rink';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { warn as logWarning } from 'firebase-functions/logger';

/** Returns null when the rink is missing, not active or malformed. Phones trust what it returns. */
export function parseActiveRink(snapshot: DocumentSnapshot): Rink | null {
  if (snapshot.get('status') !== 'active') return null;
  const result = rinkSchema.safeParse({ ...snapshot.data(), id: snapshot.id });
  if (result.success) return result.data;
  logWarning(`rinkId "${snapshot.id}" is malformed and is left out of the directory`);
  return null;
}
