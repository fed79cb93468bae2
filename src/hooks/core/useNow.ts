import { useAtomValue } from 'jotai';
import { nowAtom } from '@/lib/stores/device';

/** Returns the current time and re-renders the component once a minute. */
export function useNow(): number {
  return useAtomValue(nowAtom);
}
