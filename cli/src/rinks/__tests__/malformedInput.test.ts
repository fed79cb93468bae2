import { rinkSchema } from '@fresh-sheet/domain/rinks/rink';
import { InputFileError } from '@fresh-sheet/functions/tables/inputFileError';
import fc from 'fast-check';
import { buildCsv, buildNode, type Files, previewFiles } from './fixtures';

const PROPERTY_NAMES =
  'name alt_name sport address city addr:city state tz hours opening_hours phone website amenities access __proto__'.split(
    ' ',
  );

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.stringMatching(/^(Mo|Su|PH|Jan|week|24\/7|\d\d:\d\d|\d|[-+,;" ]){1,8}$/),
  fc.constantFrom('', '"', 'constructor', 'x'.repeat(100_000)),
);
const tagsArbitrary = fc.dictionary(fc.constantFrom(...PROPERTY_NAMES), textArbitrary);

const degreesArbitrary = fc.oneof(fc.integer({ min: -200, max: 200 }), fc.double(), textArbitrary);
const csvArbitrary = fc
  .array(fc.tuple(textArbitrary, degreesArbitrary, degreesArbitrary))
  .map((rows) => ['Name,Lat,Lng', ...rows].join('\n'));

const featureArbitrary = fc.record({
  properties: fc.oneof(
    tagsArbitrary.map((tags) => ({ name: 'Cedar', ...tags })),
    fc.jsonValue(),
  ),
  geometry: fc.record({
    type: fc.constantFrom('Point', 'Polygon'),
    coordinates: fc.oneof(fc.constant([-79.4, 43.66]), fc.jsonValue()),
  }),
});
const elementArbitrary = fc.oneof(
  tagsArbitrary.map((tags) => buildNode(tags)),
  fc.jsonValue(),
);

async function expectValidRinksOrRefusal(files: Files): Promise<void> {
  const { rinks } = await previewFiles(files).catch((error) => {
    if (error instanceof InputFileError) return { rinks: [] };
    throw error;
  });
  expect(rinkSchema.partial().array().safeParse(rinks).error).toBeUndefined();
}

it.each<[string, string, fc.Arbitrary<unknown>]>([
  ['arbitrary text', 'rinks.csv', textArbitrary],
  ['arbitrary text', 'rinks.json', textArbitrary],
  ['arbitrary JSON', 'rinks.json', fc.json()],
  ['arbitrary cells', 'rinks.csv', csvArbitrary],
  ['arbitrary features', 'rinks.geojson', fc.record({ features: fc.array(featureArbitrary) })],
  ['arbitrary elements', 'rinks.json', fc.record({ elements: fc.array(elementArbitrary) })],
])('gives valid rinks or a clear refusal for %s in %s', async (_, fileName, contentArbitrary) => {
  await fc.assert(
    fc.asyncProperty(contentArbitrary, (content) =>
      expectValidRinksOrRefusal({ [fileName]: content }),
    ),
    { seed: 1, numRuns: 60 },
  );
});

it('skips a row with an oversized name', async () => {
  const { skippedRows } = await previewFiles({ 'rinks.csv': buildCsv({ name: 'x'.repeat(121) }) });

  expect(skippedRows).toMatchObject([{ reason: 'name is longer than 120 characters' }]);
});

it('rejects more than 100,000 features', async () => {
  const elements = Array(100_001).fill({ type: 'node', id: 1 });

  await expect(previewFiles({ 'rinks.json': { elements } })).rejects.toThrow('more than 100,000');
});

it('rejects hundreds of rows at one placeholder coordinate', async () => {
  const rows = Array.from({ length: 501 }, (_, index) => ({ name: `Cedar ${index}` }));

  await expect(previewFiles({ 'rinks.csv': buildCsv(...rows) })).rejects.toThrow(
    'More than 500 rows are at or near latitude 44.97, longitude -93.27',
  );
});
