import fc from 'fast-check';

const EDGE_TEXTS = [
  '',
  ' ',
  '\0',
  '\ud800',
  '\r\nBcc: x',
  '..',
  'a/b',
  '__proto__',
  'constructor',
  '<b>',
  '0000-01-01',
  '2027-02-30',
  '2099-12-31',
  '9999-12-31',
  'a'.repeat(200),
  '🏒'.repeat(250),
  'a'.repeat(1_100_000),
];
const EDGE_NUMBERS = [-1e308, -180, -90, -1, 0, 0.5, 90, 180, 1439, 7e12, 2 ** 53];

/** Any JSON value, weighted toward those at or beyond a limit of a field or of Firestore. */
const malformedValueArbitrary = fc.oneof(
  fc.constantFrom<unknown>(undefined, null, true, [], {}, Array(1000).fill('a')),
  fc.constantFrom<unknown>(...EDGE_TEXTS, ...EDGE_NUMBERS),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Values of the same type as `value`, which are the most likely to pass validation. */
function createSameTypeArbitrary(value: unknown): fc.Arbitrary<unknown> {
  if (typeof value === 'number') return fc.constantFrom(...EDGE_NUMBERS);
  if (typeof value !== 'string') return malformedValueArbitrary;
  return fc.constantFrom(...EDGE_TEXTS.flatMap((text) => [text, value + text]));
}

function replaceField(parent: object, key: string, value: unknown): object {
  return Object.assign(structuredClone(parent), { [key]: value });
}

/** Returns, for each field of `parent` at any depth, an arbitrary that replaces only that field. */
function listFieldMutations(parent: unknown): fc.Arbitrary<object>[] {
  if (typeof parent !== 'object' || parent === null) return [];
  return Object.entries(parent).flatMap(([key, value]) => {
    const valueArbitrary = fc.oneof(malformedValueArbitrary, createSameTypeArbitrary(value));
    return [valueArbitrary, ...listFieldMutations(value)].map((arbitrary) =>
      arbitrary.map((mutatedValue) => replaceField(parent, key, mutatedValue)),
    );
  });
}

function listMutations(request: object): fc.Arbitrary<unknown>[] {
  return [malformedValueArbitrary, ...listFieldMutations(request)];
}

/** Counts the parts of `request` that can be replaced: each field at any depth, and the whole. */
export function countMutableParts(request: object): number {
  return listMutations(request).length;
}

/** Replaces the part at `partIndex`. Equal seeds give equal mutations. */
export function mutateRequest(request: object, partIndex: number, seed: number): unknown {
  const arbitrary = listMutations(request)[partIndex];
  if (!arbitrary) throw new Error(`partIndex ${partIndex} is out of range`);
  const [mutatedRequest = null] = fc.sample(arbitrary, { seed, numRuns: 1, unbiased: true });
  // A request travels as JSON, in which an undefined field is a missing one.
  return JSON.parse(JSON.stringify(mutatedRequest));
}
