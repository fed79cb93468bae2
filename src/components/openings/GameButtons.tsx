import { POSITION_LABELS } from '@fresh-sheet/domain/free-agency/position';
import { SKILL_LABELS } from '@fresh-sheet/domain/free-agency/skill';
import { GAME_DURATION_MS, type Opening } from '@fresh-sheet/domain/openings/opening';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { HIGHLIGHT_CONTROL_COLOR } from '@/constants/highlightColors';
import { useDirections } from '@/hooks/rinks/useDirections';
import { useAddToCalendar } from '@/hooks/schedules/useAddToCalendar';

interface GameButtonsProps {
  opening: Opening;
  /** True when getting to the rink is the screen's main action. */
  isProminent: boolean;
}

/** Directions and Add to calendar, in the colors of a `HighlightCard`. */
export function GameButtons({ opening, isProminent }: GameButtonsProps): ReactElement {
  const openDirections = useDirections();
  const addToCalendar = useAddToCalendar();
  const rink = { ...opening, id: opening.rinkId, name: opening.rinkName };

  function addGameToCalendar(): void {
    addToCalendar({
      title: `Hockey with ${opening.teamName}`,
      startsAt: opening.startsAt,
      endsAt: opening.startsAt + GAME_DURATION_MS,
      notes: joinDetails(POSITION_LABELS[opening.position], SKILL_LABELS[opening.skill]),
      rink,
    });
  }

  return (
    <ButtonRow>
      <Button
        size="medium"
        variant={isProminent ? 'primary' : 'secondary'}
        icon="navigate"
        label="Directions"
        onPress={() => openDirections(rink)}
        style={!isProminent && styles.secondary}
      />
      <Button
        size="medium"
        variant="secondary"
        icon="calendar-outline"
        label="Calendar"
        aria-label="Add to calendar"
        onPress={addGameToCalendar}
        style={styles.secondary}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  secondary: { backgroundColor: HIGHLIGHT_CONTROL_COLOR },
});
