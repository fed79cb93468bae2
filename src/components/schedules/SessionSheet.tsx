import { formatTownName } from '@fresh-sheet/domain/geo/town';
import { formatAgeRange } from '@fresh-sheet/domain/schedules/ageRange';
import type { RinkEvent } from '@fresh-sheet/domain/schedules/events';
import type { Occurrence } from '@fresh-sheet/domain/schedules/expandSessions';
import { getRinkTimeLabel } from '@fresh-sheet/domain/schedules/rinkTime';
import { formatRepeat, formatTimeRange } from '@fresh-sheet/domain/schedules/sessionFormat';
import { SESSION_TYPE_LABELS } from '@fresh-sheet/domain/schedules/sessionType';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import { formatDuration, formatLocalDate } from '@fresh-sheet/domain/time/timeFormat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Tag, TagRow } from '@/components/ui/Tag';
import { SPACING } from '@/constants/spacing';
import type { ItemSheetState } from '@/hooks/core/useItemSheet';
import { useNow } from '@/hooks/core/useNow';
import { useCurrentEvent } from '@/hooks/schedules/useCurrentEvent';
import { useSessionActions } from '@/hooks/schedules/useSessionActions';
import { getTimingTag } from './occurrenceTags';
import { RemovedSessionBanner } from './RemovedSessionBanner';

interface OccurrenceProps {
  occurrence: Occurrence;
}

function SessionTags({ occurrence }: OccurrenceProps): ReactElement {
  const timingTag = getTimingTag(occurrence, useNow());
  const { session } = occurrence;
  const typeLabel = SESSION_TYPE_LABELS[session.type];
  const ageRange = formatAgeRange(session);

  return (
    <TagRow>
      {timingTag && <Tag {...timingTag} />}
      {typeLabel !== session.title && <Tag label={typeLabel} />}
      {ageRange ? <Tag icon="people-outline" label={ageRange} /> : null}
      {session.priceNote ? <Tag icon="pricetag-outline" label={session.priceNote} /> : null}
    </TagRow>
  );
}

function ChangeBanner({ occurrence }: OccurrenceProps): ReactElement | null {
  const { session, isCancelled, isRescheduled } = occurrence;
  const message = occurrence.reason ?? undefined;

  if (isCancelled) {
    const title = 'This session is cancelled';
    return <Banner variant="danger" icon="close-circle-outline" title={title} message={message} />;
  }
  if (!isRescheduled) return null;
  const title = `Moved from ${formatTimeRange(session)}`;
  return <Banner icon="swap-horizontal" title={title} message={message} />;
}

interface SessionDetailsProps extends RinkEvent {
  onOpenRink?: () => void;
}

function SessionDetails({ rink, occurrence, onOpenRink }: SessionDetailsProps): ReactElement {
  const { openDirections, addToCalendar, shareSession } = useSessionActions(rink, occurrence);
  const { session, date, startsAt, durationMinutes, isCancelled } = occurrence;
  const rinkTimeLabel = getRinkTimeLabel(rink.timeZone, startsAt);

  return (
    <>
      <SessionTags occurrence={occurrence} />
      <ChangeBanner occurrence={occurrence} />
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          label={formatLocalDate(date, 'EEEE, MMMM d')}
          description={formatRepeat(session)}
        />
        <ListRow
          icon="time-outline"
          label={formatTimeRange(occurrence)}
          description={joinDetails(formatDuration(durationMinutes), rinkTimeLabel)}
        />
        <ListRow
          icon="location-outline"
          label={rink.name}
          description={joinDetails(session.sheetName, rink.address ?? formatTownName(rink))}
          onPress={onOpenRink}
        />
      </RowGroup>
      <View style={styles.actions}>
        {!isCancelled && <Button icon="navigate" label="Directions" onPress={openDirections} />}
        <ButtonRow>
          {!isCancelled && (
            <Button
              variant="secondary"
              icon="calendar-outline"
              label="Calendar"
              aria-label="Add to calendar"
              onPress={addToCalendar}
            />
          )}
          <Button variant="secondary" icon="share-outline" label="Share" onPress={shareSession} />
        </ButtonRow>
      </View>
    </>
  );
}

interface SessionSheetProps {
  state: ItemSheetState<RinkEvent>;
  /** Makes the rink's row a link, for a screen that is not already about that rink. */
  onOpenRink?: (rinkId: string) => void;
}

export function SessionSheet({ state, onOpenRink }: SessionSheetProps): ReactElement {
  const { isOpen, close } = state;
  const { event, isRemoved } = useCurrentEvent(state);

  function openRink(rinkId: string): void {
    close();
    onOpenRink?.(rinkId);
  }

  return (
    <Sheet title={event?.occurrence.session.title ?? ''} isOpen={isOpen} onClose={close}>
      {isRemoved && <RemovedSessionBanner />}
      {event && !isRemoved && (
        <SessionDetails
          {...event}
          onOpenRink={onOpenRink && ((): void => openRink(event.rink.id))}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.md },
});
