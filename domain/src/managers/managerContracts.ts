import { z } from 'zod';
import type { CallableContract } from '../callableContract';
import { documentIdSchema } from '../fields/documentId';
import { createPublicTextSchema } from '../fields/text';
import { PHOTO_UPLOAD_TIMEOUT_MS, photoBase64Schema } from '../photos/photoUpload';
import { photoUrlSchema } from '../photos/photoUrl';
import { rinkEditSchema } from '../rinks/rinkEdit';
import { REPLY_MAX_LENGTH } from './managerLimits';

const photoTargetSchema = z.object({ rinkId: documentIdSchema, photoUrl: photoUrlSchema });
const reviewTargetSchema = z.object({ rinkId: documentIdSchema, reviewId: documentIdSchema });

export const replyFormSchema = z.object({
  text: createPublicTextSchema({ minLength: 1, maxLength: REPLY_MAX_LENGTH }),
});

export const updateRinkContract = {
  name: 'updateRink',
  request: z.object({ rinkId: documentIdSchema, edit: rinkEditSchema }),
  response: z.null(),
} satisfies CallableContract;

export const addRinkPhotoContract = {
  name: 'addRinkPhoto',
  request: z.object({ rinkId: documentIdSchema, photoBase64: photoBase64Schema }),
  response: z.null(),
  timeoutMs: PHOTO_UPLOAD_TIMEOUT_MS,
} satisfies CallableContract;

/** Index 0 is the cover photo. An index past the end moves the photo to the end. */
export const moveRinkPhotoContract = {
  name: 'moveRinkPhoto',
  request: photoTargetSchema.extend({ toIndex: z.number().int().min(0) }),
  response: z.null(),
} satisfies CallableContract;

export const removeRinkPhotoContract = {
  name: 'removeRinkPhoto',
  request: photoTargetSchema,
  response: z.null(),
} satisfies CallableContract;

/** Adds the reply to a review, or replaces it. */
export const saveReplyContract = {
  name: 'saveReply',
  request: reviewTargetSchema.extend(replyFormSchema.shape),
  response: z.null(),
} satisfies CallableContract;

export const removeReplyContract = {
  name: 'removeReply',
  request: reviewTargetSchema,
  response: z.null(),
} satisfies CallableContract;
