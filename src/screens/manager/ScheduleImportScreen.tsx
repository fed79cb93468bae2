import type { ReactElement } from 'react';
import { ManagedRinkLoader } from '@/components/manager/ManagedRinkLoader';
import { FileImport } from '@/components/schedule-import/FileImport';
import { ImportIntroduction } from '@/components/schedule-import/ImportIntroduction';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useImportFile } from '@/hooks/manager/useImportFile';
import type { RootScreenProps } from '@/navigation/routeTypes';

export function ScheduleImportScreen({ route }: RootScreenProps<'ScheduleImport'>): ReactElement {
  const { file, pickFile } = useImportFile();

  return (
    <ManagedRinkLoader rinkId={route.params.rinkId}>
      {(rink) => (
        <>
          <ScreenHeader title="Import a schedule" subtitle={rink.name} />
          {file ? (
            <FileImport key={file.id} rink={rink} file={file} onPickFile={pickFile} />
          ) : (
            <ImportIntroduction rink={rink} onPickFile={pickFile} />
          )}
        </>
      )}
    </ManagedRinkLoader>
  );
}
