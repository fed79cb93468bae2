import { z } from 'zod';
import type { CallableContract } from '../callableContract';
import { createPublicTextSchema, createTextSchema } from '../fields/text';
import { coordinatesSchema } from '../geo/coordinates';
import { accessSchema, settingSchema, surfaceSchema } from './rink';

export const rinkAddressFormSchema = z.object({
  name: createPublicTextSchema({ minLength: 3, maxLength: 80 }),
  address: createPublicTextSchema({ minLength: 1, maxLength: 120 }),
  /** Used only for geocoding. The stored city and region come from the pin. */
  town: createTextSchema({ minLength: 1, maxLength: 80 }),
});
export type RinkAddressForm = z.infer<typeof rinkAddressFormSchema>;

export const rinkTypeFormSchema = z.object({
  surface: surfaceSchema,
  setting: z.enum(settingSchema.options, 'Choose indoor or outdoor.'),
  access: accessSchema,
});
export type RinkTypeForm = z.infer<typeof rinkTypeFormSchema>;

export const geocodeAddressContract = {
  name: 'geocodeAddress',
  request: rinkAddressFormSchema.omit({ name: true }),
  response: coordinatesSchema,
} satisfies CallableContract;

export const addRinkContract = {
  name: 'addRink',
  request: z.object({
    /** Made by the client, so that a resend after a lost reply adds no second rink. */
    rinkId: z.uuid(),
    ...rinkAddressFormSchema.omit({ town: true }).shape,
    ...coordinatesSchema.shape,
    ...rinkTypeFormSchema.shape,
  }),
  response: z.null(),
} satisfies CallableContract;
