import { parseWebsite } from '../website';

it.each([
  ['http://example.com/rink?id=1', 'http://example.com/rink?id=1'],
  ['www.Example.com', 'https://www.example.com/'],
])('parses "%s" as "%s"', (text, expected) => {
  expect(parseWebsite(text)).toBe(expected);
});

it.each([
  '',
  'javascript:alert(1)',
  'ftp://example.com',
  'https://city.example.com@example.net',
  'rink@example.com',
  'see the notice board',
])('rejects "%s"', (text) => {
  expect(parseWebsite(text)).toBeNull();
});
