import { formatPhoneNumber } from '@fresh-sheet/domain/fields/phoneNumber';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { getWebsiteHost } from '@fresh-sheet/domain/rinks/website';
import type { ReactElement } from 'react';
import { ExternalLink } from '../ui/ExternalLink';
import { Fact } from '../ui/Fact';

export function RinkContactFacts({ rink: { website, phone } }: { rink: Rink }): ReactElement {
  return (
    <>
      <Fact label="Website">
        {website && <ExternalLink href={website}>{getWebsiteHost(website)}</ExternalLink>}
      </Fact>
      <Fact label="Phone">{phone && formatPhoneNumber(phone)}</Fact>
    </>
  );
}
