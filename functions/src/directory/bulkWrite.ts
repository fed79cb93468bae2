import type { DocumentData } from 'firebase-admin/firestore';

/**
 * Marks a write to a rink as one of many, which the directory trigger ignores. The writer must
 * call `rebuildDirectoryShards` after the last one.
 */
export function markBulkWrite<Fields extends object>(
  fields: Fields,
  now: number,
): Fields & { bulkWrittenAt: number } {
  return { ...fields, bulkWrittenAt: now };
}

export function isBulkWrite(before?: DocumentData, after?: DocumentData): boolean {
  return after?.bulkWrittenAt !== undefined && after.bulkWrittenAt !== before?.bulkWrittenAt;
}
