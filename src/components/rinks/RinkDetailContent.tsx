import type { ReactElement } from 'react';
import { ManageShortcut } from '@/components/manager/ManageShortcut';
import { RinkOpeningsSection } from '@/components/openings/RinkOpeningsSection';
import { IceNowSection } from '@/components/reports/IceNowSection';
import { ReviewsSection } from '@/components/reviews/ReviewsSection';
import { NextSessionsSection } from '@/components/schedules/NextSessionsSection';
import { Banner } from '@/components/ui/Banner';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { useRecordRinkView } from '@/hooks/rinks/useRecordRinkView';
import type { RinkDetail, RinkDetailQuery } from '@/hooks/rinks/useRinkDetail';
import { useSchedule } from '@/hooks/schedules/useSchedule';
import { useRinkSummary } from '@/hooks/summaries/useRinkSummary';
import { AmenitiesSection } from './AmenitiesSection';
import { DataCredit } from './DataCredit';
import { HeroLayout } from './HeroLayout';
import { HoursSection } from './HoursSection';
import { RinkActionBar } from './RinkActionBar';
import { RinkHeaderButtons } from './RinkHeaderButtons';
import { RinkHeading } from './RinkHeading';
import { RinkHero } from './RinkHero';
import { RinkMenu } from './RinkMenu';
import { VisitSection } from './VisitSection';

interface RinkDetailContentProps {
  rink: RinkDetail;
  rinkQuery: RinkDetailQuery;
}

export function RinkDetailContent({ rink, rinkQuery }: RinkDetailContentProps): ReactElement {
  const summaryQuery = useRinkSummary(rink.id);
  const scheduleQuery = useSchedule(rink.id);
  const isActive = rink.status === 'active';
  useRecordRinkView(rink);

  function refreshQueries(): Promise<unknown> {
    return Promise.all([rinkQuery.refetch(), summaryQuery.refetch(), scheduleQuery.refetch()]);
  }

  return (
    <HeroLayout
      title={rink.name}
      hero={<RinkHero rink={rink} />}
      renderButtons={(variant) => isActive && <RinkHeaderButtons rink={rink} variant={variant} />}
      footer={<RinkActionBar rink={rink} />}
      onRefresh={refreshQueries}
    >
      <RinkHeading rink={rink} summary={summaryQuery.data} />
      <OfflineBanner subject="details" query={rinkQuery} />
      {isActive ? (
        <>
          <ManageShortcut rinkId={rink.id} />
          <IceNowSection rink={rink} />
          <NextSessionsSection rink={rink} />
          <RinkOpeningsSection rink={rink} />
        </>
      ) : (
        <Banner
          icon="hourglass-outline"
          title="Pending approval"
          message="Only you can see this rink for now. We'll tell you when a moderator has checked it."
        />
      )}
      <HoursSection rink={rink} />
      <AmenitiesSection amenities={rink.amenities} />
      <VisitSection rink={rink} />
      {isActive && <ReviewsSection rink={rink} />}
      {isActive && <RinkMenu rink={rink} />}
      {rink.source !== undefined && <DataCredit source={rink.source} />}
    </HeroLayout>
  );
}
