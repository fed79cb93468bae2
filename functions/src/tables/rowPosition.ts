export interface RowPosition {
  /** The row number that a spreadsheet shows, counting title, header and blank rows from 1. */
  rowNumber: number;
  /** Present only when the table continues over several tabs of a workbook. */
  tabName?: string;
}

/** Adds the tab of a row to the `reason` for skipping it, where its number alone is ambiguous. */
export function describeSkippedRow({ tabName }: RowPosition, reason: string): string {
  return tabName ? `Tab "${tabName}": ${reason}` : reason;
}
