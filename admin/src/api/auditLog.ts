import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { type AuditEntry, auditEntrySchema } from '@fresh-sheet/domain/moderation/auditEntry';
import { orderBy } from 'firebase/firestore';
import { buildScopeConstraints, type Scope } from './scope';
import { type PagedData, usePagedDocuments } from './usePagedDocuments';

export function useAuditLog(scope?: Scope): PagedData<AuditEntry> {
  return usePagedDocuments(COLLECTIONS.auditLog, auditEntrySchema, [
    ...buildScopeConstraints(scope, { user: 'userId', rink: 'rink.id' }),
    orderBy('createdAt', 'desc'),
  ]);
}
