import { z } from 'zod';
import { emailSchema } from '../fields/email';
import { phoneNumberSchema } from '../fields/phoneNumber';

export const CONTACT_KINDS = ['call', 'text', 'email', 'note'] as const;
export type ContactKind = (typeof CONTACT_KINDS)[number];

/** The methods that a person enabled. Public documents hold these names and never the values. */
export const contactKindsSchema = z
  .array(z.enum(CONTACT_KINDS))
  .min(1, 'Choose at least one way to reach you.')
  .max(CONTACT_KINDS.length);

/** As stored in a private document. `phone` is in E.164 form. */
export const contactMethodsSchema = z.object({
  kinds: contactKindsSchema,
  phone: z.string().nullable(),
  email: z.string().nullable(),
});
export type ContactMethods = z.infer<typeof contactMethodsSchema>;

export const NOTE_ONLY_CONTACT_METHODS: ContactMethods = {
  kinds: ['note'],
  phone: null,
  email: null,
};

export function isPhoneEnabled(kinds: readonly ContactKind[]): boolean {
  return kinds.includes('call') || kinds.includes('text');
}

export function omitDisabledValues({ kinds, phone, email }: ContactMethods): ContactMethods {
  return {
    kinds,
    phone: isPhoneEnabled(kinds) ? phone : null,
    email: kinds.includes('email') ? email : null,
  };
}

/** For forms and requests. An enabled method needs a valid value; a disabled one loses its value. */
export const contactMethodsInputSchema = contactMethodsSchema
  .transform(({ kinds, phone, email }) =>
    omitDisabledValues({ kinds: [...new Set(kinds)], phone: phone ?? '', email: email ?? '' }),
  )
  .pipe(
    z.object({
      kinds: contactKindsSchema,
      phone: phoneNumberSchema.nullable(),
      email: emailSchema.nullable(),
    }),
  );
