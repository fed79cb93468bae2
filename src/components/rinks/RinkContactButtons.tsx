import { formatPhoneNumber } from '@fresh-sheet/domain/fields/phoneNumber';
import { buildRinkSearchUrl } from '@fresh-sheet/domain/links/rinkSearchUrl';
import type { SessionRink } from '@fresh-sheet/domain/schedules/sessionRink';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useOpenUrl } from '@/hooks/core/useOpenUrl';

/** Call and Website buttons for the inside of a card, or a web search when the rink has neither. */
export function RinkContactButtons({ rink }: { rink: SessionRink }): ReactElement | null {
  const openUrl = useOpenUrl();
  const { name, phone, website } = rink;

  // The rink's document has not loaded.
  if (website === undefined) return null;
  if (!phone && !website) {
    return (
      <Button
        variant="secondary"
        size="medium"
        icon="search-outline"
        label="Search the web"
        aria-label={`Search the web for ${name}`}
        onPress={() => openUrl(buildRinkSearchUrl(rink))}
      />
    );
  }

  return (
    <ButtonRow>
      {phone ? (
        <Button
          variant="secondary"
          size="medium"
          icon="call-outline"
          label="Call"
          aria-label={`Call ${name}`}
          onPress={() => openUrl(`tel:${phone}`, formatPhoneNumber(phone))}
        />
      ) : null}
      {website ? (
        <Button
          variant="secondary"
          size="medium"
          icon="globe-outline"
          label="Website"
          aria-label={`${name} website`}
          onPress={() => openUrl(website)}
        />
      ) : null}
    </ButtonRow>
  );
}
