import { preventOrphans } from '../preventOrphans';

it.each([
  ['Open until 10:00 PM', 'Open until 10:00\u00A0PM'],
  ['Goalie · 17 min ago', 'Goalie · 17\u00A0min\u00A0ago'],
  ['Pad A · $4', 'Pad A\u00A0·\u00A0$4'],
  ['Pad A · 2 hockey nets', 'Pad A · 2 hockey nets'],
])('joins only the words of "%s" that must share a line', (text, expectedText) => {
  expect(preventOrphans(text)).toBe(expectedText);
});
