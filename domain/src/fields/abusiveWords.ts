import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

/** Place names, surnames and hockey terms that contain a listed word. */
const ALLOWED_TERMS = ['dickinson', 'dickson', 'dickens', 'scunthorpe'];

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
  return matcher.hasMatch(text);
}
