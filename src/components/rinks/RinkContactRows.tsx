import { formatPhoneNumber } from '@fresh-sheet/domain/fields/phoneNumber';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { getWebsiteHost } from '@fresh-sheet/domain/rinks/website';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useOpenUrl } from '@/hooks/core/useOpenUrl';

interface RinkContactRowsProps {
  rink: Partial<Pick<Rink, 'phone' | 'website'>>;
  /** A row to show above the phone and website. */
  firstRow?: ReactElement;
}

/** A card with a rink's phone and website. It renders nothing when it has no rows. */
export function RinkContactRows({ rink, firstRow }: RinkContactRowsProps): ReactElement | null {
  const openUrl = useOpenUrl();
  const { phone, website } = rink;

  if (!firstRow && !phone && !website) return null;

  return (
    <RowGroup>
      {firstRow}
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
