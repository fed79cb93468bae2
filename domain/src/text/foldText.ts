/** Lower-case text that the other steps of `foldText` would not change, as most names are. */
const FOLDED_ASCII_PATTERN = /^[a-z0-9]+(?: [a-z0-9]+)*$/;

/**
 * Reduces `text` to lower-case words without accents or punctuation, for comparison:
 * "St. John’s" becomes "st johns" and "Sacré-Cœur" becomes "sacre coeur".
 */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (FOLDED_ASCII_PATTERN.test(lowerCaseText)) return lowerCaseText;
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replaceAll('œ', 'oe')
    .replaceAll('æ', 'ae')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
