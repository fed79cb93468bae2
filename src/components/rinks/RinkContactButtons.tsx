import { formatPhoneNumber } from '@fresh-sheet/domain/fields/phoneNumber';
import type { SessionRink } from '@fresh-sheet/domain/schedules/sessionRink';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useOpenUrl } from '@/hooks/core/useOpenUrl';

/** Call and Website buttons for the inside of a card. It renders nothing when neither is known. */
export function RinkContactButtons({ rink }: { rink: SessionRink }): ReactElement | null {
  const openUrl = useOpenUrl();
  const { name, phone, website } = rink;

  if (!phone && !website) return null;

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
