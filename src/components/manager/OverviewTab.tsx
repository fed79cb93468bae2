import { PERIOD_DAY_COUNT } from '@fresh-sheet/domain/metrics/metricSummary';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { CardSkeleton } from '@/components/ui/ListSkeleton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { SectionError } from '@/components/ui/SectionError';
import { Skeleton } from '@/components/ui/Skeleton';
import { useMetrics } from '@/hooks/managers/useMetrics';
import { useReviewInbox } from '@/hooks/managers/useReviewInbox';
import { useRinkToday } from '@/hooks/managers/useRinkToday';
import { AnalyticsSection } from './AnalyticsSection';
import { InboxReviewCard } from './InboxReviewCard';

const PREVIEW_REVIEW_COUNT = 2;

interface OverviewTabProps {
  rink: Rink;
  onOpenReviews: () => void;
}

export function OverviewTab({ rink, onOpenReviews }: OverviewTabProps): ReactElement {
  const { navigate } = useNavigation();
  const today = useRinkToday(rink);
  const metricsQuery = useMetrics(rink.id, today);
  const { query: reviewsQuery, reviews } = useReviewInbox(rink.id, 'unanswered');

  function renderWaitingReviews(): ReactNode {
    const { data, error, refetch } = reviewsQuery;
    if (!data && error) return <SectionError subject="reviews" error={error} onRetry={refetch} />;
    if (!data) {
      return (
        <Skeleton>
          <CardSkeleton />
        </Skeleton>
      );
    }
    if (reviews.length === 0) {
      return <Banner variant="neutral" icon="checkmark-done" title="No reviews are waiting" />;
    }
    return reviews
      .slice(0, PREVIEW_REVIEW_COUNT)
      .map((review) => <InboxReviewCard key={review.id} review={review} />);
  }

  return (
    <ScrollScreen
      onRefresh={() => Promise.all([metricsQuery.refetch(), reviewsQuery.refetch()])}
      footer={
        <ActionBar>
          <Button
            icon="add"
            label="Add session"
            onPress={() => navigate('SessionForm', { rinkId: rink.id })}
          />
        </ActionBar>
      }
    >
      <OfflineBanner subject="numbers" query={metricsQuery} />
      {!rink.hasSchedule && (
        <Banner
          icon="calendar-outline"
          title="Your rink has no schedule yet"
          message="Bring in the whole season from a spreadsheet or calendar file."
          action={{
            label: 'Import a file',
            onPress: () => navigate('ScheduleImport', { rinkId: rink.id }),
          }}
        />
      )}
      <AnalyticsSection query={metricsQuery} today={today} />
      <Section
        title="Waiting for your reply"
        action={{ label: 'All reviews', onPress: onOpenReviews }}
      >
        {renderWaitingReviews()}
      </Section>
      {Boolean(metricsQuery.data?.length) && (
        <AppText variant="caption" color="foregroundMuted" align="center">
          Changes compare with the {PERIOD_DAY_COUNT} days before. A phone counts once a day, signed
          in or not.
        </AppText>
      )}
    </ScrollScreen>
  );
}
