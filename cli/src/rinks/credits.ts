import { rinkSchema } from '@fresh-sheet/domain/rinks/rink';
import type { z } from 'zod';

export const creditSchema = rinkSchema.shape.source.unwrap().shape.credits.element;
export type Credit = z.infer<typeof creditSchema>;

export const OSM_CREDIT = {
  text: '© OpenStreetMap contributors',
  url: 'https://www.openstreetmap.org/copyright',
};

export function listUniqueCredits(credits: Credit[]): Credit[] {
  return [...new Map(credits.map((credit) => [credit.text, credit])).values()];
}
