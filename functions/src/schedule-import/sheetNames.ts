import { foldText } from '@fresh-sheet/domain/text/foldText';

const SHEET_NOUN = '(rink|pad|sheet|ice|surface|court|glace|patinoire)';
const SHEET_LABEL =
  '([a-z]|\\d{1,2}|north|south|east|west|main|studio|nhl|olympic|indoor|outdoor|red|blue|gold)';
const SHEET_NAME_PATTERN = new RegExp(`^(${SHEET_NOUN} )*${SHEET_LABEL}( ${SHEET_NOUN})*$`);

/** Returns true for a name of one sheet within a facility: "Rink 2", "Pad B", "Olympic". */
export function isSheetName(text: string): boolean {
  return SHEET_NAME_PATTERN.test(foldText(text));
}
