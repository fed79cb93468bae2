import { isOnBoard, type Opening } from '@fresh-sheet/domain/openings/opening';
import { formatRelativeTime } from '@fresh-sheet/domain/time/timeFormat';
import type { ReactElement } from 'react';
import { ContactButtons } from '@/components/free-agency/ContactButtons';
import { GameContactButtons } from '@/components/free-agency/GameContactButtons';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useNow } from '@/hooks/core/useNow';
import { PersonSummary } from './PersonSummary';

interface PosterSectionProps {
  opening: Opening;
  /** A confirmed player can still reach the poster after the opening has left the board. */
  isConfirmed: boolean;
}

export function PosterSection({ opening, isConfirmed }: PosterSectionProps): ReactElement {
  const now = useNow();
  const poster = { userId: opening.userId, userName: opening.posterName, openingId: opening.id };

  return (
    <Section title="Team contact">
      <Card>
        <PersonSummary
          name={opening.posterName}
          details={`Posted ${formatRelativeTime(opening.createdAt, now)}`}
        />
        {isConfirmed && <GameContactButtons {...poster} />}
        {!isConfirmed && isOnBoard(opening, now) && (
          <ContactButtons {...poster} kinds={opening.contactKinds} />
        )}
      </Card>
    </Section>
  );
}
