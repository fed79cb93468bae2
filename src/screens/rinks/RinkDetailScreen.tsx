import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { RinkDetailContent } from '@/components/rinks/RinkDetailContent';
import { RinkDetailSkeleton } from '@/components/rinks/RinkDetailSkeleton';
import { RinkNotListed } from '@/components/rinks/RinkNotListed';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SPACING } from '@/constants/spacing';
import { useRinkDetail } from '@/hooks/rinks/useRinkDetail';
import type { RootScreenProps } from '@/navigation/routeTypes';

export function RinkDetailScreen({
  route,
  navigation,
}: RootScreenProps<'RinkDetail'>): ReactElement {
  const rinkQuery = useRinkDetail(route.params.rinkId);
  const { data: rink, error, refetch } = rinkQuery;

  // A link to another rink reuses this screen, so the key resets its scroll position and photo.
  if (rink) return <RinkDetailContent key={rink.id} rink={rink} rinkQuery={rinkQuery} />;
  if (rink === undefined && !error) return <RinkDetailSkeleton />;

  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <IconButton
        icon="chevron-back"
        label="Back"
        variant="filled"
        onPress={navigation.goBack}
        style={styles.backButton}
      />
      <ScrollScreen>
        {rink === null ? <RinkNotListed /> : <ErrorState error={error} onRetry={refetch} />}
      </ScrollScreen>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  backButton: { marginLeft: SPACING.lg, marginTop: SPACING.sm },
});
