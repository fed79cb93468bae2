import { z } from 'zod';
import { documentIdSchema } from '../fields/documentId';
import { epochMsSchema } from '../fields/timestamps';
import { contentSnapshotSchema, type TargetSnapshot } from './contentSnapshot';
import { flagTargetSchema } from './contentTarget';

const auditActionSchema = z.enum([
  'claim_approved',
  'claim_rejected',
  'manager_removed',
  'rink_approved',
  'rink_rejected',
  'rink_edited',
  'rink_hidden',
  'rink_restored',
  'content_hidden',
  'content_restored',
  'flags_closed',
  'user_suspended',
  'user_reinstated',
  'moderator_granted',
  'moderator_revoked',
]);
export type AuditAction = z.infer<typeof auditActionSchema>;

/** `auditLog/{id}`. It copies no user's name or text, so it can outlive their account. */
export const auditEntrySchema = z.object({
  id: documentIdSchema,
  action: auditActionSchema,
  /** Null for an operator's command, and once the moderator's account is deleted. */
  moderatorId: documentIdSchema.nullable(),
  /** The user whom the action concerns. */
  userId: documentIdSchema.nullable(),
  rink: contentSnapshotSchema.shape.rink,
  target: flagTargetSchema.nullable(),
  reason: z.string().nullable(),
  /** The names of the rink fields that an edit changed. */
  fieldNames: z.array(z.string()),
  createdAt: epochMsSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export type AuditDetails = Pick<AuditEntry, 'action'> &
  Partial<Omit<AuditEntry, 'id' | 'createdAt'>>;

/** Parsing strips the other fields of a whole rink or snapshot given as `rink` or `target`. */
export function buildAuditEntry(id: string, details: AuditDetails, now: number): AuditEntry {
  return auditEntrySchema.parse({
    id,
    moderatorId: null,
    userId: null,
    rink: null,
    target: null,
    reason: null,
    fieldNames: [],
    ...details,
    createdAt: now,
  });
}

export function buildTargetDetails(action: AuditAction, snapshot: TargetSnapshot): AuditDetails {
  return { action, target: snapshot, userId: snapshot.authorId, rink: snapshot.rink };
}
