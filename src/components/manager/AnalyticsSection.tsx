import { type Metric, type MetricKind, metricKindSchema } from '@fresh-sheet/domain/metrics/metric';
import {
  formatChange,
  PERIOD_DAY_COUNT,
  summarizeMetrics,
} from '@fresh-sheet/domain/metrics/metricSummary';
import type { LocalDate } from '@fresh-sheet/domain/time/localDate';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { SectionFallback } from '@/components/ui/SectionFallback';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { StatTile, StatTileRow } from '@/components/ui/StatTile';
import { SPACING } from '@/constants/spacing';
import { DailyChart, PLOT_HEIGHT } from './DailyChart';

const METRIC_LABELS: Record<MetricKind, string> = {
  view: 'Views',
  favorite: 'Favorites',
  directions: 'Directions',
};

interface AnalyticsProps {
  metrics: Metric[];
  today: LocalDate;
}

function Analytics({ metrics, today }: AnalyticsProps): ReactElement {
  const [selectedKind, setSelectedKind] = useState<MetricKind>('view');

  function renderTile(kind: MetricKind): ReactElement {
    const summary = summarizeMetrics(metrics, kind, today);
    const changeText = formatChange(summary);

    return (
      <StatTile
        key={kind}
        label={METRIC_LABELS[kind]}
        count={summary.total}
        caption={{
          text: changeText,
          spokenText: `${changeText} compared with the ${PERIOD_DAY_COUNT} days before`,
          color: summary.total > summary.previousTotal ? 'positive' : 'foregroundMuted',
        }}
        isSelected={kind === selectedKind}
        onPress={() => setSelectedKind(kind)}
      />
    );
  }

  if (metrics.length === 0) {
    return (
      <Banner
        variant="neutral"
        icon="stats-chart-outline"
        title="No visits counted yet"
        message="Views, favorites and directions will show up here, day by day."
      />
    );
  }

  return (
    <>
      <StatTileRow>{metricKindSchema.options.map(renderTile)}</StatTileRow>
      <DailyChart
        title={`${METRIC_LABELS[selectedKind]} per day`}
        dailyCounts={summarizeMetrics(metrics, selectedKind, today).dailyCounts}
      />
    </>
  );
}

function AnalyticsSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View style={styles.tiles}>
        {metricKindSchema.options.map((kind) => (
          <Card key={kind} style={styles.tile}>
            <SkeletonBlock width="70%" height={SPACING.md} />
            <SkeletonBlock height={SPACING.xxxl} radius="tag" />
          </Card>
        ))}
      </View>
      <Card>
        <SkeletonBlock width="40%" height={SPACING.xl} />
        <SkeletonBlock height={PLOT_HEIGHT} radius="tag" />
        <SkeletonBlock height={SPACING.lg} />
      </Card>
    </Skeleton>
  );
}

interface AnalyticsSectionProps {
  query: UseQueryResult<Metric[]>;
  today: LocalDate;
}

export function AnalyticsSection({ query, today }: AnalyticsSectionProps): ReactElement {
  return (
    <Section title={`Last ${PERIOD_DAY_COUNT} days`}>
      {query.data ? (
        <Analytics metrics={query.data} today={today} />
      ) : (
        <SectionFallback subject="your numbers" query={query} skeleton={<AnalyticsSkeleton />} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACING.sm },
  tile: { flex: 1 },
});
