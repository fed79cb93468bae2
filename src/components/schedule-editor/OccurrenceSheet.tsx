import type { RinkEvent } from '@fresh-sheet/domain/schedules/events';
import type { Occurrence } from '@fresh-sheet/domain/schedules/expandSessions';
import { formatRepeat, formatTimeRange } from '@fresh-sheet/domain/schedules/sessionFormat';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import { formatLocalDate } from '@fresh-sheet/domain/time/timeFormat';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RemovedSessionBanner } from '@/components/schedules/RemovedSessionBanner';
import { ActionRows } from '@/components/ui/ActionRows';
import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/spacing';
import type { ItemSheetState } from '@/hooks/core/useItemSheet';
import { useOccurrenceActions } from '@/hooks/manager/useOccurrenceActions';
import { useCurrentEvent } from '@/hooks/schedules/useCurrentEvent';

interface OccurrenceSheetProps {
  rinkId: string;
  state: ItemSheetState<RinkEvent>;
}

export function OccurrenceSheet({ rinkId, state }: OccurrenceSheetProps): ReactElement {
  const { isOpen, close } = state;
  const { event, isRemoved } = useCurrentEvent(state);
  const { listDateActions, listSessionActions } = useOccurrenceActions(rinkId);

  function renderActions(occurrence: Occurrence): ReactElement {
    const { session, date } = occurrence;
    const dateActions = listDateActions(occurrence);

    return (
      <>
        <AppText color="foregroundMuted" style={styles.subtitle}>
          {joinDetails(formatTimeRange(occurrence), session.sheetName)}
        </AppText>
        {dateActions.length > 0 && (
          <Section title={`Only ${formatLocalDate(date)}`}>
            <ActionRows actions={dateActions} onClose={close} />
          </Section>
        )}
        <Section title={formatRepeat(session) ?? formatLocalDate(date)}>
          <ActionRows actions={listSessionActions(occurrence)} onClose={close} />
        </Section>
      </>
    );
  }

  return (
    <Sheet title={event?.occurrence.session.title ?? ''} isOpen={isOpen} onClose={close}>
      {isRemoved ? <RemovedSessionBanner /> : event && renderActions(event.occurrence)}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  subtitle: { marginTop: -SPACING.lg },
});
