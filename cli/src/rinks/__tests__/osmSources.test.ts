import { buildNode, buildWay, previewElements, previewFiles } from './fixtures';

describe('tags', () => {
  it.each<[Record<string, string>, object]>([
    [{ building: 'yes', seasonal: 'yes' }, { setting: 'indoor' }],
    [{ building: 'roof' }, { setting: 'outdoor' }],
    [{ seasonal: 'winter' }, { setting: 'outdoor' }],
    [
      { seasonal: 'winter', opening_hours: '10:00-22:00' },
      { hours: null, hoursNote: 'In season: 10:00 AM–10:00 PM' },
    ],
    [{ name: 'Cedar Arena' }, { setting: 'indoor' }],
    [{ name: 'Cedar Outdoor Arena' }, { setting: 'outdoor' }],
    [{ name: 'Cedar Park Rink' }, { setting: null }],
    [{ leisure: 'pitch', sport: 'roller_hockey' }, { surface: 'roller' }],
    [{ name: 'Cedar Roller Rink' }, { surface: 'roller' }],
    [{ name: 'Cedar Skateland' }, { surface: 'roller' }],
    [{ name: 'Cedar Skateland', sport: 'ice_skating' }, { surface: 'ice' }],
    [{ name: 'Cedar Ice Arena', sport: 'curling' }, { surface: 'ice' }],
    [{ 'addr:street': '100' }, { address: null }],
    [{ sport: 'curling;ice_hockey' }, { surface: 'ice' }],
    [{ leisure: 'sports_centre', sport: 'hockey', name: 'Cedar Arena' }, { surface: 'ice' }],
    [{ name: 'Cedar Club', access: 'private' }, { access: 'private' }],
    [{ access: 'customers' }, { access: 'public' }],
    [{ 'addr:housenumber': '12', 'addr:street': 'Elm Street' }, { address: '12 Elm Street' }],
    [{ lit: 'yes', wheelchair: 'limited' }, { amenities: ['lights'] }],
    [{ phone: '+1 612-555-0123;+1 612-555-0124' }, { phone: '+16125550123' }],
    [{ name: 'Cedar Rink', old_name: 'Birch Rink' }, { alternateNames: ['Birch Rink'] }],
  ])('reads %j as %j', async (tags, expected) => {
    const { rinks } = await previewElements([buildNode(tags)]);

    expect(rinks).toMatchObject([expected]);
  });

  it.each<[Record<string, string>, string]>([
    [{ sport: 'curling' }, 'curling-only venue'],
    [{ name: 'Cedar Curling Club' }, 'curling-only venue'],
    [{ leisure: 'pitch', sport: 'field_hockey' }, 'field hockey venue'],
    [{ leisure: 'sports_centre', sport: 'skating', name: 'Elm Skate Park' }, 'not a skating rink'],
    [{ operational_status: 'closed' }, 'closed or not yet built'],
    [{ access: 'private' }, 'unnamed private rink'],
  ])('skips %j as "%s"', async (tags, reason) => {
    const { skippedRows } = await previewElements([buildNode(tags)]);

    expect(skippedRows).toEqual([{ sourceFile: 'osm.json', rowNumber: 1, reason }]);
  });

  it.each([
    ['roller', 'Florida', { minlat: 28.5, minlon: -81.4, maxlat: 28.5005, maxlon: -81.3995 }],
    ['ice', 'Minnesota', { minlat: 45, minlon: -93, maxlat: 45.0005, maxlon: -92.9995 }],
  ])('reads an unnamed court without a building as %s in %s', async (surface, _, bounds) => {
    const way = { type: 'way', id: 1, bounds, tags: { leisure: 'ice_rink' } };

    expect((await previewElements([way])).rinks).toMatchObject([{ surface }]);
  });

  it('credits OpenStreetMap', async () => {
    const { rinks } = await previewElements([buildNode({})]);

    expect(rinks[0]?.source?.credits).toEqual([
      { text: '© OpenStreetMap contributors', url: 'https://www.openstreetmap.org/copyright' },
    ]);
  });
});

describe('replies', () => {
  it.each([
    { center: { lat: 45, lon: -93 } },
    { bounds: { minlat: 44.999, minlon: -93.001, maxlat: 45.001, maxlon: -92.999 } },
  ])('locates a way that has only %j', async (position) => {
    const way = { type: 'way', id: 1, tags: { leisure: 'ice_rink' }, ...position };

    const { rinks } = await previewElements([way]);

    expect(rinks).toMatchObject([{ lat: 45, lng: -93 }]);
  });

  it('skips only the malformed element', async () => {
    expect(await previewElements([buildNode({ name: 'Cedar Rink' }), 42])).toMatchObject({
      rinks: [{ name: 'Cedar Rink' }],
      skippedRows: [{ rowNumber: 2, reason: 'malformed element or feature' }],
    });
  });

  it('rejects a reply that the server cut short', async () => {
    const reply = { elements: [], remark: 'runtime error: Query timed out' };

    await expect(previewFiles({ 'osm.json': reply })).rejects.toThrow('reply is incomplete');
  });
});

describe('an unnamed rink', () => {
  const park = buildWay({ leisure: 'park', name: 'Cedar Park' }, 400);
  const building = buildWay({ building: 'yes', name: 'Lund Fieldhouse' }, 50);

  it('takes the name of the smallest enclosing place', async () => {
    const { rinks } = await previewElements([buildNode({})], [park, building]);

    expect(rinks).toMatchObject([{ name: 'Lund Fieldhouse' }]);
  });

  it('is indoor inside a building', async () => {
    const { rinks } = await previewElements([buildNode({})], [building]);

    expect(rinks).toMatchObject([{ setting: 'indoor' }]);
  });

  it('is named after its town outside every place', async () => {
    const { rinks } = await previewElements([buildNode({ name: 'Rink 1' }, 450)], [park]);

    expect(rinks).toMatchObject([{ name: 'Minneapolis Ice Rink' }]);
  });

  it('is skipped inside a curling club', async () => {
    const club = buildWay({ building: 'yes', name: 'Cedar Curling Club' }, 50);

    const { skippedRows } = await previewElements([buildNode({})], [club]);

    expect(skippedRows).toMatchObject([{ reason: 'curling-only venue' }]);
  });
});
