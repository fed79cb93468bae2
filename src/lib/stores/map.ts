import { EMPTY_RINK_FILTERS } from '@fresh-sheet/domain/directory/rinkFilters';
import { atom } from 'jotai';
import { z } from 'zod';
import { mapCameraSchema } from '@/lib/map/camera';
import { createStoredAtom } from './storedAtom';

/** Not stored: a filter forgotten since the last visit would look like missing rinks. */
export const rinkFiltersAtom = atom(EMPTY_RINK_FILTERS);

/** Where the Map tab is looking. It is stored so that an offline start shows the same area. */
export const mapCameraAtom = createStoredAtom('mapCamera', mapCameraSchema.nullable(), null);

/** The rink ids and town names of the search results that the user chose, newest first. */
export const recentSearchKeysAtom = createStoredAtom('recentSearchKeys', z.array(z.string()), []);
