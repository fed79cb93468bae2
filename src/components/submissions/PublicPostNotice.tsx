import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';

/** Tells the author of a report or review who can read it. */
export function PublicPostNotice(): ReactElement {
  return (
    <AppText variant="secondary" color="foregroundMuted">
      This is public, with your name, the rink and the time.
    </AppText>
  );
}
