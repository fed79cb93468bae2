import type { User } from '@fresh-sheet/domain/accounts/user';
import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { DAY_MS, SECOND_MS } from '@fresh-sheet/domain/time/durations';
import { geocodeAddress } from '@fresh-sheet/functions/geocoding/geocodeAddress';
import { resetIsolatedDb } from '../support/isolatedDb';
import { createTestContext, type TestServerContext } from '../support/serverContext';
import { silenceFunctionLogs } from '../support/silenceFunctionLogs';
import { createUserDocument } from '../support/userDocuments';

const DULUTH = { lat: 46.78, lng: -92.1 };

const geocode = jest.fn<Promise<Coordinates | null>, [string]>();
let context: TestServerContext;

async function lookUpAddress(address: string, givenUser?: User): Promise<Coordinates> {
  const user = givenUser ?? (await createUserDocument(context.db));
  return geocodeAddress(context, user, { address, town: 'Duluth, MN' });
}

beforeEach(async () => {
  geocode.mockReset().mockResolvedValue(DULUTH);
  context = createTestContext({ db: await resetIsolatedDb(), geocoder: { geocode } });
});

beforeEach(silenceFunctionLogs);

describe('geocodeAddress', () => {
  it('answers a repeated address from the cache, whatever its case and spacing', async () => {
    await lookUpAddress('12 Lake Ave');

    await expect(lookUpAddress('12  LAKE ave')).resolves.toEqual(DULUTH);
    expect(geocode.mock.calls).toEqual([['12 Lake Ave, Duluth, MN']]);
  });

  it('asks the geocoder again after 30 days', async () => {
    await lookUpAddress('12 Lake Ave');
    context.clock.advance(30 * DAY_MS);

    await lookUpAddress('12 Lake Ave');

    expect(geocode).toHaveBeenCalledTimes(2);
  });

  it('refuses an address with no match', async () => {
    geocode.mockResolvedValue(null);

    await expect(lookUpAddress('1 Nowhere Rd')).rejects.toMatchObject({
      details: { errorCode: 'address_not_found' },
    });
  });

  it('refuses when the geocoder fails', async () => {
    geocode.mockRejectedValueOnce(new Error('geocoder responded with HTTP status 503'));

    await expect(lookUpAddress('12 Lake Ave')).rejects.toMatchObject({
      details: { errorCode: 'geocoder_unavailable' },
    });
  });

  it('does not cache a failure of the geocoder', async () => {
    geocode.mockRejectedValueOnce(new Error('geocoder responded with HTTP status 503'));
    await expect(lookUpAddress('12 Lake Ave')).rejects.toThrow();
    context.clock.advance(SECOND_MS);

    await expect(lookUpAddress('12 Lake Ave')).resolves.toEqual(DULUTH);
  });

  it('sends at most one request a second over all users', async () => {
    await lookUpAddress('12 Lake Ave');

    await expect(lookUpAddress('14 Lake Ave')).rejects.toMatchObject({
      details: { errorCode: 'geocoder_unavailable' },
    });
    expect(geocode).toHaveBeenCalledTimes(1);
  });

  it("refuses a user's 21st uncached address in an hour", async () => {
    const user = await createUserDocument(context.db);
    for (let streetNumber = 1; streetNumber <= 20; streetNumber++) {
      await lookUpAddress(`${streetNumber} Lake Ave`, user);
      context.clock.advance(SECOND_MS);
    }

    await expect(lookUpAddress('21 Lake Ave', user)).rejects.toMatchObject({
      details: { errorCode: 'rate_limited' },
    });
  });
});
