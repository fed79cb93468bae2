import { foldText } from '@fresh-sheet/domain/text/foldText';
import { repairCapitals } from './capitals';

export const MAX_NAME_LENGTH = 120;
export const MAX_ALTERNATE_NAME_COUNT = 10;

/** Municipal asset registers append or prepend the kind of asset to the site's name. */
const ASSET_SUFFIX = / - (indoor|outdoor) [a-z ]*(pad|rink)( ?\( ?\d+\))?$/i;
const ASSET_PREFIX = /^Ice Rink Natural (.+)/i;

/** A season, a sheet count or a legal form, none of which a skater calls the rink by. */
const REMARK_SUFFIX =
  / \((seasonal|(ice skating\/)?hockey|\d pads?|[a-z]{3}-[a-z]{3})\)$|,? (inc|llc)\.?$/i;

const SHEET_NUMBER =
  /( ?\( ?\d{1,2}\)| #\d{1,2}|( -|,) (rink|sheet|pad) (\d{1,2}|[a-f])|(?<=\b(rink|sheet|pad|arena)) (\d{1,2}|[a-f]))$/i;

/** The patterns below match folded text. */
const DESCRIPTION_WORD =
  /^(arena|ball|court|dec?k|hockey|ice|icerink|in|indoor|inline|line|municipal|outdoor|oval|pad|patinoire|pond|public|ring|rinks?|roller|sheet|skating|street|town|trail|winter|\d{1,2})$/;
const SHEET_NAME =
  /^(north|south|east|west|main|nhl|olympic|practice|studio|pleasure|leisure) (ice )?(rink|sheet|pad)$/;
const GENERIC_NAME = /^(skate (rink|rentals?\b.*)|pavill?ion|building \w{1,3})$/;
const ASSET_CODE = /^[a-z]{1,3}\d{1,4}$/;

/** Returns "Jaycee Park Rink" for "Jaycee Park Rink 2". */
export function removeSheetNumber(name: string): string {
  return name.replace(SHEET_NUMBER, '');
}

function isDescription(name: string): boolean {
  const foldedName = foldText(removeSheetNumber(name));
  return (
    foldedName === '' ||
    SHEET_NAME.test(foldedName) ||
    GENERIC_NAME.test(foldedName) ||
    ASSET_CODE.test(foldedName) ||
    foldedName.split(' ').every((word) => DESCRIPTION_WORD.test(word))
  );
}

/** Returns the name to show, or null when `text` identifies no site: "Ice Rink", "Rink 1". */
export function parseName(text = ''): string | null {
  const name = text
    // U+0092 is a Windows apostrophe in data that its publisher converted as Latin-1.
    .replaceAll('\u0092', "'")
    .replace(/[\p{Cc}\s_]+/gu, ' ')
    .trim()
    .replace(ASSET_SUFFIX, '')
    .replace(REMARK_SUFFIX, '')
    .replace(ASSET_PREFIX, '$1 Natural Ice Rink');
  return isDescription(name) ? null : repairCapitals(name);
}
