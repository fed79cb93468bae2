import { hasAbusiveWords } from '../abusiveWords';

it.each([
  'Bring a puck',
  'Scunthorpe',
  'Dickinson',
  'Two assists and a pass off the glass',
  "Aréna de L'Assomption",
  'La glace est assez bonne',
  'Park at 455 Main Street',
])('allows "%s"', (text) => {
  expect(hasAbusiveWords(text)).toBe(false);
});

it.each(['fuck', 'The ref is an ASSHOLE', 'sh1t ice'])('detects "%s"', (text) => {
  expect(hasAbusiveWords(text)).toBe(true);
});
