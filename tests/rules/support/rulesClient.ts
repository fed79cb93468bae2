import type { RulesTestContext } from '@firebase/rules-unit-testing';
import { type DocumentData, getDocsFromServer, type Query } from 'firebase/firestore';
import type { Writes } from './documents';

type TestFirestore = ReturnType<RulesTestContext['firestore']>;

export type Filter = [fieldPath: string, operator: '==' | 'in' | 'array-contains', value: unknown];

export const PERMISSION_DENIED = { code: 'permission-denied' };

/** Each method sends one request, and rejects when the rules deny it. */
export interface RulesClient {
  get(path: string): Promise<DocumentData | undefined>;
  list(collectionId: string, ...filters: Filter[]): Promise<unknown>;
  runQuery(buildQuery: (firestore: TestFirestore) => Query): Promise<unknown>;
  update(path: string, fields: DocumentData): Promise<void>;
  /** Commits `writes` in one batch. */
  commit(writes: Writes): Promise<void>;
}

export function createRulesClient(firestore: TestFirestore): RulesClient {
  firestore.settings({ ignoreUndefinedProperties: true, merge: true });
  return {
    async get(path) {
      const snapshot = await firestore.doc(path).get({ source: 'server' });
      return snapshot.data();
    },
    list(collectionId, ...filters) {
      let query = firestore.collection(collectionId).limit(1);
      for (const filter of filters) query = query.where(...filter);
      return query.get({ source: 'server' });
    },
    runQuery(buildQuery) {
      return getDocsFromServer(buildQuery(firestore));
    },
    update(path, fields) {
      return firestore.doc(path).update(fields);
    },
    commit(writes) {
      const batch = firestore.batch();
      for (const [path, data] of Object.entries(writes)) {
        if (data) batch.set(firestore.doc(path), data);
        else batch.delete(firestore.doc(path));
      }
      return batch.commit();
    },
  };
}
