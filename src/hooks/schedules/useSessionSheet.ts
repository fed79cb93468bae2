import type { RinkEvent } from '@fresh-sheet/domain/schedules/events';
import { useCallback, useState } from 'react';

export interface SessionSheetState {
  /** Stays set after closing, so that the sheet keeps its content while it slides away. */
  event: RinkEvent | null;
  isOpen: boolean;
  open(event: RinkEvent): void;
  close(): void;
}

export function useSessionSheet(): SessionSheetState {
  const [event, setEvent] = useState<RinkEvent | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  const open = useCallback((selectedEvent: RinkEvent) => {
    setEvent(selectedEvent);
    setIsOpen(true);
  }, []);

  return { event, isOpen, open, close: () => setIsOpen(false) };
}
