import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { flagSheetAtom } from '@/lib/stores/moderation';
import { FlagForm } from './FlagForm';

/** The one sheet that every "Flag" action opens. */
export function FlagSheet(): ReactElement | null {
  const [sheet, setSheet] = useAtom(flagSheetAtom);

  if (!sheet) return null;

  function closeSheet(): void {
    setSheet((currentSheet) => currentSheet && { ...currentSheet, isOpen: false });
  }

  return (
    <Sheet title={`Flag this ${sheet.target.kind}`} isOpen={sheet.isOpen} onClose={closeSheet}>
      <FlagForm key={sheet.target.id} target={sheet.target} onSent={closeSheet} />
    </Sheet>
  );
}
