import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

/** Place names, people's names and French words that contain a listed word. */
const ALLOWED_TERMS = [
  'analise',
  'annalise',
  'assez',
  'assomption',
  'assonet',
  'cumming',
  'dickens',
  'dickey',
  'dickinson',
  'dickson',
  'dyker',
  'en retard',
  'fagan',
  'fukuda',
  'neddick',
  'penistone',
  'riddick',
  'same-sex',
  'scunthorpe',
  'semenov',
  'toppenish',
];

const MAX_CACHED_TEXT_COUNT = 500;

const resultsByText = new Map<string, boolean>();
let matcher: RegExpMatcher | undefined;

function createMatcher(): RegExpMatcher {
  const { blacklistedTerms, whitelistedTerms = [] } = englishDataset.build();
  return new RegExpMatcher({
    ...englishRecommendedTransformers,
    blacklistedTerms,
    whitelistedTerms: [...whitelistedTerms, ...ALLOWED_TERMS],
  });
}

function isMatchedByFilter(text: string): boolean {
  // Compiled on first use to keep it off the app's start-up path.
  matcher ??= createMatcher();
  // The library reads digits as look-alike letters, which would reject a number such as 455.
  return matcher
    .getAllMatches(text)
    .some(({ startIndex, endIndex }) => /\p{L}/u.test(text.slice(startIndex, endIndex + 1)));
}

/** Remembers recent results, since an imported schedule repeats a few titles thousands of times. */
export function hasAbusiveWords(text: string): boolean {
  if (resultsByText.size >= MAX_CACHED_TEXT_COUNT) resultsByText.clear();
  const result = resultsByText.get(text) ?? isMatchedByFilter(text);
  resultsByText.set(text, result);
  return result;
}
