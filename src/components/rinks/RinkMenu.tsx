import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FavoriteOptionsRow } from '@/components/favorites/FavoriteOptionsRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useRequireSignIn } from '@/hooks/auth/useRequireSignIn';
import { useFavorite } from '@/hooks/favorites/useFavorite';
import { useIsRinkManager } from '@/hooks/manager/useIsRinkManager';
import type { RinkDetail } from '@/hooks/rinks/useRinkDetail';

/** The less frequent actions on a rink, at the foot of its screen. */
export function RinkMenu({ rink }: { rink: RinkDetail }): ReactElement {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const favorite = useFavorite(rink.id);
  const isManager = useIsRinkManager(rink.id);

  function openClaim(): void {
    requireSignIn({
      description: `start your claim on ${rink.name}`,
      run: () => navigation.navigate('Claim', { rinkId: rink.id }),
    });
  }

  function openProblemForm(): void {
    requireSignIn({
      description: `ask what's wrong with the listing for ${rink.name}`,
      run: () => navigation.navigate('ReportProblem', { rinkId: rink.id }),
    });
  }

  return (
    <Section title="More">
      <RowGroup>
        {favorite && <FavoriteOptionsRow favorite={favorite} rinkName={rink.name} />}
        {!isManager && (
          <ListRow
            icon="shield-checkmark-outline"
            label="Claim this rink"
            description={
              rink.hasManager
                ? 'Are you its new manager? Let us know.'
                : 'Work here? Manage its hours, photos and schedule for free.'
            }
            onPress={openClaim}
          />
        )}
        <ListRow
          icon="flag-outline"
          label="Report a problem"
          description="Wrong details, closed or a duplicate"
          onPress={openProblemForm}
        />
      </RowGroup>
    </Section>
  );
}
