import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';

const PHONE_INPUT_MAX_LENGTH = 40;
const INVALID_PHONE_MESSAGE = 'Enter a phone number with its area code.';

/** Returns `input` in E.164 form, or null when it is not a valid number. Canada parses as US. */
export function parsePhoneNumber(input: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(input.trim(), {
    defaultCountry: 'US',
    extract: false,
  });
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Formats an E.164 number for display: "(416) 555-0123", with a country code outside +1. */
export function formatPhoneNumber(e164Number: string): string {
  const phoneNumber = parsePhoneNumberFromString(e164Number);
  if (!phoneNumber) return e164Number;
  return phoneNumber.format(phoneNumber.countryCallingCode === '1' ? 'NATIONAL' : 'INTERNATIONAL');
}

/** Accepts a number as people type it and outputs E.164. */
export const phoneNumberSchema = z
  .string()
  .max(PHONE_INPUT_MAX_LENGTH, INVALID_PHONE_MESSAGE)
  .transform(parsePhoneNumber)
  .pipe(z.string(INVALID_PHONE_MESSAGE));
