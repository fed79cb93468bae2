import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { buildImportTemplate } from '@fresh-sheet/domain/schedules/importTemplate';
import { useToast } from '@/hooks/core/useToast';
import { useServices } from '@/lib/providers/ServicesProvider';
import { useRinkToday } from './useRinkToday';

export function useShareImportTemplate(rink: Rink): () => Promise<void> {
  const { sharing } = useServices();
  const { showToast } = useToast();
  const today = useRinkToday(rink);

  return () =>
    sharing
      .shareTextFile({
        fileName: 'schedule-template.csv',
        mimeType: 'text/csv',
        text: buildImportTemplate(today),
      })
      .catch(() => showToast("The template couldn't be shared. Try again.", 'error'));
}
