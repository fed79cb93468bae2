import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { useNavigation } from '@react-navigation/native';
import { useRequireSignIn } from '@/hooks/auth/useRequireSignIn';

/** Returns a function that opens the report form for `rink`, after sign-in for a guest. */
export function useOpenReportForm(rink: Pick<Rink, 'id' | 'name'>): () => void {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();

  return () =>
    requireSignIn({
      description: `open your report for ${rink.name}`,
      run: () => navigation.navigate('ReportForm', { rinkId: rink.id }),
    });
}
