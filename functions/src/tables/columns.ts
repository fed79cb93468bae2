import { foldText } from '@fresh-sheet/domain/text/foldText';
import { memoize } from '../core/memoize';

interface Column {
  /** Accepted headers, best first. Case, accents, spaces and punctuation are ignored. */
  aliases: readonly string[];
  isRequired?: boolean;
  /** The aliases that a missing column's message lists, where all would not fit a phone. */
  suggestedAliases?: readonly string[];
}

export type Columns<Field extends string> = Record<Field, Column>;

/** The trimmed text of each field. A blank cell or a missing column is absent. */
export type Cells<Field extends string> = Partial<Record<Field, string>>;

export type ColumnIndexes<Field extends string> = Map<Field, number>;

function normalizeHeader(header: string): string {
  return foldText(header).replaceAll(' ', '');
}

/** Columns are constants, so this cache stays small. */
const normalizeAliases = memoize(({ aliases }: Column) => aliases.map(normalizeHeader));

function listFields<Field extends string>(columns: Columns<Field>): Field[] {
  return Object.keys(columns) as Field[];
}

/** Returns the index in `headers` of each field that has a column. */
export function matchColumns<Field extends string>(
  headers: string[],
  columns: Columns<Field>,
): ColumnIndexes<Field> {
  const normalizedHeaders = headers.map(normalizeHeader);
  const columnIndexes: ColumnIndexes<Field> = new Map();
  for (const field of listFields(columns)) {
    const alias = normalizeAliases(columns[field]).find((name) => normalizedHeaders.includes(name));
    if (alias) columnIndexes.set(field, normalizedHeaders.indexOf(alias));
  }
  return columnIndexes;
}

/** Returns a message with the accepted names of the first missing required column, or null. */
export function describeMissingColumns<Field extends string>(
  columnIndexes: ColumnIndexes<Field>,
  columns: Columns<Field>,
): string | null {
  const missingField = listFields(columns).find(
    (field) => columns[field].isRequired && !columnIndexes.has(field),
  );
  if (!missingField) return null;

  const { aliases, suggestedAliases = aliases } = columns[missingField];
  return `No "${aliases[0]}" column found. Accepted names: ${suggestedAliases.join(', ')}.`;
}

/** Anything but printable ASCII between single spaces. Most cells have none, and need no cleaning. */
const IRREGULAR_TEXT = /[^ -~]|^ | $| {2}/;

function cleanCell(text: string): string {
  return IRREGULAR_TEXT.test(text) ? text.replace(/\s+/g, ' ').trim().normalize('NFC') : text;
}

export function pickCells<Field extends string>(
  values: string[],
  columnIndexes: ColumnIndexes<Field>,
): Cells<Field> {
  const cells: Cells<Field> = {};
  for (const [field, columnIndex] of columnIndexes) {
    const text = cleanCell(values[columnIndex] ?? '');
    if (text) cells[field] = text;
  }
  return cells;
}
