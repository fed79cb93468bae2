import { z } from 'zod';
import { hasAbusiveWords } from './abusiveWords';

interface TextLimits {
  minLength?: number;
  maxLength: number;
}

/** Counts code points after trimming and NFC normalization, so "é" and "🏒" each count as one. */
export function countCharacters(text: string): number {
  return Array.from(text.trim().normalize('NFC')).length;
}

/** Returns a schema for trimmed, NFC-normalized text whose limits use `countCharacters`. */
export function createTextSchema({ minLength = 0, maxLength }: TextLimits): z.ZodString {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .refine((text) => countCharacters(text) <= maxLength, {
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
