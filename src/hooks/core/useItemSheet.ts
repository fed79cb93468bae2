import { useCallback, useState } from 'react';

export interface ItemSheetState<Item> {
  /** Stays set after closing, so that the sheet keeps its content while it slides away. */
  item: Item | null;
  isOpen: boolean;
  open(item: Item): void;
  close(): void;
}

/** Holds the state of a sheet that shows one selected item. */
export function useItemSheet<Item>(): ItemSheetState<Item> {
  const [item, setItem] = useState<Item | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const open = useCallback((selectedItem: Item) => {
    setItem(selectedItem);
    setIsOpen(true);
  }, []);

  return { item, isOpen, open, close: () => setIsOpen(false) };
}
