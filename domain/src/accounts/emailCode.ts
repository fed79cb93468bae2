import { z } from 'zod';
import { SECOND_MS } from '../time/durations';

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 10;

/** Longer than the server's SMTP timeouts, so that its refusal reaches the client. */
export const SEND_CODE_TIMEOUT_MS = 30 * SECOND_MS;

export const emailCodeSchema = z
  .string()
  .trim()
  .regex(/^\d{6}$/, 'Enter the 6-digit code.');

/** Returns the code in typed or pasted `text`, such as "481 906" or a whole subject line. */
export function extractEmailCode(text: string): string {
  return text.match(/\d{6}/)?.[0] ?? text.replace(/\D/g, '').slice(0, EMAIL_CODE_LENGTH);
}
