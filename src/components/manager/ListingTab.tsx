import { formatPhoneNumber } from '@fresh-sheet/domain/fields/phoneNumber';
import { formatTownName } from '@fresh-sheet/domain/geo/town';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import {
  ACCESS_LABELS,
  AMENITY_LABELS,
  formatRinkType,
} from '@fresh-sheet/domain/rinks/rinkLabels';
import { getWebsiteHost } from '@fresh-sheet/domain/rinks/website';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import { WEEKDAYS } from '@fresh-sheet/domain/time/localDate';
import { WEEKDAY_LABELS } from '@fresh-sheet/domain/time/timeFormat';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PhotosSection } from '@/components/rink-editor/PhotosSection';
import {
  RINK_EDIT_SECTIONS,
  type RinkEditSection,
} from '@/components/rink-editor/rinkEditSections';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { useRink } from '@/hooks/rinks/useRink';

function joinLines(...lines: (string | null)[]): string {
  return lines.filter(Boolean).join('\n');
}

function formatOpenDays({ hours }: Rink): string {
  if (!hours) return '';

  const openDays = WEEKDAYS.filter((weekday) => hours[weekday].length > 0);
  if (openDays.length === 0) return 'Closed every day';
  if (openDays.length === WEEKDAYS.length) return 'Open every day';
  return `Open ${openDays.map((weekday) => WEEKDAY_LABELS[weekday].short).join(', ')}`;
}

export function ListingTab({ rink }: { rink: Rink }): ReactElement {
  const { navigate } = useNavigation();
  const query = useRink(rink.id);
  const { id: rinkId, name, address, access, amenities, phone, website } = rink;

  /** An empty `summary` means that the section has not been filled in. */
  function renderRow(section: RinkEditSection, summary: string): ReactElement {
    const { title, icon } = RINK_EDIT_SECTIONS[section];

    return (
      <ListRow
        icon={icon}
        label={title}
        description={summary}
        value={summary ? undefined : 'Add'}
        onPress={() => navigate('RinkEdit', { rinkId, section })}
      />
    );
  }

  return (
    <ScrollScreen onRefresh={query.refetch}>
      <OfflineBanner subject="details" query={query} />
      <PhotosSection rink={rink} />
      <Section title="Details">
        <RowGroup>
          {renderRow('details', joinLines(name, address))}
          {renderRow('hours', formatOpenDays(rink))}
          {renderRow('amenities', amenities.map((amenity) => AMENITY_LABELS[amenity]).join(', '))}
          {renderRow(
            'contact',
            joinLines(phone && formatPhoneNumber(phone), website && getWebsiteHost(website)),
          )}
          {renderRow('type', joinDetails(formatRinkType(rink), ACCESS_LABELS[access]))}
          {renderRow('location', formatTownName(rink))}
        </RowGroup>
      </Section>
      <Button
        variant="secondary"
        icon="eye-outline"
        label="See it as skaters do"
        onPress={() => navigate('RinkDetail', { rinkId })}
      />
    </ScrollScreen>
  );
}
