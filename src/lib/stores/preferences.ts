import { distanceUnitSchema } from '@fresh-sheet/domain/geo/distance';
import { z } from 'zod';
import { createStoredAtom } from './storedAtom';

const themePreferenceSchema = z.enum(['system', 'light', 'dark']);
export type ThemePreference = z.infer<typeof themePreferenceSchema>;

export const themePreferenceAtom = createStoredAtom('theme', themePreferenceSchema, 'system');

const unitPreferenceSchema = z.enum(['automatic', ...distanceUnitSchema.options]);
export type UnitPreference = z.infer<typeof unitPreferenceSchema>;

export const unitPreferenceAtom = createStoredAtom(
  'distanceUnit',
  unitPreferenceSchema,
  'automatic',
);
