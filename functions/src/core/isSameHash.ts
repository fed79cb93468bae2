import { timingSafeEqual } from 'node:crypto';

/** Compares two hashes in constant time, so that the response time reveals nothing about either. */
export function isSameHash(firstHash: string, secondHash: string): boolean {
  const firstBytes = Buffer.from(firstHash);
  const secondBytes = Buffer.from(secondHash);
  return firstBytes.length === secondBytes.length && timingSafeEqual(firstBytes, secondBytes);
}
