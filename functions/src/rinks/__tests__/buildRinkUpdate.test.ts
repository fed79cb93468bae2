import { buildRink, TORONTO } from '../../../../tests/support/builders';
import { buildRinkUpdate } from '../buildRinkUpdate';

const NOW = 1_800_000_000_000;
const MINNEAPOLIS = { lat: 44.98, lng: -93.265 };

it('marks only the fields whose value changes as edited', async () => {
  const rink = buildRink({ name: 'Cedar Park Rink', editedFields: ['phone'] });

  const update = await buildRinkUpdate(rink, { name: 'Cedar Park Rink', access: 'private' }, NOW);

  expect(update).toEqual({ access: 'private', editedFields: ['phone', 'access'], updatedAt: NOW });
});

it('marks a cleared field as edited, so that an import does not bring it back', async () => {
  const update = await buildRinkUpdate(buildRink({ phone: '+14165550123' }), { phone: null }, NOW);

  expect(update).toMatchObject({ phone: null, editedFields: ['phone'] });
});

it('takes the place and time zone from a moved pin', async () => {
  const update = await buildRinkUpdate(buildRink(), { location: MINNEAPOLIS }, NOW);

  expect(update).toMatchObject({
    ...MINNEAPOLIS,
    city: 'Minneapolis',
    region: 'MN',
    country: 'US',
    timeZone: 'America/Chicago',
    editedFields: ['lat', 'lng', 'city', 'region', 'country', 'timeZone'],
  });
});

it('keeps a corrected time zone when the pin moves within its place', async () => {
  const rink = buildRink({ timeZone: 'America/Winnipeg' });
  const location = { lat: TORONTO.lat + 0.0002, lng: TORONTO.lng };

  expect(await buildRinkUpdate(rink, { location }, NOW)).not.toHaveProperty('timeZone');
});

it('refuses a pin outside the US and Canada', async () => {
  const update = buildRinkUpdate(buildRink(), { location: { lat: 60.17, lng: 24.94 } }, NOW);

  await expect(update).rejects.toMatchObject({ details: { errorCode: 'outside_service_area' } });
});
