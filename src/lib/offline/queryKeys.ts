import type { QueryKey } from '@tanstack/react-query';

/** Data that anyone may read. It is stored on the device and survives sign-out. */
export function buildPublicKey(...parts: unknown[]): QueryKey {
  return ['public', ...parts];
}

/** Data that only `uid` may read. It is stored on the device until that user signs out. */
export function buildPrivateKey(uid: string, ...parts: unknown[]): QueryKey {
  return ['private', uid, ...parts];
}

/** Private data that is kept in memory only, such as another person's contact methods. */
export function buildTransientKey(uid: string, ...parts: unknown[]): QueryKey {
  return ['transient', uid, ...parts];
}

export function isPersistentKey([scope]: QueryKey): boolean {
  return scope === 'public' || scope === 'private';
}

/** Returns true when `queryKey` holds private data of any account other than `uid`. */
export function isOtherAccountKey([scope, ownerUid]: QueryKey, uid: string | null): boolean {
  return (scope === 'private' || scope === 'transient') && ownerUid !== uid;
}
