import { useNavigation } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import type { LabelledAction } from '@/components/ui/labelledAction';
import { boardSegmentAtom } from '@/lib/stores/freeAgency';

/** Returns the action that opens the Bench openings segment of the Free Agency tab. */
export function useBrowseOpenings(): LabelledAction {
  const navigation = useNavigation();
  const setSegment = useSetAtom(boardSegmentAtom);

  function openBoard(): void {
    setSegment('openings');
    navigation.navigate('Tabs', { screen: 'FreeAgency' }, { pop: true });
  }

  return { label: 'Browse openings', onPress: openBoard };
}
