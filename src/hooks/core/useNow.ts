import { useAtomValue } from 'jotai';
import { nowAtom } from '@/lib/stores/device';

/** Returns the time, corrected for a wrong phone clock, and re-renders once a minute. */
export function useNow(): number {
  return useAtomValue(nowAtom);
}
