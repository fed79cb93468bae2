/**
 * Reduces `text` to lower-case words without accents or punctuation, for comparison:
 * "St. John’s" becomes "st johns" and "Sacré-Cœur" becomes "sacre coeur".
 */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replaceAll('œ', 'oe')
    .replaceAll('æ', 'ae')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
