import { preventLineBreaks } from './preventLineBreaks';

const QUANTITY_PATTERN = /\d (?:AM|PM|km|mi|min|h|days?)(?: ago| away)?\b|All ages/g;
const SHORT_LAST_DETAIL_PATTERN = / · \S{1,4}$/gm;

/** Keeps "10:00 PM" or "4 km away" on one line, and a last detail such as "$4" off its own. */
export function preventOrphans(text: string): string {
  return text
    .replace(QUANTITY_PATTERN, preventLineBreaks)
    .replace(SHORT_LAST_DETAIL_PATTERN, preventLineBreaks);
}
