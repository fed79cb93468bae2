import { z } from 'zod';
import { coordinatesSchema } from './coordinates';

export const countrySchema = z.enum(['US', 'CA']);
export type Country = z.infer<typeof countrySchema>;

/** A state, province or territory as its postal abbreviation: "MN", "ON". */
const regionSchema = z.string().regex(/^[A-Z]{2}$/);

export const townNameSchema = z.object({
  city: z.string().min(1).max(80),
  region: regionSchema,
});
export type TownName = z.infer<typeof townNameSchema>;

export const townSchema = townNameSchema.extend(coordinatesSchema.shape);
export type Town = z.infer<typeof townSchema>;

export function formatTownName({ city, region }: TownName): string {
  return `${city}, ${region}`;
}
