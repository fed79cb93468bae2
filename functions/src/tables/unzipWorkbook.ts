import { strFromU8, type Unzipped, unzipSync } from 'fflate';
import { InputFileError } from './inputFileError';
import { parseColumnNumber } from './workbookXml';

const MAX_XML_BYTES = 30_000_000;
const MAX_CELL_COUNT = 3_000_000;
const TOO_LARGE_MESSAGE = 'This workbook is too large. Save the one sheet as CSV and try again.';

const XML_PART_NAME = /\.(xml|rels)$/;
/** The address of a row (r="12") or a cell (r="AB12"). */
const ADDRESS_ATTRIBUTE = /\br\s*=\s*["']([A-Z]*)(\d[^"']*)/gi;

function unzipXmlParts(bytes: Uint8Array): Unzipped {
  let totalBytes = 0;
  return unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      if (!XML_PART_NAME.test(name)) return false;
      totalBytes += originalSize;
      if (totalBytes > MAX_XML_BYTES) throw new InputFileError(TOO_LARGE_MESSAGE);
      return true;
    },
  });
}

function countSpannedCells(xml: string): number {
  let rowCount = 0;
  let columnCount = 1;
  for (const [, letters = '', digits] of xml.matchAll(ADDRESS_ATTRIBUTE)) {
    rowCount = Math.max(rowCount, Number(digits) || 0);
    columnCount = Math.max(columnCount, parseColumnNumber(letters));
  }
  return rowCount * columnCount;
}

/**
 * Returns only the XML parts of `bytes`, after checking their size. The reader
 * inflates every part and fills a grid up to its last cell, so a small file could exhaust memory.
 */
export function unzipWorkbook(bytes: Uint8Array): Unzipped {
  const parts = unzipXmlParts(bytes);
  const cellCount = Object.values(parts).reduce(
    (total, part) => total + countSpannedCells(strFromU8(part)),
    0,
  );
  if (cellCount > MAX_CELL_COUNT) throw new InputFileError(TOO_LARGE_MESSAGE);
  return parts;
}
