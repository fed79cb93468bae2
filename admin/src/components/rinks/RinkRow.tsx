import { formatTownName } from '@fresh-sheet/domain/geo/town';
import { formatRinkType } from '@fresh-sheet/domain/rinks/rinkLabels';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import type { PropsWithChildren, ReactElement } from 'react';
import { IoLocationOutline } from 'react-icons/io5';
import type { RinkOverview } from '../../hooks/useAllRinks';
import { LinkRow } from '../ui/LinkRow';
import { Tag } from '../ui/Tag';

interface RinkRowProps extends PropsWithChildren {
  rink: RinkOverview;
  /** Shown in place of the town. */
  distanceText?: string;
}

export function RinkRow({ rink, distanceText, children }: RinkRowProps): ReactElement {
  const details = joinDetails(formatRinkType(rink), distanceText ?? formatTownName(rink));

  return (
    <LinkRow to={`/rinks/${rink.id}`} icon={IoLocationOutline} title={rink.name} details={details}>
      {children}
      {rink.status === 'pending' && <Tag>Pending</Tag>}
      {rink.status === 'hidden' && <Tag tone="danger">Hidden</Tag>}
    </LinkRow>
  );
}
