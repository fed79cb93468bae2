import { z } from 'zod';

/** What the admin view needs to reach its Firebase project. None of it is secret. */
export const adminConfigSchema = z.object({
  apiKey: z.string(),
  projectId: z.string(),
  functionsBaseUrl: z.url(),
});
export type AdminConfig = z.infer<typeof adminConfigSchema>;
