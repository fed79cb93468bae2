import { POSITION_LABELS } from '@fresh-sheet/domain/free-agency/position';
import { SKILL_LABELS } from '@fresh-sheet/domain/free-agency/skill';
import { GAME_DURATION_MS, type Opening } from '@fresh-sheet/domain/openings/opening';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import type { ReactElement } from 'react';
import { AttendButtons } from '@/components/schedules/AttendButtons';
import { useDirections } from '@/hooks/rinks/useDirections';
import { useAddToCalendar } from '@/hooks/schedules/useAddToCalendar';

interface GameButtonsProps {
  opening: Opening;
  /** True when getting to the rink is the screen's main action. */
  isProminent: boolean;
}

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
    <AttendButtons
      isProminent={isProminent}
      onOpenDirections={() => openDirections(rink)}
      onAddToCalendar={addGameToCalendar}
    />
  );
}
