import { formatTownName } from '@fresh-sheet/domain/geo/town';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { ACCESS_LABELS, formatRinkType } from '@fresh-sheet/domain/rinks/rinkLabels';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import type { ReactElement } from 'react';
import { ExternalLink } from '../ui/ExternalLink';
import { Fact } from '../ui/Fact';

/** The facts that a user gives when adding a rink. */
export function RinkPlaceFacts({ rink }: { rink: Rink }): ReactElement {
  const { address, lat, lng } = rink;

  return (
    <>
      <Fact label="Address">
        {address && `${address}, `}
        {formatTownName(rink)}
      </Fact>
      <Fact label="Pin">
        <ExternalLink href={`https://www.google.com/maps/search/?api=1&query=${lat},${lng}`}>
          {lat.toFixed(4)}, {lng.toFixed(4)}
        </ExternalLink>
      </Fact>
      <Fact label="Type">{joinDetails(formatRinkType(rink), ACCESS_LABELS[rink.access])}</Fact>
    </>
  );
}
