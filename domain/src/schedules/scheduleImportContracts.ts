import { z } from 'zod';
import type { CallableContract } from '../callableContract';
import { documentIdSchema } from '../fields/documentId';
import { MINUTE_MS } from '../time/durations';
import { MAX_SESSIONS_PER_RINK } from './schedule';
import { sessionSchema } from './session';
import { sessionTypeSchema } from './sessionType';

export const MAX_IMPORT_FILE_BYTES = 5 * 1024 * 1024;
export const IMPORT_FILE_TOO_LARGE_MESSAGE =
  'That file is over 5 MB. Export fewer weeks at a time.';

const MAX_BASE64_LENGTH = Math.ceil(MAX_IMPORT_FILE_BYTES / 3) * 4;
const MAX_FILE_NAME_LENGTH = 255;
const MAX_TITLE_CODE_UNITS = 200;

/** How to read a date such as 03/04/2027 when no other date in the file settles it. */
export const dateOrderSchema = z.enum(['month-first', 'day-first']);
export type DateOrder = z.infer<typeof dateOrderSchema>;

/** `rowNumber` is the row of a table, or the line on which a calendar event begins. */
const skippedRowSchema = z.object({ rowNumber: z.number(), reason: z.string() });
export type SkippedRow = z.infer<typeof skippedRowSchema>;

/** The type of every session in the file that has `title`. */
const titleTypeSchema = z.object({
  title: z.string().max(MAX_TITLE_CODE_UNITS),
  type: sessionTypeSchema,
});
export type TitleType = z.infer<typeof titleTypeSchema>;

const importRequestSchema = z.object({
  rinkId: documentIdSchema,
  /** Its extension selects the format: .ics, .xlsx, or otherwise delimited text. */
  fileName: z.string().max(MAX_FILE_NAME_LENGTH),
  fileBase64: z
    .string()
    .refine((base64) => base64.length <= MAX_BASE64_LENGTH, IMPORT_FILE_TOO_LARGE_MESSAGE),
  dateOrder: dateOrderSchema.nullish(),
  typeCorrections: z.array(titleTypeSchema).max(MAX_SESSIONS_PER_RINK).nullish(),
  /** True keeps the sessions of earlier imports that this file lacks. */
  shouldKeepAbsent: z.boolean().nullish(),
});

const importReportSchema = z.object({
  added: z.array(sessionSchema),
  changed: z.array(z.object({ before: sessionSchema, after: sessionSchema })),
  removed: z.array(sessionSchema),
  unchangedCount: z.number(),
  /** The number of sessions in the file that are already over. */
  endedCount: z.number(),
  titleTypes: z.array(titleTypeSchema),
  skippedRows: z.array(skippedRowSchema),
});
export type ImportReport = z.infer<typeof importReportSchema>;

/** Reports what `commitScheduleImport` would do with the same request, and writes nothing. */
export const previewScheduleImportContract = {
  name: 'previewScheduleImport',
  request: importRequestSchema,
  response: importReportSchema,
  timeoutMs: MINUTE_MS,
} satisfies CallableContract;

/** Applies a file in one transaction. A retry changes nothing more. */
export const commitScheduleImportContract = {
  ...previewScheduleImportContract,
  name: 'commitScheduleImport',
} satisfies CallableContract;
