import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { ReactElement } from 'react';
import { IoAddCircleOutline } from 'react-icons/io5';
import type { RinkOverview } from '../../hooks/useAllRinks';
import { CardHeader } from '../ui/CardHeader';
import { RelativeTime } from '../ui/RelativeTime';
import { UserLink } from '../users/UserLink';
import { NearbyRinks } from './NearbyRinks';
import { RinkActions } from './RinkActions';
import { RinkLink } from './RinkLink';
import { RinkPlaceFacts } from './RinkPlaceFacts';

interface NewRinkCardProps {
  rink: Rink;
  rinksById: Map<string, RinkOverview>;
}

export function NewRinkCard({ rink, rinksById }: NewRinkCardProps): ReactElement {
  return (
    <article className="card">
      <CardHeader icon={IoAddCircleOutline} title={<RinkLink rink={rink} />}>
        Added by <UserLink userId={rink.createdBy} /> · <RelativeTime instant={rink.createdAt} />
      </CardHeader>
      <dl className="facts">
        <RinkPlaceFacts rink={rink} />
      </dl>
      <div className="actions">
        <NearbyRinks rink={rink} rinksById={rinksById} />
        <RinkActions rink={rink} />
      </div>
    </article>
  );
}
