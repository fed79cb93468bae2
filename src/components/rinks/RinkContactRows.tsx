import { formatPhoneNumber } from '@fresh-sheet/domain/fields/phoneNumber';
import { buildRinkSearchUrl } from '@fresh-sheet/domain/links/rinkSearchUrl';
import { getWebsiteHost } from '@fresh-sheet/domain/rinks/website';
import type { SessionRink } from '@fresh-sheet/domain/schedules/sessionRink';
import type { PropsWithChildren, ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useOpenUrl } from '@/hooks/core/useOpenUrl';

interface RinkContactRowsProps extends PropsWithChildren {
  rink: SessionRink;
}

/** A card of the `children` rows, then the rink's phone and website, or else a web search. */
export function RinkContactRows({ rink, children }: RinkContactRowsProps): ReactElement | null {
  const openUrl = useOpenUrl();
  const { phone, website } = rink;

  if (!children && website === undefined) return null;

  return (
    <RowGroup>
      {children}
      {phone ? (
        <ListRow
          icon="call-outline"
          label={formatPhoneNumber(phone)}
          description="Call the rink"
          onPress={() => openUrl(`tel:${phone}`, formatPhoneNumber(phone))}
        />
      ) : null}
      {website ? (
        <ListRow
          icon="globe-outline"
          label={getWebsiteHost(website)}
          description="Website"
          trailingIcon="open-outline"
          onPress={() => openUrl(website)}
        />
      ) : null}
      {phone === null && website === null && (
        <ListRow
          icon="search-outline"
          label="Search the web"
          description="No phone or website listed"
          trailingIcon="open-outline"
          onPress={() => openUrl(buildRinkSearchUrl(rink))}
        />
      )}
    </RowGroup>
  );
}
