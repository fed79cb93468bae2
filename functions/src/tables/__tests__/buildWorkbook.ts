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

type Rows = Record<number, Cell[]>;

interface Tab {
  name: string;
  rows: Rows;
  state?: 'visible' | 'hidden';
  mergedRanges?: string[];
}

function buildWorksheet({ rows, mergedRanges = [] }: Tab): string {
  const rowElements = Object.entries(rows).map(([rowNumber, cells]) => {
    const cellElements = cells.map((cell, index) =>
      buildCell(cell, `${'ABCDEFGH'[index]}${rowNumber}`),
    );
    return `<row r="${rowNumber}">${cellElements.join('')}</row>`;
  });
  return `<worksheet>
    <sheetData>${rowElements.join('')}</sheetData>
    <mergeCells>${mergedRanges.map((range) => `<mergeCell ref="${range}"/>`).join('')}</mergeCells>
  </worksheet>`;
}

/** Builds an .xlsx file. `date1904` is the attribute that selects the 1904 date system. */
export function buildTabbedWorkbook(tabs: Tab[], date1904 = 'false'): Uint8Array {
  const sheetElements = tabs.map(
    ({ name, state = 'visible' }, index) =>
      `<sheet name="${name}" sheetId="${index + 1}" state="${state}" r:id="tab${index}"/>`,
  );
  const relationshipElements = tabs.map(
    (_, index) =>
      `<Relationship Id="tab${index}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/${index}.xml"/>`,
  );
  return zipSync({
    'xl/workbook.xml': strToU8(
      `<workbook xmlns:r="${RELATIONSHIPS}">
        <workbookPr date1904="${date1904}"/>
        <sheets>${sheetElements.join('')}</sheets>
      </workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships>
        ${relationshipElements.join('')}
        <Relationship Id="styles" Type="${RELATIONSHIPS}/styles" Target="styles.xml"/>
      </Relationships>`,
    ),
    'xl/styles.xml': strToU8(
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>',
    ),
    ...Object.fromEntries(
      tabs.map((tab, index) => [`xl/worksheets/${index}.xml`, strToU8(buildWorksheet(tab))]),
    ),
  });
}

/** Builds a one-tab .xlsx file from rows keyed by row number. */
export function buildWorkbook(rows: Rows): Uint8Array {
  return buildTabbedWorkbook([{ name: 'Sheet1', rows }]);
}
