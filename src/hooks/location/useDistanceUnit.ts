import type { DistanceUnit } from '@fresh-sheet/domain/geo/distance';
import { findNearest } from '@fresh-sheet/domain/geo/nearest';
import { getLocales } from 'expo-localization';
import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { pickedTownAtom } from '@/lib/stores/location';
import { unitPreferenceAtom } from '@/lib/stores/preferences';
import { useUserLocation } from './useUserLocation';

/** Returns the user's setting, else miles in the US and kilometres elsewhere. */
export function useDistanceUnit(): DistanceUnit {
  const preference = useAtomValue(unitPreferenceAtom);
  const pickedTown = useAtomValue(pickedTownAtom);
  const origin = useUserLocation().position ?? pickedTown;
  const rinks = useDirectory().data?.rinks;

  return useMemo(() => {
    if (preference !== 'automatic') return preference;
    const nearestRink = origin && rinks && findNearest(rinks, origin);
    const country = nearestRink?.country ?? getLocales()[0]?.regionCode;
    return country === 'US' ? 'mi' : 'km';
  }, [preference, origin, rinks]);
}
