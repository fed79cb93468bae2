import type { ContentTarget } from '@fresh-sheet/domain/moderation/contentTarget';
import { atom } from 'jotai';

/** Closing keeps `target`, so that the sheet's text stays while it slides away. */
export const flagSheetAtom = atom<{ target: ContentTarget; isOpen: boolean } | null>(null);
