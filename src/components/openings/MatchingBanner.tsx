import type { Opening } from '@fresh-sheet/domain/openings/opening';
import { formatCount } from '@fresh-sheet/domain/text/countFormat';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';

export function MatchingBanner({ notifiedCount }: Pick<Opening, 'notifiedCount'>): ReactElement {
  if (notifiedCount === null) {
    return (
      <Banner
        variant="neutral"
        icon="search-outline"
        title="Finding players…"
        message="We're looking for free agents who fit this game."
      />
    );
  }
  if (notifiedCount === 0) {
    return (
      <Banner
        variant="neutral"
        icon="megaphone-outline"
        title="No listed players fit"
        message="Anyone nearby can still answer it on the board. Share it to reach more people."
      />
    );
  }
  return (
    <Banner
      variant="neutral"
      icon="flash"
      title={`${formatCount(notifiedCount, 'player')} notified`}
      message="We'll tell you each time someone can play."
    />
  );
}
