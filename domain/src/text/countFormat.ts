const numberFormat = new Intl.NumberFormat('en-US');

/** Formats `value` with thousands separators: "2,418". */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Formats `count` with its noun: "1 rink", "2,418 rinks". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
