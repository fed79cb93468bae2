import { documentIdSchema } from '@fresh-sheet/domain/fields/documentId';
import { ratingSchema, subStatusSchema } from '@fresh-sheet/domain/reports/report';
import { z } from 'zod';
import { createStoredAtom } from './storedAtom';

const reportDraftSchema = z.object({
  rinkId: documentIdSchema,
  values: z.object({
    rating: ratingSchema.optional(),
    subStatus: z.array(subStatusSchema),
    note: z.string().nullish(),
  }),
});
export type ReportDraftValues = z.infer<typeof reportDraftSchema>['values'];

/** The report form while the camera or library is open, since Android may then destroy the app. */
export const reportDraftAtom = createStoredAtom('reportDraft', reportDraftSchema.nullable(), null);
