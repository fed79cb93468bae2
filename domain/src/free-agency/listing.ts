import { z } from 'zod';
import type { User } from '../accounts/user';
import { documentIdSchema } from '../fields/documentId';
import { serverTimestampSchema } from '../fields/timestamps';
import { coordinatesSchema } from '../geo/coordinates';
import { townNameSchema, townSchema } from '../geo/town';
import { contentStatusSchema } from '../moderation/contentStatus';
import { availabilitySchema } from './availability';
import { contactKindsSchema, contactMethodsInputSchema } from './contactMethods';
import { getCellId, roundToGrid } from './grid';
import { POSITIONS, positionSchema } from './position';
import { MAX_RADIUS_KM } from './radius';
import { skillSchema } from './skill';

const playerFieldsSchema = z.object({
  positions: z.array(positionSchema).min(1, 'Choose at least one position.').max(POSITIONS.length),
  skill: skillSchema,
  availability: availabilitySchema,
  radiusKm: z.number().int().min(1).max(MAX_RADIUS_KM),
  isAdult: z
    .boolean()
    .refine((isAdult): boolean => isAdult, 'Free Agency is for ages 18 and over.'),
});

/** `freeAgents/{userId}`, written by its owner in one batch with `freeAgentContacts/{userId}`. */
export const listingSchema = playerFieldsSchema.extend({
  id: documentIdSchema,
  userId: documentIdSchema,
  displayName: z.string(),
  town: townNameSchema,
  /** The center of the cell `cellId`. */
  ...coordinatesSchema.shape,
  cellId: z.string(),
  contactKinds: contactKindsSchema,
  /** False once the owner has paused the listing or the server has expired it. */
  active: z.boolean(),
  status: contentStatusSchema,
  updatedAt: serverTimestampSchema,
});
export type Listing = z.infer<typeof listingSchema>;

export const listingFormSchema = playerFieldsSchema.extend({
  town: z.object(townSchema.shape, 'Choose the town where you play.'),
  contactMethods: contactMethodsInputSchema,
});
export type ListingFormValues = z.infer<typeof listingFormSchema>;

/** Builds the public document, except for `updatedAt`, which the server's clock supplies. */
export function buildListing(
  owner: Pick<User, 'id' | 'displayName'>,
  { town, contactMethods, ...playerFields }: ListingFormValues,
): Omit<Listing, 'updatedAt'> {
  return {
    ...playerFields,
    id: owner.id,
    userId: owner.id,
    displayName: owner.displayName,
    town: { city: town.city, region: town.region },
    ...roundToGrid(town),
    cellId: getCellId(town),
    contactKinds: contactMethods.kinds,
    active: true,
    status: 'visible',
  };
}
