import { epochMsSchema } from '@fresh-sheet/domain/fields/timestamps';
import { createStoredAtom } from './storedAtom';

/** The `earnedAt` of the last badge that this phone celebrated. */
export const lastCelebratedAtAtom = createStoredAtom('lastCelebratedAt', epochMsSchema, 0);
