import { formatRowNumbers, groupSkippedRows } from '../importPreview';

it('groups skipped rows by reason, the rarest reason first', () => {
  const groups = groupSkippedRows([
    { rowNumber: 2, reason: 'It is for Quarry Arena.' },
    { rowNumber: 3, reason: 'The start time is missing.' },
    { rowNumber: 4, reason: 'It is for Quarry Arena.' },
  ]);

  expect(groups).toEqual([
    { reason: 'The start time is missing.', rowNumbers: [3] },
    { reason: 'It is for Quarry Arena.', rowNumbers: [2, 4] },
  ]);
});

it.each([
  [[7], 'Row 7'],
  [[7, 9], 'Rows 7, 9'],
])('formats the row numbers %j as "%s"', (rowNumbers, expectedText) => {
  expect(formatRowNumbers(rowNumbers)).toBe(expectedText);
});

it('counts the row numbers after the first 20', () => {
  const rowNumbers = Array.from({ length: 23 }, (_, index) => index + 1);

  expect(formatRowNumbers(rowNumbers)).toMatch(/, 19, 20 and 3 more$/);
});
