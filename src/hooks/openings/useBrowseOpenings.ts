import { useSetAtom } from 'jotai';
import type { LabelledAction } from '@/components/ui/labelledAction';
import { useOpenTab } from '@/hooks/core/useOpenTab';
import { boardSegmentAtom } from '@/lib/stores/freeAgency';

/** Returns the action that opens the Bench openings segment of the Free Agency tab. */
export function useBrowseOpenings(): LabelledAction {
  const openTab = useOpenTab();
  const setSegment = useSetAtom(boardSegmentAtom);

  function openBoard(): void {
    setSegment('openings');
    openTab('FreeAgency');
  }

  return { label: 'Browse openings', onPress: openBoard };
}
