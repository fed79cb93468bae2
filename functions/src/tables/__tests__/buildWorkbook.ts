import { strToU8, zipSync } from 'fflate';

/** `{ serial }` is a date-formatted cell: days since 1899-12-30, with the time as the fraction. */
type Cell = string | number | { serial: number };

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function buildCell(cell: Cell, address: string): string {
  if (typeof cell === 'string')
    return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  return `<c r="${address}" s="1"><v>${cell.serial}</v></c>`;
}

/** Builds a one-sheet .xlsx file from rows keyed by row number. */
export function buildWorkbook(rows: Record<number, Cell[]>): Uint8Array {
  const rowElements = Object.entries(rows).map(([rowNumber, cells]) => {
    const cellElements = cells.map((cell, index) =>
      buildCell(cell, `${'ABCDEFGH'[index]}${rowNumber}`),
    );
    return `<row r="${rowNumber}">${cellElements.join('')}</row>`;
  });
  return zipSync({
    'xl/workbook.xml': strToU8(
      `<workbook xmlns:r="${RELATIONSHIPS}">
        <sheets><sheet name="Sheet1" sheetId="1" r:id="rId1"/></sheets>
      </workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships>
        <Relationship Id="rId1" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet1.xml"/>
        <Relationship Id="rId2" Type="${RELATIONSHIPS}/styles" Target="styles.xml"/>
      </Relationships>`,
    ),
    'xl/styles.xml': strToU8(
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>',
    ),
    'xl/worksheets/sheet1.xml': strToU8(
      `<worksheet><sheetData>${rowElements.join('')}</sheetData></worksheet>`,
    ),
  });
}
