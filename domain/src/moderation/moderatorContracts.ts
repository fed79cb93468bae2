import { z } from 'zod';
import type { CallableContract } from '../callableContract';
import { documentIdSchema } from '../fields/documentId';
import { createTextSchema } from '../fields/text';
import { photoUrlSchema } from '../photos/photoUrl';
import { rinkEditSchema } from '../rinks/rinkEdit';
import { contentTargetSchema, flagTargetSchema } from './contentTarget';

export const reasonFormSchema = z.object({
  reason: createTextSchema({ minLength: 1, maxLength: 300 }),
});

const rinkIdSchema = z.object({ rinkId: documentIdSchema });
const userIdSchema = z.object({ userId: documentIdSchema });
const rinkUserSchema = rinkIdSchema.extend(userIdSchema.shape);

export const approveClaimContract = {
  name: 'approveClaim',
  request: rinkUserSchema.extend({
    /** The manager that the moderator saw, so that no approval transfers a rink unknowingly. */
    expectedManagerId: documentIdSchema.nullable(),
  }),
  response: z.null(),
} satisfies CallableContract;

export const rejectClaimContract = {
  name: 'rejectClaim',
  request: rinkUserSchema.extend(reasonFormSchema.shape),
  response: z.null(),
} satisfies CallableContract;

export const removeManagerContract = {
  name: 'removeManager',
  request: rinkUserSchema.extend(reasonFormSchema.shape),
  response: z.null(),
} satisfies CallableContract;

export const approveRinkContract = {
  name: 'approveRink',
  request: rinkIdSchema,
  response: z.null(),
} satisfies CallableContract;

export const rejectRinkContract = {
  name: 'rejectRink',
  request: rinkIdSchema.extend(reasonFormSchema.shape),
  response: z.null(),
} satisfies CallableContract;

export const correctRinkContract = {
  name: 'correctRink',
  request: rinkIdSchema.extend({ edit: rinkEditSchema }),
  response: z.null(),
} satisfies CallableContract;

export const hideRinkContract = {
  name: 'hideRink',
  request: rinkIdSchema.extend(reasonFormSchema.shape),
  response: z.null(),
} satisfies CallableContract;

export const restoreRinkContract = {
  name: 'restoreRink',
  request: rinkIdSchema,
  response: z.null(),
} satisfies CallableContract;

export const hideContentContract = {
  name: 'hideContent',
  request: contentTargetSchema,
  response: z.null(),
} satisfies CallableContract;

export const restoreContentContract = {
  name: 'restoreContent',
  request: contentTargetSchema,
  /** `isRestored` is false when the content was deleted while it was hidden. */
  response: z.object({ isRestored: z.boolean() }),
} satisfies CallableContract;

export const getHiddenPhotoContract = {
  name: 'getHiddenPhoto',
  request: z.object({ photoUrl: photoUrlSchema }),
  /** The thumbnail, or null when the photo is deleted. */
  response: z.object({ jpegBase64: z.string().nullable() }),
} satisfies CallableContract;

export const closeFlagsContract = {
  name: 'closeFlags',
  request: flagTargetSchema,
  response: z.null(),
} satisfies CallableContract;

export const findUsersContract = {
  name: 'findUsers',
  /** `text` is a whole e-mail address or the start of a display name. */
  request: z.object({ text: createTextSchema({ minLength: 1, maxLength: 254 }) }),
  response: z.object({ userIds: z.array(documentIdSchema) }),
} satisfies CallableContract;

export const suspendUserContract = {
  name: 'suspendUser',
  request: userIdSchema.extend(reasonFormSchema.shape),
  response: z.null(),
} satisfies CallableContract;

export const reinstateUserContract = {
  name: 'reinstateUser',
  request: userIdSchema,
  response: z.null(),
} satisfies CallableContract;
