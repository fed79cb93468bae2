import { formatPhoneNumber } from '@fresh-sheet/domain/fields/phoneNumber';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { getWebsiteHost } from '@fresh-sheet/domain/rinks/website';
import type { PropsWithChildren, ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useOpenUrl } from '@/hooks/core/useOpenUrl';

interface RinkContactRowsProps extends PropsWithChildren {
  rink: Partial<Pick<Rink, 'phone' | 'website'>>;
}

/** A card of the `children` rows, then the rink's phone and website. Empty, it renders nothing. */
export function RinkContactRows({ rink, children }: RinkContactRowsProps): ReactElement | null {
  const openUrl = useOpenUrl();
  const { phone, website } = rink;

  if (!children && !phone && !website) return null;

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
    </RowGroup>
  );
}
