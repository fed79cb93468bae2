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

let matcher: RegExpMatcher | undefined;

function createMatcher(): RegExpMatcher {
  const { blacklistedTerms, whitelistedTerms = [] } = englishDataset.build();
  return new RegExpMatcher({
    ...englishRecommendedTransformers,
    blacklistedTerms,
    whitelistedTerms: [...whitelistedTerms, ...ALLOWED_TERMS],
  });
}

export function hasAbusiveWords(text: string): boolean {
  // Compiled on first use to keep it off the app's start-up path.
  matcher ??= createMatcher();
  // The library reads digits as look-alike letters, which would reject a number such as 455.
  return matcher
    .getAllMatches(text)
    .some(({ startIndex, endIndex }) => /\p{L}/u.test(text.slice(startIndex, endIndex + 1)));
}
