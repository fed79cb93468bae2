import { formatTownName } from '@fresh-sheet/domain/geo/town';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useDirections } from '@/hooks/rinks/useDirections';
import type { RinkDetail } from '@/hooks/rinks/useRinkDetail';
import { RinkContactRows } from './RinkContactRows';

export function VisitSection({ rink }: { rink: RinkDetail }): ReactElement {
  const openDirections = useDirections();
  const townName = formatTownName(rink);
  const hoursAdvice = rink.hasSchedule
    ? 'The schedule has its session times.'
    : 'Check the times before you travel.';

  return (
    <Section title="Plan your visit">
      <RinkContactRows rink={rink}>
        <ListRow
          icon="location-outline"
          label={rink.address ?? townName}
          description={rink.address ? townName : 'Open in your maps app'}
          onPress={() => openDirections(rink)}
        />
        {!rink.hours && (
          <ListRow
            icon="time-outline"
            label="Hours not listed"
            description={rink.hoursNote ?? hoursAdvice}
          />
        )}
      </RinkContactRows>
    </Section>
  );
}
