import { foldText } from '../text/foldText';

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
  const foldedText = foldText(text);
  return foldedText === '' ? [] : foldedText.split(' ');
}

/** Returns one spelling for a word that has several: "saint" for "st", "center" for "centre". */
export function getCanonicalWord(word: string): string {
  return CANONICAL_WORDS.get(word) ?? word;
}
