import { formatRelativeTime } from '@fresh-sheet/domain/time/timeFormat';
import type { ReactElement } from 'react';

export function RelativeTime({ instant }: { instant: number }): ReactElement {
  const date = new Date(instant);

  return (
    <time dateTime={date.toISOString()} title={date.toLocaleString()}>
      {formatRelativeTime(instant, Date.now())}
    </time>
  );
}
