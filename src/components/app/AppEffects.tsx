import type { ReactElement } from 'react';
import { FlagSheet } from '@/components/moderation/FlagSheet';
import { PushExplanationSheet } from '@/components/notifications/PushExplanationSheet';
import { BadgeCelebration } from '@/components/rewards/BadgeCelebration';
import { useAuthStateSync } from '@/hooks/auth/useAuthStateSync';
import { useDeletedAccountSignOut } from '@/hooks/auth/useDeletedAccountSignOut';
import { useClockOffsetSync } from '@/hooks/core/useClockOffsetSync';
import { useDeviceStateSync } from '@/hooks/core/useDeviceStateSync';
import { useListenerPoolSync } from '@/hooks/core/useListenerPoolSync';
import { useFavorites } from '@/hooks/favorites/useFavorites';
import { useBlocks } from '@/hooks/moderation/useBlocks';
import { useDeviceRegistrationSync } from '@/hooks/notifications/useDeviceRegistrationSync';
import { usePushTaps } from '@/hooks/notifications/usePushTaps';
import { useReportDraftRecovery } from '@/hooks/reports/useReportDraftRecovery';
import { useSubmissionQueueSync } from '@/hooks/submissions/useSubmissionQueueSync';

/** Runs the work that belongs to no screen. It is a leaf, so its updates re-render nothing else. */
export function AppEffects(): ReactElement {
  useDeviceStateSync();
  useClockOffsetSync();
  useListenerPoolSync();
  useAuthStateSync();
  useDeletedAccountSignOut();
  useSubmissionQueueSync();
  useReportDraftRecovery();
  useDeviceRegistrationSync();
  usePushTaps();
  // Screens read these listeners' cache, so opening a rink reads neither favorites nor blocks.
  useFavorites();
  useBlocks();

  return (
    <>
      <BadgeCelebration />
      <FlagSheet />
      <PushExplanationSheet />
    </>
  );
}
