import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { buildImportTemplate } from '@fresh-sheet/domain/schedules/importTemplate';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useToast } from '@/hooks/core/useToast';
import { useToday } from '@/hooks/core/useToday';
import { useServices } from '@/lib/providers/ServicesProvider';

export function TemplateRow({ rink }: { rink: Rink }): ReactElement {
  const { sharing } = useServices();
  const { showToast } = useToast();
  const today = useToday(rink.timeZone);

  function shareTemplate(): void {
    sharing
      .shareTextFile({
        fileName: 'schedule-template.csv',
        mimeType: 'text/csv',
        text: buildImportTemplate(today),
      })
      .catch(() => showToast("The template couldn't be shared. Try again.", 'error'));
  }

  return (
    <RowGroup>
      <ListRow
        icon="document-text-outline"
        label="Get the template"
        description="Example rows to replace with yours."
        trailingIcon="share-outline"
        onPress={shareTemplate}
      />
    </RowGroup>
  );
}
