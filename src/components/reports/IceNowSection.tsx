import type { Condition } from '@fresh-sheet/domain/reports/condition';
import { getRatingHistory } from '@fresh-sheet/domain/reports/dailyRatings';
import { getReportFreshness } from '@fresh-sheet/domain/reports/freshness';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { SURFACE_NOUNS } from '@fresh-sheet/domain/rinks/rinkLabels';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { SectionFallback } from '@/components/ui/SectionFallback';
import { useNow } from '@/hooks/core/useNow';
import { useCachedCondition } from '@/hooks/directory/useCachedCondition';
import { useListedReports } from '@/hooks/reports/useListedReports';
import { useOpenReportForm } from '@/hooks/reports/useOpenReportForm';
import { useRinkSummary } from '@/hooks/summaries/useRinkSummary';
import { ConditionSummary } from './ConditionSummary';
import { LatestReportCard } from './LatestReportCard';

const SECTION_TITLES = { ice: 'Ice right now', roller: 'Surface right now' };

interface IceNowSectionProps {
  rink: Pick<Rink, 'id' | 'name' | 'surface' | 'timeZone' | 'lat' | 'lng'>;
}

/** The latest report on Rink detail. */
export function IceNowSection({ rink }: IceNowSectionProps): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const openReportForm = useOpenReportForm(rink);
  const summaryQuery = useRinkSummary(rink.id);
  const { latestReport, dailyRatings = [] } = summaryQuery.data ?? {};
  const storedReports = useMemo(() => (latestReport ? [latestReport] : []), [latestReport]);
  const [report] = useListedReports(storedReports, rink.id);
  const pinCondition = useCachedCondition(rink);
  const title = SECTION_TITLES[rink.surface];

  function getTitle({ observedAt }: Pick<Condition, 'observedAt'>): string {
    return getReportFreshness(observedAt, now) === 'stale' ? 'Latest report' : title;
  }

  function openReports(): void {
    navigation.navigate('Reports', { rinkId: rink.id });
  }

  if (report) {
    const today = getRatingHistory(dailyRatings, now, rink.timeZone).at(-1);
    return (
      <Section title={getTitle(report)} action={{ label: 'All reports', onPress: openReports }}>
        <LatestReportCard
          report={report}
          todayReportCount={today?.reportCount ?? 0}
          onPress={openReports}
        />
      </Section>
    );
  }

  if (summaryQuery.data === undefined && pinCondition) {
    return (
      <Section
        title={getTitle(pinCondition)}
        action={{ label: 'All reports', onPress: openReports }}
      >
        <Card onPress={openReports}>
          <ConditionSummary condition={pinCondition} />
        </Card>
      </Section>
    );
  }
  if (latestReport) {
    return (
      <Section title={title}>
        <Banner
          variant="neutral"
          icon="ban-outline"
          title="Latest report hidden"
          message="It was filed by someone you blocked."
          action={{ label: 'See earlier reports', onPress: openReports }}
        />
      </Section>
    );
  }

  return (
    <Section title={title}>
      {summaryQuery.data === undefined ? (
        <SectionFallback subject="reports" query={summaryQuery} />
      ) : (
        <Banner
          variant="neutral"
          icon="megaphone-outline"
          title="No reports yet"
          message={`Here now? Tell other skaters how the ${SURFACE_NOUNS[rink.surface]} is.`}
          action={{ label: 'File the first report', onPress: openReportForm }}
        />
      )}
    </Section>
  );
}
