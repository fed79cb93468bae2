import type { ReactElement } from 'react';
import { BadgeCelebration } from '@/components/rewards/BadgeCelebration';
import { useAuthStateSync } from '@/hooks/auth/useAuthStateSync';
import { useDeletedAccountSignOut } from '@/hooks/auth/useDeletedAccountSignOut';
import { useDeviceStateSync } from '@/hooks/core/useDeviceStateSync';
import { useFavorites } from '@/hooks/favorites/useFavorites';
import { useReportDraftRecovery } from '@/hooks/reports/useReportDraftRecovery';
import { useSubmissionQueueSync } from '@/hooks/submissions/useSubmissionQueueSync';

/** Runs the work that belongs to no screen. It is a leaf, so its updates re-render nothing else. */
export function AppEffects(): ReactElement {
  useDeviceStateSync();
  useAuthStateSync();
  useDeletedAccountSignOut();
  useSubmissionQueueSync();
  useReportDraftRecovery();
  // Hearts read this listener's cache, so opening a rink reads no favorites.
  useFavorites();

  return <BadgeCelebration />;
}
