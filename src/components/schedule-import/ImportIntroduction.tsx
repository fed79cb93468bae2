import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { ReactElement } from 'react';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { StepHeader } from '@/components/ui/StepHeader';
import { TemplateRow } from './TemplateRow';

interface ImportIntroductionProps {
  rink: Rink;
  onPickFile: () => void;
}

export function ImportIntroduction({ rink, onPickFile }: ImportIntroductionProps): ReactElement {
  return (
    <ScrollScreen
      footer={
        <ActionBar>
          <Button icon="folder-open-outline" label="Choose a file" onPress={onPickFile} />
        </ActionBar>
      }
    >
      <StepHeader icon="cloud-upload-outline" title="Add a whole season">
        You'll see what changes before anything is published. Import again any time to update it.
      </StepHeader>
      <Section title="What works">
        <RowGroup>
          <ListRow
            icon="grid-outline"
            label="Spreadsheet (.xlsx or .csv)"
            description="A row for each session: title, days or date, start and end time. Sheet, ages and price are optional."
          />
          <ListRow
            icon="calendar-outline"
            label="Calendar (.ics)"
            description="Exported from Google Calendar, Outlook or your booking system."
          />
        </RowGroup>
      </Section>
      <Section title="Starting from scratch?">
        <TemplateRow rink={rink} />
      </Section>
    </ScrollScreen>
  );
}
