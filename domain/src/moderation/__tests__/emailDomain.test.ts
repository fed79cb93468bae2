import { compareEmailDomain } from '../emailDomain';

it.each([
  ['dana@lakeview.ca', 'https://www.lakeview.ca/arena', 'match'],
  ['dana@staff.lakeview.ca', 'https://lakeview.ca', 'match'],
  ['dana@lakeview.ca', 'https://arena.lakeview.ca', 'parent_domain'],
  ['dana@notlakeview.ca', 'https://lakeview.ca', 'mismatch'],
  ['dana@lakeview.ca.example', 'https://lakeview.ca', 'mismatch'],
  ['lakeview.ca@mail.example', 'https://lakeview.ca', 'mismatch'],
  ['dana@lakeview.ca', null, 'no_website'],
])('compares %s with %s as %s', (email, website, expected) => {
  expect(compareEmailDomain(email, website)).toBe(expected);
});
