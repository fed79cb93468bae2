import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

export function RinkLink({ rink }: { rink: Pick<Rink, 'id' | 'name'> }): ReactElement {
  return <Link to={`/rinks/${rink.id}`}>{rink.name}</Link>;
}
