import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { type RinkManager, rinkManagerSchema } from '@fresh-sheet/domain/managers/rinkManager';
import { collection, limit, query, where } from 'firebase/firestore';
import { buildPrivateKey } from '@/lib/offline/queryKeys';
import type { FirebaseClient } from './firebaseClient';
import { createListSource, type LiveSource } from './liveSource';

const MAX_MANAGED_RINK_COUNT = 100;

export function createManagerRolesSource(
  firebase: FirebaseClient,
  uid: string,
): LiveSource<RinkManager[]> {
  const roles = query(
    collection(firebase.firestore, COLLECTIONS.managers),
    where('userId', '==', uid),
    limit(MAX_MANAGED_RINK_COUNT),
  );
  return createListSource(buildPrivateKey(uid, 'managerRoles'), roles, rinkManagerSchema);
}
