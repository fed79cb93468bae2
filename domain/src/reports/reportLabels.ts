import type { Rating, SubStatus } from './report';

export const RATING_LABELS: Record<Rating, string> = {
  1: 'Bad',
  2: 'Poor',
  3: 'Fair',
  4: 'Good',
  5: 'Perfect',
};

export const SUB_STATUS_LABELS: Record<SubStatus, string> = {
  fresh: 'Fresh',
  choppy: 'Choppy',
  slushy: 'Slushy',
  soft: 'Soft',
  puddles: 'Puddles',
  snow_covered: 'Snow covered',
  closed: 'Closed',
};
