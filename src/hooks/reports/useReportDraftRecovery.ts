import { useNavigation } from '@react-navigation/native';
import { useStore } from 'jotai';
import { useEffect } from 'react';
import { reportDraftAtom } from '@/lib/stores/reportDraft';

/** At launch, reopens a report form that the system closed while its photo was being picked. */
export function useReportDraftRecovery(): void {
  const navigation = useNavigation();
  const store = useStore();

  useEffect(() => {
    const draft = store.get(reportDraftAtom);
    if (!draft) return;
    store.set(reportDraftAtom, null);
    navigation.navigate('ReportForm', { rinkId: draft.rinkId, recoveredValues: draft.values });
  }, [navigation, store]);
}
