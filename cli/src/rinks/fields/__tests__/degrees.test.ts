import { parseDegrees } from '../degrees';

it.each(['-79.38', '-79,38', '−79.38', '79.38° W', '-7.938E+01', '-７９.３８'])(
  'parses "%s"',
  (text) => {
    expect(parseDegrees(text)).toBe(-79.38);
  },
);

it.each(['', 'north', '0x2B', '43.651.177', '43°39\'04"'])('rejects "%s"', (text) => {
  expect(parseDegrees(text)).toBeNull();
});
