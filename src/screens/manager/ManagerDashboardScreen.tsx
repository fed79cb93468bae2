import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListingTab } from '@/components/manager/ListingTab';
import { ManagedRinkLoader } from '@/components/manager/ManagedRinkLoader';
import { OverviewTab } from '@/components/manager/OverviewTab';
import { ReviewsTab } from '@/components/manager/ReviewsTab';
import { RinkChooser } from '@/components/manager/RinkChooser';
import { ScheduleTab } from '@/components/schedule-editor/ScheduleTab';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { GUTTER, SPACING } from '@/constants/spacing';
import type { RootScreenProps } from '@/navigation/routeTypes';

const TABS = ['overview', 'schedule', 'reviews', 'listing'] as const;
export type DashboardTab = (typeof TABS)[number];

const TAB_LABELS: Record<DashboardTab, string> = {
  overview: 'Overview',
  schedule: 'Schedule',
  reviews: 'Reviews',
  listing: 'Listing',
};

export function ManagerDashboardScreen({
  route,
  navigation,
}: RootScreenProps<'ManagerDashboard'>): ReactElement {
  const { rinkId } = route.params;
  // A deep link can carry any text as its tab.
  const tab = TABS.find((candidate) => candidate === route.params.tab) ?? 'overview';

  function selectTab(nextTab: DashboardTab): void {
    navigation.setParams({ tab: nextTab });
  }

  return (
    <>
      <RinkChooser
        rinkId={rinkId}
        onSelect={(nextRinkId) => navigation.setParams({ rinkId: nextRinkId })}
      />
      <ManagedRinkLoader rinkId={rinkId}>
        {(rink) => (
          <>
            <View style={styles.tabs}>
              <SegmentedTabs
                options={TABS}
                getLabel={(option) => TAB_LABELS[option]}
                value={tab}
                onChange={selectTab}
              />
            </View>
            {tab === 'overview' && (
              <OverviewTab rink={rink} onOpenReviews={() => selectTab('reviews')} />
            )}
            {tab === 'schedule' && <ScheduleTab rink={rink} />}
            {tab === 'reviews' && <ReviewsTab rinkId={rink.id} />}
            {tab === 'listing' && <ListingTab rink={rink} />}
          </>
        )}
      </ManagedRinkLoader>
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
});
