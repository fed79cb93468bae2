import {
  commitScheduleImportContract,
  type DateOrder,
  type ImportReport,
  previewScheduleImportContract,
  type TitleType,
} from '@fresh-sheet/domain/schedules/scheduleImportContracts';
import { formatCount } from '@fresh-sheet/domain/text/countFormat';
import { keepPreviousData, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { CallableMutation } from '@/hooks/core/useCallable';
import { useFormCallable } from '@/hooks/core/useFormCallable';
import { callFunction } from '@/lib/api/callFunction';
import { useServices } from '@/lib/providers/ServicesProvider';
import type { ImportFile } from './useImportFile';

export interface ImportOptions {
  dateOrder: DateOrder | null;
  typeCorrections: TitleType[];
  shouldKeepAbsent: boolean;
}

interface ScheduleImport {
  options: ImportOptions;
  updateOptions(changes: Partial<ImportOptions>): void;
  preview: UseQueryResult<ImportReport>;
  /** The number of sessions that the preview adds, changes or removes. */
  changeCount: number;
  commit: CallableMutation<typeof commitScheduleImportContract>;
  publishChanges(): void;
}

const DEFAULT_OPTIONS: ImportOptions = {
  dateOrder: null,
  typeCorrections: [],
  shouldKeepAbsent: false,
};

function countChanges({ added, changed, removed }: ImportReport): number {
  return added.length + changed.length + removed.length;
}

/** The server previews each change of options, so the commit sends the request that was shown. */
export function useScheduleImport(
  rinkId: string,
  { id: fileId, ...upload }: ImportFile,
): ScheduleImport {
  const { firebase, dialogs } = useServices();
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const request = { rinkId, ...upload, ...options };

  const preview = useQuery({
    queryKey: ['importPreview', fileId, options],
    queryFn: () => callFunction(firebase, previewScheduleImportContract, request),
    placeholderData: keepPreviousData,
    staleTime: Number.POSITIVE_INFINITY,
    gcTime: 0,
  });
  const changeCount = preview.data ? countChanges(preview.data) : 0;
  const commit = useFormCallable(commitScheduleImportContract, {
    hasUnsavedChanges: changeCount > 0,
    successMessage: 'Schedule published',
  });

  async function publishChanges(): Promise<void> {
    const removedCount = preview.data?.removed.length ?? 0;
    const isConfirmed =
      removedCount === 0 ||
      (await dialogs.confirm({
        title: `Remove ${formatCount(removedCount, 'session')}?`,
        message:
          'This file replaces your earlier imports. To add to them instead, open Removed and turn on Keep earlier sessions.',
        confirmLabel: 'Publish',
        isDestructive: true,
      }));
    if (isConfirmed) commit.mutate(request);
  }

  return {
    options,
    updateOptions: (changes) => setOptions({ ...options, ...changes }),
    preview,
    changeCount,
    commit,
    publishChanges,
  };
}
