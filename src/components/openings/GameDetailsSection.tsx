import { SKILL_DESCRIPTIONS, SKILL_LABELS } from '@fresh-sheet/domain/free-agency/skill';
import { formatTownName } from '@fresh-sheet/domain/geo/town';
import type { Opening } from '@fresh-sheet/domain/openings/opening';
import { formatGameStart } from '@fresh-sheet/domain/openings/openingFormat';
import { getRinkTimeLabel } from '@fresh-sheet/domain/schedules/rinkTime';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useDistanceText } from '@/hooks/location/useDistanceText';

interface GameDetailsSectionProps {
  opening: Opening;
}

export function GameDetailsSection({ opening }: GameDetailsSectionProps): ReactElement {
  const navigation = useNavigation();
  const getDistanceText = useDistanceText();
  const { rinkId, skill, cost, note } = opening;

  return (
    <Section title="The game">
      <RowGroup>
        <ListRow
          icon="time-outline"
          label={formatGameStart(opening)}
          description={getRinkTimeLabel(opening.timeZone, opening.startsAt)}
        />
        <ListRow
          icon="location-outline"
          label={opening.rinkName}
          description={joinDetails(
            opening.address ?? formatTownName(opening),
            getDistanceText(opening),
          )}
          onPress={() => navigation.navigate('RinkDetail', { rinkId })}
        />
        <ListRow
          icon="speedometer-outline"
          label={SKILL_LABELS[skill]}
          description={SKILL_DESCRIPTIONS[skill]}
        />
        {cost !== null && <ListRow icon="cash-outline" label={cost} description="Cost to play" />}
        {note !== null && <ListRow icon="chatbox-outline" label={note} />}
      </RowGroup>
    </Section>
  );
}
