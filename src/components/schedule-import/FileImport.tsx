import { getErrorMessage, getRefusal } from '@fresh-sheet/domain/refusals/refusal';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { formatCount } from '@fresh-sheet/domain/text/countFormat';
import type { ReactElement } from 'react';
import { SessionListSkeleton } from '@/components/schedules/SessionRowsSkeleton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SubmitBar } from '@/components/ui/SubmitBar';
import { useToday } from '@/hooks/core/useToday';
import type { ImportFile } from '@/hooks/manager/useImportFile';
import { useScheduleImport } from '@/hooks/manager/useScheduleImport';
import { DateOrderQuestion } from './DateOrderQuestion';
import { ImportFailure } from './ImportFailure';
import { ImportPreview } from './ImportPreview';

interface FileImportProps {
  rink: Rink;
  file: ImportFile;
  onPickFile: () => void;
}

/** Takes one chosen file from its preview to its commit. */
export function FileImport({ rink, file, onPickFile }: FileImportProps): ReactElement {
  const { options, updateOptions, preview, changeCount, commit, publishChanges } =
    useScheduleImport(rink.id, file);
  const today = useToday(rink.timeZone);
  const fileRow = (
    <RowGroup>
      <ListRow
        icon="document-text-outline"
        label={file.fileName}
        value="Change"
        onPress={onPickFile}
      />
    </RowGroup>
  );

  if (preview.data) {
    return (
      <>
        <ImportPreview
          report={preview.data}
          today={today}
          header={fileRow}
          options={options}
          onChangeOptions={updateOptions}
        />
        <SubmitBar
          label={
            changeCount > 0 ? `Publish ${formatCount(changeCount, 'change')}` : 'Nothing to publish'
          }
          mutation={commit}
          isDisabled={changeCount === 0 || preview.isFetching}
          onPress={publishChanges}
        />
      </>
    );
  }
  if (!preview.error) return <SessionListSkeleton />;

  if (getRefusal(preview.error)?.errorCode === 'import_date_order_required') {
    return (
      <ScrollScreen>
        {fileRow}
        <DateOrderQuestion
          message={getErrorMessage(preview.error)}
          onAnswer={(dateOrder) => updateOptions({ dateOrder })}
        />
      </ScrollScreen>
    );
  }
  return (
    <ImportFailure
      rink={rink}
      header={fileRow}
      error={preview.error}
      onRetry={preview.refetch}
      onPickFile={onPickFile}
    />
  );
}
