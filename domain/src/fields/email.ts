import { z } from 'zod';

const EMAIL_MAX_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = 'Enter an e-mail address like name@example.com.';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(EMAIL_MAX_LENGTH, INVALID_EMAIL_MESSAGE)
  .pipe(z.email(INVALID_EMAIL_MESSAGE));
