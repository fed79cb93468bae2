/** Fewer capitals than this are taken for an acronym or a route: "YMCA", "234 US-2". */
const MIN_CAPITAL_COUNT = 5;
const WORD_START = /(?<![\p{L}\p{N}'’])\p{L}/gu;

/** A word without a vowel is an acronym or initials ("Cbn", "Rj"), unless it is an abbreviation. */
const VOWELLESS_WORD =
  /(?<![\p{L}\p{N}'’])[B-DF-HJ-NP-TV-XZ][b-df-hj-np-tv-xz]{1,3}(?![\p{L}\p{N}.])/gu;
const ABBREVIATIONS = new Set(
  `Bldg Blvd Ch Cl Cntr Cr Crt Ct Ctr Cv Dr Ft Gdns Grv Hls Hts Jr Lk Ln Lt Ltd Mc Mr Mrs Ms Mt Mtn
  Pk Pl Plz Pt Rd Rdg Sgt Spgs Sq Sr St Tr Trl Twp Xng`.split(/\s+/),
);
/** "CA" at the end of a name is a community association. */
const KNOWN_ACRONYM = /\b(Y[mw]ca|Usa|Ne|Se)\b|(?<= )Ca$/g;

const ENGLISH_PARTICLE = /(?<=\p{L} )(And|At|For|Of|On)( The)?(?= )/gu;
const FRENCH_NAME = /^(Aréna|Centre|Collège|École|Parc|Patinoire) /;
const FRENCH_PARTICLE = /(?<=[ -])(Aux?|De|Des|Du|En|Et|La|Le|Sur)(?=[ -])|(?<= )[DL](?=')/g;

function convertToUpperCase(text: string): string {
  return text.toUpperCase();
}

function convertToLowerCase(text: string): string {
  return text.toLowerCase();
}

function hasSingleCase(text: string): boolean {
  if (text === text.toLowerCase()) return true;
  return text === text.toUpperCase() && (text.match(/\p{Lu}/gu) ?? []).length >= MIN_CAPITAL_COUNT;
}

/**
 * Gives title case to text in a single case, and repairs what automatic title-casing does:
 * "Mccool", "Bishop'S", "Rink Of Dreams", "Parc De La Forêt".
 */
export function repairCapitals(text: string): string {
  const titleCasedText = hasSingleCase(text)
    ? text.toLowerCase().replace(WORD_START, convertToUpperCase)
    : text.replace(/^\p{Ll}(?=\p{Ll}+ )/u, convertToUpperCase);
  const repairedText = titleCasedText
    .replace(/(?<=\bMc)[a-z]|(?<=\bO['’])[a-z]/g, convertToUpperCase)
    .replace(/(?<=[a-z]')S\b/g, 's')
    .replace(KNOWN_ACRONYM, convertToUpperCase)
    .replace(VOWELLESS_WORD, (word) => (ABBREVIATIONS.has(word) ? word : word.toUpperCase()));
  const particle = FRENCH_NAME.test(repairedText) ? FRENCH_PARTICLE : ENGLISH_PARTICLE;
  return repairedText.replace(particle, convertToLowerCase);
}
