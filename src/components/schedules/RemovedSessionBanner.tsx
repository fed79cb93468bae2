import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useAnnouncement } from '@/hooks/core/useAnnouncement';

const TITLE = 'No longer on the schedule';

/** Replaces the content of an open sheet whose session has been removed. */
export function RemovedSessionBanner(): ReactElement {
  useAnnouncement(TITLE);

  return (
    <Banner
      variant="danger"
      icon="close-circle-outline"
      title={TITLE}
      message="This session was just removed or moved to another day."
    />
  );
}
