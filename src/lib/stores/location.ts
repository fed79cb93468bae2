import { townSchema } from '@fresh-sheet/domain/geo/town';
import { z } from 'zod';
import { createStoredAtom } from './storedAtom';

/** The town that the user chose to look around, in place of the device's position. */
export const pickedTownAtom = createStoredAtom('pickedTown', townSchema.nullable(), null);

/** The town that the user last chose in the map's search. */
export const searchedTownAtom = createStoredAtom('searchedTown', townSchema.nullable(), null);

export const hasPromptedForLocationAtom = createStoredAtom(
  'hasPromptedForLocation',
  z.boolean(),
  false,
);
