// These run in the app's Jest project, which has the phone's own `URL`.
import { rinkSchema } from '@fresh-sheet/domain/rinks/rink';
import { rinkEditSchema } from '@fresh-sheet/domain/rinks/rinkEdit';

it('reads a stored website whose host has an accent', () => {
  const website = 'https://patinoire-québec.ca/horaire';

  expect(rinkSchema.shape.website.parse(website)).toBe(website);
});

it("accepts a manager's website whose host has an accent", () => {
  expect(rinkEditSchema.parse({ website: 'patinoire-québec.ca' })).toEqual({
    website: 'https://patinoire-québec.ca',
  });
});

it.each(['https://localhost', 'https://10.0.0.10', 'ftp://example.com'])(
  'rejects %s',
  (website) => {
    expect(rinkSchema.shape.website.safeParse(website).success).toBe(false);
  },
);
