import { foldText } from '../foldText';

it.each([
  ['St. John’s ', 'st johns'],
  ['Sacré-Cœur', 'sacre coeur'],
  ['Facility_Name', 'facility name'],
])('folds "%s" to "%s"', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});
