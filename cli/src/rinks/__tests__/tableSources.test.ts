import { buildCsv, previewFiles } from './fixtures';

async function previewCsv(...lines: string[]) {
  return previewFiles({ 'rinks.csv': lines.join('\n') });
}

function previewFeature(properties: object, geometry: object | null, id?: string) {
  return previewFiles({ 'rinks.geojson': { features: [{ id, properties, geometry }] } });
}

const TORONTO_POINT = { type: 'Point', coordinates: [-79.4, 43.66] };

describe('CSV', () => {
  it('takes the place from the coordinates and leaves the rest unknown', async () => {
    const { rinks } = await previewCsv('LON,facility_name,LAT', '-79.4,Cedar Park,43.66');

    expect(rinks).toMatchObject([
      {
        name: 'Cedar Park',
        lat: 43.66,
        lng: -79.4,
        city: 'Toronto',
        region: 'ON',
        country: 'CA',
        timeZone: 'America/Toronto',
        surface: 'ice',
        setting: null,
        access: 'public',
        address: null,
        hours: null,
      },
    ]);
  });

  it.each([
    ['Address', '12 Elm St', { address: '12 Elm St' }],
    ['City', 'Old Toronto', { city: 'Old Toronto' }],
    ['City', 'TORONTO', { city: 'Toronto' }],
    ['Surface', 'Inline', { surface: 'roller' }],
    ['Setting', 'Outdoor', { setting: 'outdoor' }],
    ['Indoor', 'yes', { setting: 'indoor' }],
    ['Type', 'arena', { setting: 'indoor' }],
    ['Access', 'Members only', { access: 'private' }],
    ['Phone', '(416) 555-0123', { phone: '+14165550123' }],
    ['Phone', 'ask at the desk', { phone: null }],
    ['Website', 'example.com', { website: 'https://example.com/' }],
    ['Hours', 'Sa 10:00-12:00', { hours: { sat: [{ openMinute: 600, closeMinute: 720 }] } }],
    ['Amenities', 'Change rooms; lights; sauna', { amenities: ['lights', 'locker_rooms'] }],
    ['Rink is Lit', 'Yes', { amenities: ['lights'] }],
  ])('reads %s "%s"', async (header, value, expected) => {
    const { rinks } = await previewCsv(`Name,Lat,Lng,${header}`, `Cedar,43.66,-79.4,${value}`);

    expect(rinks).toMatchObject([expected]);
  });

  it.each([
    ['Cedar Rink,,-79.4', 'latitude is missing'],
    ['Cedar Rink,43.66,west', 'longitude "west" is not in decimal degrees'],
    ['Cedar Rink,43.66,79.4', 'latitude 43.66, longitude 79.4 is outside the US and Canada'],
    [
      'Cedar Rink,4833,630',
      'latitude 4833, longitude 630 is out of range; expected WGS 84 degrees',
    ],
    ['Cedar Curling Club,43.66,-79.4', 'curling-only venue'],
    ['Cedar Field Hockey Pitch,43.66,-79.4', 'field hockey venue'],
    ['Cedar Rangers Hockey Club,43.66,-79.4', 'not a skating rink'],
    ['Total,43.66,-79.4', 'not a skating rink'],
    ['Cedar Arena Parking Lot,43.66,-79.4', 'not a skating rink'],
  ])('skips "%s" with a reason', async (line, reason) => {
    expect(await previewCsv('Name,Lat,Lng', line)).toEqual({
      rinks: [],
      skippedRows: [{ sourceFile: 'rinks.csv', rowNumber: 2, reason }],
    });
  });

  it('keeps an arena that also has curling', async () => {
    const { rinks } = await previewCsv(buildCsv({ name: 'Cedar Arena and Curling Club' }));

    expect(rinks).toHaveLength(1);
  });

  it('lists the accepted names of a missing coordinate column', async () => {
    await expect(previewCsv('Name,Lng', 'Cedar,-79.4')).rejects.toThrow(
      'No "Latitude" column found. Accepted names: Latitude, Lat, Y.',
    );
  });
});

describe('GeoJSON', () => {
  const ring = [
    [-79.401, 43.659],
    [-79.399, 43.659],
    [-79.399, 43.661],
    [-79.401, 43.659],
  ];

  it.each([
    ['Point', [-79.4, 43.66, 120]],
    ['MultiPoint', [[-79.4, 43.66]]],
    ['Polygon', [ring]],
    ['MultiPolygon', [[ring]]],
  ])('takes the center of a %s', async (type, coordinates) => {
    const { rinks } = await previewFeature({ name: 'Cedar Rink' }, { type, coordinates });

    expect(rinks).toMatchObject([{ lat: 43.66, lng: -79.4 }]);
  });

  it('reads coordinates that are written as text', async () => {
    const geometry = { type: 'Point', coordinates: ['-79.4', '43.66'] };

    const { rinks } = await previewFeature({ name: 'Cedar Rink' }, geometry);

    expect(rinks).toMatchObject([{ lat: 43.66, lng: -79.4 }]);
  });

  it('prefers "Public Name" to "Asset Name"', async () => {
    const properties = { 'Asset Name': 'Cedar Pad', 'Public Name': 'Ada Lund Rink' };

    const { rinks } = await previewFeature(properties, TORONTO_POINT);

    expect(rinks).toMatchObject([{ name: 'Ada Lund Rink' }]);
  });

  it('reads "None" as unknown', async () => {
    const { rinks } = await previewFeature({ name: 'Cedar Rink', Address: 'None' }, TORONTO_POINT);

    expect(rinks).toMatchObject([{ address: null }]);
  });

  it('reads the properties of an OpenStreetMap feature as tags', async () => {
    const tags = { leisure: 'ice_rink', building: 'yes' };

    const { rinks } = await previewFeature(tags, TORONTO_POINT, 'way/42');

    expect(rinks).toMatchObject([{ setting: 'indoor', source: { recordKeys: ['osm:way/42'] } }]);
  });

  it('skips a feature without a geometry', async () => {
    const { skippedRows } = await previewFeature({ name: 'Cedar Rink' }, null);

    expect(skippedRows).toMatchObject([{ rowNumber: 1, reason: 'latitude is missing' }]);
  });

  it('lists the accepted names when no feature has a name property', async () => {
    await expect(previewFeature({ label: 'Cedar Rink' }, TORONTO_POINT)).rejects.toThrow(
      'Accepted names: Name, Public Name',
    );
  });
});
