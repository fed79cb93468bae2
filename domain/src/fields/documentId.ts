import { z } from 'zod';

/** A Firestore document id that cannot name another path or a reserved `__id__`. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);
