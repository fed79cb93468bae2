import { z } from 'zod';

export const contentStatusSchema = z.enum(['visible', 'hidden']);
