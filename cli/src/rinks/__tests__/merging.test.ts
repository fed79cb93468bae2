import fc from 'fast-check';
import {
  buildCsv,
  buildNode,
  buildWay,
  type Files,
  previewElements,
  previewFiles,
} from './fixtures';

async function listNames(files: Files): Promise<string[]> {
  const { rinks } = await previewFiles(files);
  return rinks.map((rink) => rink.name).sort();
}

describe('within one file', () => {
  it('merges a building with the sheets inside it', async () => {
    const { rinks } = await previewElements([
      buildNode({ name: 'Rink 1' }, -140),
      buildNode({ name: 'Lund Arena' }, 140),
      buildWay({ leisure: 'sports_centre', sport: 'ice_hockey', name: 'Cedar Iceplex' }, 150),
    ]);

    expect(rinks).toMatchObject([{ name: 'Cedar Iceplex', alternateNames: ['Lund Arena'] }]);
  });

  it('merges numbered sheets under their common name', async () => {
    const csv = buildCsv({ name: 'Cedar Rink (1)' }, { name: 'Cedar Rink (2)', offsetM: 60 });

    expect(await listNames({ 'a.csv': csv })).toEqual(['Cedar Rink']);
  });

  it('merges unnamed sheets that lie side by side', async () => {
    const { rinks } = await previewElements([buildNode({}), buildNode({}, 50)]);

    expect(rinks).toHaveLength(1);
  });

  it('keeps two differently named rinks at one coordinate apart', async () => {
    const csv = buildCsv({ name: 'Birch Arena' }, { name: 'Cedar Arena' });

    expect(await listNames({ 'a.csv': csv })).toEqual(['Birch Arena', 'Cedar Arena']);
  });

  it('does not chain two named rinks through an unnamed sheet', async () => {
    const csv = buildCsv(
      { name: 'Birch Rink' },
      { name: '', offsetM: 40 },
      { name: 'Cedar Rink', offsetM: 100 },
    );

    expect(await listNames({ 'a.csv': csv })).toEqual(['Birch Rink', 'Cedar Rink']);
  });

  it('keeps an outdoor sheet apart from an unnamed one inside a building', async () => {
    const { rinks } = await previewElements(
      [buildNode({}), buildNode({ seasonal: 'yes' }, 60)],
      [buildWay({ name: 'Cedar Fieldhouse', building: 'yes' }, 30)],
    );

    expect(rinks.map((rink) => rink.setting)).toEqual(['indoor', 'outdoor']);
  });

  it.each(['Cedar Outdoor Rink', 'Cedar Roller Rink'])(
    'keeps "%s" apart from the ice arena beside it',
    async (name) => {
      const csv = buildCsv({ name: 'Cedar Arena' }, { name, offsetM: 60 });

      expect(await listNames({ 'a.csv': csv })).toEqual(['Cedar Arena', name]);
    },
  );
});

describe('across files', () => {
  it.each([
    ['Lund Rink', 14, 1],
    ['Lund Rink', 16, 2],
    ['Cedar Park Ice Rink', 250, 1],
    ['Cedar Rink', 1000, 2],
  ])('counts "Cedar Rink" and "%s" %d m away as %d', async (name, offsetM, expectedCount) => {
    const names = await listNames({
      'a.csv': buildCsv({ name: 'Cedar Rink' }),
      'b.csv': buildCsv({ name, offsetM }),
    });

    expect(names).toHaveLength(expectedCount);
  });

  it('combines the names and details of merged records', async () => {
    const { rinks } = await previewFiles({
      'a.csv': buildCsv({ name: 'Lund Rink', setting: 'outdoor' }),
      'b.csv': buildCsv({ name: 'Cedar Park', address: '12 Elm St' }),
    });

    expect(rinks).toMatchObject([
      {
        name: 'Cedar Park',
        alternateNames: ['Lund Rink'],
        address: '12 Elm St',
        setting: 'outdoor',
      },
    ]);
  });

  it('keeps two rinks at one coordinate apart when another file lists one of them', async () => {
    const names = await listNames({
      'a.csv': buildCsv({ name: 'Birch Arena' }, { name: 'Cedar Arena' }),
      'b.csv': buildCsv({ name: 'Cedar Arena' }),
    });

    expect(names).toEqual(['Birch Arena', 'Cedar Arena']);
  });

  it('gives the same rinks when files and rows are in reverse order', async () => {
    const rowsArbitrary = fc.array(
      fc.record({
        name: fc.constantFrom('', 'Rink 1', 'Cedar Rink', 'Cedar Park', 'Birch Arena', 'Elm Rink'),
        offsetM: fc.constantFrom(0, 10, 20, 100, 200, 400),
        setting: fc.constantFrom('', 'indoor', 'outdoor'),
      }),
    );

    await fc.assert(
      fc.asyncProperty(rowsArbitrary, rowsArbitrary, async (firstRows, secondRows) => {
        const forward = await previewFiles({
          'a.csv': buildCsv(...firstRows),
          'b.csv': buildCsv(...secondRows),
        });
        const reversed = await previewFiles({
          'b.csv': buildCsv(...secondRows.toReversed()),
          'a.csv': buildCsv(...firstRows.toReversed()),
        });

        expect(new Set(reversed.rinks)).toEqual(new Set(forward.rinks));
      }),
      { seed: 1 },
    );
  });
});

describe('a copy with wrong coordinates', () => {
  const name = 'Ada Lund Arena';
  const original = { name, address: '12 Elm St' };
  const copy = { name, offsetM: 3000 };
  const files = {
    'city.csv': buildCsv(original),
    'parks.csv': buildCsv({ name }),
    'state.csv': buildCsv(copy),
  };

  it('joins the rink whose position two files agree on', async () => {
    const { rinks } = await previewFiles(files);

    expect(rinks).toMatchObject([{ name, lat: 44.97 }]);
  });

  it.each<[string, Files]>([
    ['only one file gives the other position', { 'parks.csv': buildCsv() }],
    ['it is in another town', { 'state.csv': buildCsv({ name, offsetM: 100_000 }) }],
    ['it has its own address', { 'state.csv': buildCsv({ ...copy, address: '9 Oak St' }) }],
    ['it has another setting', { 'state.csv': buildCsv({ ...copy, setting: 'outdoor' }) }],
  ])('stays apart when %s', async (_, changedFiles) => {
    expect(await listNames({ ...files, ...changedFiles })).toHaveLength(2);
  });

  it('stays apart when a third rink has the name', async () => {
    const stateCsv = buildCsv(copy, { name, offsetM: 100_000 });

    expect(await listNames({ ...files, 'state.csv': stateCsv })).toHaveLength(3);
  });

  it.each(['Cedar Park', 'Veterans Memorial Rink'])(
    'stays apart under the common name "%s"',
    async (commonName) => {
      const names = await listNames({
        'city.csv': buildCsv({ ...original, name: commonName }),
        'parks.csv': buildCsv({ name: commonName }),
        'state.csv': buildCsv({ ...copy, name: commonName }),
      });

      expect(names).toHaveLength(2);
    },
  );
});
