import { getReportFreshness } from '@fresh-sheet/domain/reports/freshness';
import {
  type EventDay,
  findUpNextEvent,
  groupEvents,
  type RinkEvent,
} from '@fresh-sheet/domain/schedules/events';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SessionList } from '@/components/schedules/SessionList';
import { SPACING } from '@/constants/spacing';
import type { Conditions } from '@/hooks/directory/useConditions';
import type { EventSchedules } from '@/hooks/events/useEventSchedules';
import { useDistanceText } from '@/hooks/location/useDistanceText';
import { useSearchOrigin } from '@/hooks/location/useSearchOrigin';
import { type EventProps, EventRow } from './EventRow';
import { MoreRinksButton } from './MoreRinksButton';
import { UpNextCard } from './UpNextCard';

interface EventListProps {
  events: RinkEvent[];
  day: EventDay;
  conditions: Conditions;
  query: EventSchedules;
  scrollKey: string;
  onOpenEvent: (event: RinkEvent) => void;
}

export function EventList({
  events,
  day,
  conditions,
  query,
  scrollKey,
  onOpenEvent,
}: EventListProps): ReactElement {
  const getDistanceText = useDistanceText(useSearchOrigin().origin);

  const upNextEvent = findUpNextEvent(events, day);
  const sections = useMemo(
    () =>
      groupEvents(
        events.filter((event) => event !== upNextEvent),
        day,
      ),
    [events, upNextEvent, day],
  );

  function getEventProps(event: RinkEvent): EventProps {
    const condition = conditions.getCondition(event.rink);
    const isCurrent = condition && getReportFreshness(condition.observedAt, day.now) !== 'stale';
    return {
      event,
      distanceText: getDistanceText(event.rink),
      condition: isCurrent ? condition : null,
      onPress: onOpenEvent,
    };
  }

  return (
    <SessionList
      scrollKey={scrollKey}
      sections={sections}
      renderRow={(event) => <EventRow {...getEventProps(event)} />}
      header={
        upNextEvent && (
          <View style={styles.upNext}>
            <UpNextCard {...getEventProps(upNextEvent)} />
          </View>
        )
      }
      footer={<MoreRinksButton query={query} />}
      onRefresh={query.refetch}
    />
  );
}

const styles = StyleSheet.create({
  upNext: { marginBottom: SPACING.lg },
});
