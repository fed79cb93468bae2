const DECIMAL_DEGREES = /^([+-]?\d+(?:[.,]\d+)?(?:e[+-]?\d+)?) ?°? ?([NSEW])?$/i;

/** Parses "-79.38", "−79,38" or "79.38° W". A degree has no thousands, so a comma is decimal. */
export function parseDegrees(text = ''): number | null {
  const plainText = text.normalize('NFKC').replace(/^[−–]/, '-');
  const [, digits, hemisphere = ''] = DECIMAL_DEGREES.exec(plainText) ?? [];
  if (!digits) return null;
  const degrees = Number(digits.replace(',', '.'));
  return /[SW]/i.test(hemisphere) ? -Math.abs(degrees) : degrees;
}
