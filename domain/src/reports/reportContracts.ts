import { z } from 'zod';
import type { CallableContract } from '../callableContract';
import { documentIdSchema } from '../fields/documentId';
import { createPublicTextSchema } from '../fields/text';
import { photoBase64Schema } from '../photos/photoUpload';
import { submissionSchema } from '../submissions/submission';
import { ratingSchema, subStatusSchema } from './report';

export const REPORT_NOTE_MAX_LENGTH = 280;

export const reportFormSchema = z.object({
  rating: ratingSchema,
  subStatus: z.array(subStatusSchema).max(subStatusSchema.options.length),
  note: createPublicTextSchema({ maxLength: REPORT_NOTE_MAX_LENGTH }).nullish(),
  photoBase64: photoBase64Schema.nullish(),
});
export type ReportFormValues = z.infer<typeof reportFormSchema>;

export const submitReportContract = {
  name: 'submitReport',
  request: submissionSchema.extend(reportFormSchema.shape),
  response: z.null(),
} satisfies CallableContract;

export const deleteReportContract = {
  name: 'deleteReport',
  request: z.object({ reportId: documentIdSchema }),
  response: z.null(),
} satisfies CallableContract;
