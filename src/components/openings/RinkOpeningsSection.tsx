import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { CardSkeleton } from '@/components/ui/ListSkeleton';
import { Section } from '@/components/ui/Section';
import { SectionFallback } from '@/components/ui/SectionFallback';
import { Skeleton } from '@/components/ui/Skeleton';
import { useUid } from '@/hooks/auth/useUid';
import { useListedOpenings } from '@/hooks/openings/useListedOpenings';
import { useListingFit } from '@/hooks/openings/useListingFit';
import { useRinkOpenings } from '@/hooks/openings/useRinkOpenings';
import { OpeningCard } from './OpeningCard';

/** Small, because every signed-in visit to a rink pays for these reads. */
const INITIAL_MAX_COUNT = 3;
const PAGE_SIZE = 10;

interface RinkOpeningsSectionProps {
  rink: Pick<Rink, 'id'>;
}

/** Renders nothing for a guest. */
export function RinkOpeningsSection({ rink }: RinkOpeningsSectionProps): ReactElement | null {
  const navigation = useNavigation();
  const uid = useUid();
  const [maxCount, setMaxCount] = useState(INITIAL_MAX_COUNT);
  const { data, error, refetch } = useRinkOpenings(rink.id, maxCount);
  const openings = useListedOpenings(data);
  const isListingFit = useListingFit();

  if (!uid) return null;

  function renderOpenings(): ReactElement | ReactElement[] {
    if (openings.length > 0) {
      return openings.map((opening) => (
        <OpeningCard key={opening.id} opening={opening} isListingFit={isListingFit(opening)} />
      ));
    }
    if (data) {
      return (
        <Banner
          variant="neutral"
          icon="people-outline"
          title="No openings right now"
          message="Teams that are short a player post here."
        />
      );
    }
    const skeleton = (
      <Skeleton>
        <CardSkeleton leadingShape="control" />
      </Skeleton>
    );
    return <SectionFallback subject="openings" query={{ error, refetch }} skeleton={skeleton} />;
  }

  return (
    <Section
      title="Bench openings"
      action={{
        label: 'Post opening',
        onPress: () => navigation.navigate('OpeningForm', { rinkId: rink.id }),
      }}
    >
      {renderOpenings()}
      {data?.length === maxCount && (
        <Button
          size="medium"
          variant="secondary"
          label="Check for later games"
          onPress={() => setMaxCount(maxCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
