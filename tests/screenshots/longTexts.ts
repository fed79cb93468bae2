/** A display name of the longest permitted length. */
export const LONG_NAME = 'Alexandria Wilhelmina Konstantinopoulos-Featherstonehaugh II';

const SENTENCES =
  'The ice stayed hard through the whole afternoon, even by the south boards. Staff flood it ' +
  'every two hours and lend out helmets. Parking fills up early on weekends, so come by streetcar. ';

/** Returns prose of exactly `length` characters. */
export function buildLongText(length: number): string {
  return ''.padEnd(length, SENTENCES);
}
