import { z } from 'zod';
import type { CallableContract } from '../callableContract';
import { documentIdSchema } from '../fields/documentId';
import { metricKindSchema } from './metric';

/** Favorites are counted from their documents, so a client cannot report one. */
const deviceEventKindSchema = metricKindSchema.exclude(['favorite']);
export type DeviceEventKind = z.infer<typeof deviceEventKindSchema>;

export const recordRinkEventContract = {
  name: 'recordRinkEvent',
  request: z.object({ rinkId: documentIdSchema, kind: deviceEventKindSchema, deviceId: z.uuid() }),
  response: z.null(),
} satisfies CallableContract;
