const MARK = '(?:cancell?ed|annulée?)';
const LEADING_MARK = new RegExp(`^[*([ ]*${MARK}[-–—*)\\]:! ]+(?=\\S)`, 'i');
const TRAILING_MARK = new RegExp(`(?<=\\S)[-–—*([: ]+${MARK}[*)\\]! ]*$`, 'i');
/** "Not cancelled" and "may be cancelled" describe a session that is still on. */
const QUALIFIED_MARK = new RegExp(
  `(?:\\b(?:not|never|unless|if|when|be|non|pas|si)|n['’]t|être) ${MARK}`,
  'i',
);

/**
 * Rinks often cancel a session by retitling it: "CANCELLED - Public Skate". Without the mark, the
 * title matches the session of an earlier import.
 */
export function parseCancelledTitle(text: string): { title: string; isCancelled: boolean } {
  if (QUALIFIED_MARK.test(text)) return { title: text, isCancelled: false };
  const title = text.replace(LEADING_MARK, '').replace(TRAILING_MARK, '');
  return { title, isCancelled: title !== text };
}
