import { PERIOD_DAY_COUNT } from '@fresh-sheet/domain/metrics/metricSummary';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { SectionFallback } from '@/components/ui/SectionFallback';
import { useToday } from '@/hooks/core/useToday';
import { useMetrics } from '@/hooks/manager/useMetrics';
import { useReviewInbox } from '@/hooks/manager/useReviewInbox';
import { AnalyticsSection } from './AnalyticsSection';
import { InboxReviewCard } from './InboxReviewCard';

const PREVIEW_REVIEW_COUNT = 2;

interface OverviewTabProps {
  rink: Rink;
  onOpenReviews: () => void;
}

export function OverviewTab({ rink, onOpenReviews }: OverviewTabProps): ReactElement {
  const { navigate } = useNavigation();
  const today = useToday(rink.timeZone);
  const metricsQuery = useMetrics(rink.id, today);
  const { query: reviewsQuery, reviews } = useReviewInbox(rink.id, 'unanswered');

  function renderWaitingReviews(): ReactNode {
    if (!reviewsQuery.data) return <SectionFallback subject="reviews" query={reviewsQuery} />;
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
          title="No schedule yet"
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
