import { formatTownName } from '@fresh-sheet/domain/geo/town';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useDirections } from '@/hooks/rinks/useDirections';
import type { RinkDetail } from '@/hooks/rinks/useRinkDetail';
import { RinkContactRows } from './RinkContactRows';

export function AddressSection({ rink }: { rink: RinkDetail }): ReactElement {
  const openDirections = useDirections();
  const townName = formatTownName(rink);

  return (
    <Section title={rink.phone || rink.website ? 'Location and contact' : 'Location'}>
      <RinkContactRows
        rink={rink}
        firstRow={
          <ListRow
            icon="location-outline"
            label={rink.address ?? townName}
            description={rink.address ? townName : "Get directions to the rink's pin"}
            onPress={() => openDirections(rink)}
          />
        }
      />
    </Section>
  );
}
