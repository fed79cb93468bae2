import { z } from 'zod';
import { hasAbusiveWords } from './abusiveWords';

interface TextLimits {
  minLength?: number;
  maxLength: number;
}

/** Drops half of an emoji, which cutting text can leave. Firestore rejects it as invalid UTF-8. */
export function removeLoneSurrogates(text: string): string {
  return text.replace(/([\uD800-\uDBFF][\uDC00-\uDFFF])|[\uD800-\uDFFF]/g, '$1');
}

/** Counts code points after trimming and NFC normalization, so "é" and "🏒" each count as one. */
export function countCharacters(text: string): number {
  return Array.from(text.trim().normalize('NFC')).length;
}

/** A code point is at most two UTF-16 units, so megabytes of text fail without being counted. */
function isWithinLength(text: string, maxLength: number): boolean {
  return text.length <= 2 * maxLength && countCharacters(text) <= maxLength;
}

/** Returns a schema for trimmed, NFC-normalized text whose limits use `countCharacters`. */
export function createTextSchema({ minLength = 0, maxLength }: TextLimits): z.ZodString {
  return z
    .string()
    .overwrite(removeLoneSurrogates)
    .trim()
    .normalize('NFC')
    .refine((text) => isWithinLength(text, maxLength), {
      error: `Keep it to ${maxLength} characters or fewer.`,
      abort: true,
    })
    .refine(
      (text) => countCharacters(text) >= minLength,
      minLength === 1 ? 'Fill this in.' : `Write at least ${minLength} characters.`,
    );
}

/** Like `createTextSchema`, for text that other people will read: it also rejects abusive words. */
export function createPublicTextSchema(limits: TextLimits): z.ZodString {
  return createTextSchema(limits).refine(
    (text) => !hasAbusiveWords(text),
    'Please leave out offensive language.',
  );
}
