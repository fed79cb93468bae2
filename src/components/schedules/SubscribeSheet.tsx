import { buildCalendarFeedUrls } from '@fresh-sheet/domain/schedules/calendarFeedUrls';
import { SESSION_TYPE_LABELS, type SessionType } from '@fresh-sheet/domain/schedules/sessionType';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { MultiSelectChips } from '@/components/ui/ChipGroup';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useOpenUrl } from '@/hooks/core/useOpenUrl';
import { useShareText } from '@/hooks/core/useShareText';
import { useServices } from '@/lib/providers/ServicesProvider';

interface SubscribeSheetProps {
  rinkId: string;
  typeOptions: readonly SessionType[];
  sessionTypes: SessionType[];
  onChangeTypes: (sessionTypes: SessionType[]) => void;
  isOpen: boolean;
  onClose: () => void;
}

export function SubscribeSheet({
  rinkId,
  typeOptions,
  sessionTypes,
  onChangeTypes,
  isOpen,
  onClose,
}: SubscribeSheetProps): ReactElement {
  const { functionsBaseUrl } = useServices();
  const openUrl = useOpenUrl();
  const shareText = useShareText();
  const urls = buildCalendarFeedUrls(functionsBaseUrl, rinkId, sessionTypes);

  return (
    <Sheet title="Subscribe" isOpen={isOpen} onClose={onClose}>
      <AppText color="foregroundMuted">
        Add this schedule to your calendar. It updates when the rink makes changes.
      </AppText>
      <Section title="Only these (optional)">
        <MultiSelectChips
          options={typeOptions}
          getLabel={(type) => SESSION_TYPE_LABELS[type]}
          values={sessionTypes}
          onChange={onChangeTypes}
        />
      </Section>
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          label="Apple Calendar or Outlook"
          onPress={() => openUrl(urls.webcal, urls.feed)}
        />
        <ListRow
          icon="logo-google"
          label="Google Calendar"
          onPress={() => openUrl(urls.googleCalendar, urls.feed)}
        />
        <ListRow icon="link-outline" label="Share the link" onPress={() => shareText(urls.feed)} />
      </RowGroup>
    </Sheet>
  );
}
