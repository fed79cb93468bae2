import { createHttpUrlSchema } from '../website';

describe('createHttpUrlSchema', () => {
  it.each(['https://lakeviewarena.ca', 'http://www.3-on-3.hockey/', 'https://patinoire-québec.ca'])(
    'accepts %s',
    (url) => {
      expect(createHttpUrlSchema().parse(url)).toBe(url);
    },
  );

  it.each(['https://lakeview.c0m', 'https://lakeview.com-', 'https://-lakeview.ca'])(
    'rejects the mistyped host of %s',
    (url) => {
      expect(createHttpUrlSchema().safeParse(url).success).toBe(false);
    },
  );
});
