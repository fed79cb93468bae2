import { formatTownName } from '@fresh-sheet/domain/geo/town';
import { countReviews, getAverageRating } from '@fresh-sheet/domain/reviews/starCounts';
import type { WeeklyHours } from '@fresh-sheet/domain/rinks/hours';
import { getOpenStatus } from '@fresh-sheet/domain/rinks/openStatus';
import { ACCESS_LABELS, formatRinkType } from '@fresh-sheet/domain/rinks/rinkLabels';
import type { RinkSummary } from '@fresh-sheet/domain/summaries/rinkSummary';
import { formatNumber } from '@fresh-sheet/domain/text/countFormat';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import { getZonedTime } from '@fresh-sheet/domain/time/zonedTime';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tag, TagRow } from '@/components/ui/Tag';
import { SPACING } from '@/constants/spacing';
import { useNow } from '@/hooks/core/useNow';
import { useDirectoryRink } from '@/hooks/directory/useDirectoryRink';
import { useDistanceText } from '@/hooks/location/useDistanceText';
import type { RinkDetail } from '@/hooks/rinks/useRinkDetail';

interface RinkHeadingProps {
  rink: RinkDetail;
  summary: RinkSummary | null | undefined;
}

/** Until the summary loads, the directory supplies the average but not the review count. */
function AverageRating({ rink, summary }: RinkHeadingProps): ReactElement | null {
  const directoryRink = useDirectoryRink(rink.id);
  const rating = summary ? getAverageRating(summary.starCounts) : directoryRink?.averageRating;

  if (!rating) return null;

  return (
    <View accessible aria-label={`Rated ${rating.toFixed(1)} out of 5`} style={styles.facts}>
      <Icon name="star" size="xs" color="star" />
      <AppText variant="bodyStrong">{rating.toFixed(1)}</AppText>
      <AppText color="foregroundMuted">
        {summary && `(${formatNumber(countReviews(summary.starCounts))}) `}·
      </AppText>
    </View>
  );
}

interface OpenStatusTextProps {
  hours: WeeklyHours;
  timeZone: string;
}

function OpenStatusText({ hours, timeZone }: OpenStatusTextProps): ReactElement {
  const { isOpen, detail } = getOpenStatus(hours, getZonedTime(useNow(), timeZone));

  return (
    <AppText color="foregroundMuted">
      <AppText variant="bodyStrong" color={isOpen ? 'positive' : 'danger'}>
        {isOpen ? 'Open' : 'Closed'}
      </AppText>{' '}
      {detail}
    </AppText>
  );
}

export function RinkHeading({ rink, summary }: RinkHeadingProps): ReactElement {
  const getDistanceText = useDistanceText();

  return (
    <View style={styles.heading}>
      <View style={styles.lines}>
        <AppText role="heading" variant="heading">
          {rink.name}
        </AppText>
        <View style={styles.facts}>
          <AverageRating rink={rink} summary={summary} />
          <AppText color="foregroundMuted">
            {joinDetails(formatTownName(rink), getDistanceText(rink))}
          </AppText>
        </View>
        {rink.hours && <OpenStatusText hours={rink.hours} timeZone={rink.timeZone} />}
      </View>
      <TagRow>
        <Tag label={formatRinkType(rink)} />
        <Tag label={ACCESS_LABELS[rink.access]} />
        {rink.hasManager && (
          <Tag label="Managed by the rink" icon="checkmark-circle" iconColor="link" />
        )}
      </TagRow>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.md },
  lines: { gap: SPACING.xxs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
});
