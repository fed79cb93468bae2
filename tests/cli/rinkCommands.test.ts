import { createAdminClient, createIsolatedProjectId } from '../support/adminClient';
import { buildRink } from '../support/builders';
import { runScript } from '../support/runScript';

const RINKS_CSV = 'tests/cli/fixtures/rinks.csv';

async function createProjectWithRink(): Promise<string> {
  const projectId = createIsolatedProjectId();
  const rink = buildRink({ name: 'Cedar Park Rink' });
  await createAdminClient(projectId).doc(`rinks/${rink.id}`).set(rink);
  return projectId;
}

it('import:rinks --dry-run --json prints nothing but JSON', () => {
  const { stdout } = runScript('import:rinks', [RINKS_CSV, '--dry-run', '--json']);

  expect(JSON.parse(stdout)).toMatchObject({
    rinks: [
      { name: 'Cedar Park Rink', city: 'Toronto' },
      { name: 'Aréna Émile-Roy', city: 'Lévis' },
    ],
    skippedRows: [{ sourceFile: RINKS_CSV, rowNumber: 4, reason: 'curling-only venue' }],
  });
});

it('import:rinks prints each skipped row and the totals', () => {
  const { stdout } = runScript('import:rinks', [RINKS_CSV, '--project', createIsolatedProjectId()]);

  expect(stdout.trim().split('\n')).toEqual([
    'Skipped tests/cli/fixtures/rinks.csv row 4: curling-only venue',
    '1 row skipped.',
    'Rinks: 2 created, 0 updated, 0 unchanged.',
  ]);
});

it('import:rinks fails with one line that names a faulty file', () => {
  expect(runScript('import:rinks', ['package.json', '--dry-run'])).toMatchObject({
    status: 1,
    stderr:
      'error: package.json: Expected Overpass JSON with "elements" or GeoJSON with "features".\n',
  });
});

it('export:rinks prints GeoJSON', async () => {
  const { stdout } = runScript('export:rinks', ['--project', await createProjectWithRink()]);

  expect(JSON.parse(stdout)).toMatchObject({
    type: 'FeatureCollection',
    features: [{ properties: { name: 'Cedar Park Rink' } }],
  });
});

it('rebuild:read-models puts a stored rink in the directory', async () => {
  const { stdout } = runScript('rebuild:read-models', ['--project', await createProjectWithRink()]);

  expect(stdout).toContain('Directory shards: 1 rink');
});
