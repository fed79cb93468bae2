const CANONICAL_WORDS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['mt', 'mount'],
  ['ft', 'fort'],
  ['centre', 'center'],
  ['ctr', 'center'],
  ['harbour', 'harbor'],
]);

/** Splits `text` into lower-case words without accents or punctuation. */
export function splitWords(text: string): string[] {
  const plainText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|['‘’`]/g, '')
    // Ligatures have no decomposed form.
    .replaceAll('œ', 'oe')
    .replaceAll('æ', 'ae');
  return plainText.match(/[a-z0-9]+/g) ?? [];
}

/** Returns one spelling for a word that has several: "saint" for "st", "center" for "centre". */
export function getCanonicalWord(word: string): string {
  return CANONICAL_WORDS.get(word) ?? word;
}
