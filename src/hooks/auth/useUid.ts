import { useAtomValue } from 'jotai';
import { uidAtom } from '@/lib/stores/auth';

/** Returns the signed-in user's uid, or null for a guest. */
export function useUid(): string | null {
  return useAtomValue(uidAtom);
}
