// What read-excel-file does not read from a workbook's XML: hidden sheets and merged cells.
import { strFromU8, strToU8, type Unzipped } from 'fflate';

const WORKBOOK_PART = 'xl/workbook.xml';
const RELATIONSHIPS_PART = 'xl/_rels/workbook.xml.rels';

const SHEET_ELEMENT = /<(?:\w+:)?sheet\s[^<>]*\/>/g;
const RELATIONSHIP_ELEMENT = /<(?:\w+:)?Relationship\s[^<>]*>/g;
const MERGED_RANGE = /<(?:\w+:)?mergeCell ref="([A-Z]+)(\d+):[A-Z]+(\d+)"/g;
const LETTER_COUNT = 26;

/** The first column of a merged range, whose value only its top cell holds. */
export interface MergedRange {
  columnIndex: number;
  firstRowIndex: number;
  lastRowIndex: number;
}

export function parseColumnNumber(letters: string): number {
  let columnNumber = 0;
  for (const letter of letters) {
    columnNumber = columnNumber * LETTER_COUNT + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1;
  }
  return columnNumber;
}

function readPart(parts: Unzipped, partName: string): string {
  const part = parts[partName];
  return part ? strFromU8(part) : '';
}

function getAttribute(element: string, name: string): string | undefined {
  return new RegExp(`[\\s:]${name}="([^"]*)"`).exec(element)?.[1];
}

/** Returns the part name of each worksheet by its relationship id. A chart sheet has none. */
function mapWorksheetParts(parts: Unzipped): Map<string | undefined, string> {
  const elements = readPart(parts, RELATIONSHIPS_PART).match(RELATIONSHIP_ELEMENT) ?? [];
  return new Map(
    elements
      .filter((element) => getAttribute(element, 'Type')?.endsWith('/worksheet'))
      .map((element) => [
        getAttribute(element, 'Id'),
        `xl/${getAttribute(element, 'Target')?.replace(/^\/xl\//, '')}`,
      ]),
  );
}

/** Returns `parts` with only the visible worksheets listed, and a date system that the reader knows. */
export function normalizeWorkbook(parts: Unzipped): Unzipped {
  const partNamesById = mapWorksheetParts(parts);
  const workbookXml = readPart(parts, WORKBOOK_PART)
    // LibreOffice writes "true" where Excel writes "1".
    .replace('date1904="true"', 'date1904="1"')
    .replace(SHEET_ELEMENT, (element) => {
      const isHidden = /hidden/i.test(getAttribute(element, 'state') ?? '');
      return isHidden || !partNamesById.has(getAttribute(element, 'id')) ? '' : element;
    });
  return { ...parts, [WORKBOOK_PART]: strToU8(workbookXml) };
}

/** Returns the merged ranges of each listed sheet, in the workbook's order. */
export function listMergedRanges(parts: Unzipped): MergedRange[][] {
  const partNamesById = mapWorksheetParts(parts);
  return (readPart(parts, WORKBOOK_PART).match(SHEET_ELEMENT) ?? []).map((element) => {
    const sheetXml = readPart(parts, partNamesById.get(getAttribute(element, 'id')) ?? '');
    return [...sheetXml.matchAll(MERGED_RANGE)].map(([, letters = '', firstRow, lastRow]) => ({
      columnIndex: parseColumnNumber(letters) - 1,
      firstRowIndex: Number(firstRow) - 1,
      lastRowIndex: Number(lastRow) - 1,
    }));
  });
}
