import { DEFAULT_BOARD_FILTERS } from '@fresh-sheet/domain/free-agency/boardFilters';
import { atom } from 'jotai';

export const BOARD_SEGMENTS = ['players', 'openings'] as const;
export type BoardSegment = (typeof BOARD_SEGMENTS)[number];

export const boardSegmentAtom = atom<BoardSegment>('players');

export const boardFiltersAtom = atom(DEFAULT_BOARD_FILTERS);
