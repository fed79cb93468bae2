import { gazetteerGeocoder } from '../gazetteerGeocoder';

describe('gazetteerGeocoder', () => {
  it.each([
    ['the largest town of a name', '5 Elm St, Portland', 45.5],
    ['the town in the given region', '5 Elm St, Portland, ME', 43.7],
    ['the town and not the street', '12 Chicago Ave, Duluth', 46.8],
  ])('finds %s', async (_description, address, expectedLat) => {
    const coordinates = await gazetteerGeocoder.geocode(address);

    expect(coordinates?.lat).toBeCloseTo(expectedLat, 1);
  });

  it('returns null for an address that names no town', async () => {
    expect(await gazetteerGeocoder.geocode('1 Qwerty Rd, Zzyzxville')).toBeNull();
  });
});
