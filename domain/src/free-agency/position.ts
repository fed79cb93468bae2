import { z } from 'zod';

export const POSITIONS = ['forward', 'defense', 'goalie', 'skater'] as const;
export const positionSchema = z.enum(POSITIONS, 'Choose a position.');
export type Position = z.infer<typeof positionSchema>;

export const POSITION_LABELS: Record<Position, string> = {
  forward: 'Forward',
  defense: 'Defense',
  goalie: 'Goalie',
  skater: 'Skater',
};

/** 'skater' stands for forward or defense, on either side of the comparison. */
export function isPositionMatch(first: Position, second: Position): boolean {
  if (first === second) return true;
  if (first === 'goalie' || second === 'goalie') return false;
  return first === 'skater' || second === 'skater';
}
