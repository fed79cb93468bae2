import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createAdminRoutes } from '../adminRoutes';

const CONFIG = {
  hashSecret: 'secret',
  functionsBaseUrl: 'https://functions.example',
  supportEmail: 'support@example.com',
  webApiKey: 'web-key',
  projectId: 'demo-project',
};

const buildDirectory = mkdtempSync(path.join(tmpdir(), 'admin-build-'));
const routes = createAdminRoutes({ getConfig: () => CONFIG }, buildDirectory);

beforeAll(() => {
  mkdirSync(path.join(buildDirectory, 'assets'));
  writeFileSync(path.join(buildDirectory, 'index.html'), '<!doctype html>');
  writeFileSync(path.join(buildDirectory, 'assets/index-a1B_2.js'), 'export {};');
});

afterAll(() => rmSync(buildDirectory, { recursive: true }));

it('redirects to the page, from which relative URLs resolve', async () => {
  const { headers } = await routes.request('/');

  expect(headers.get('Location')).toBe('https://functions.example/web/admin/index.html');
});

it('serves the page with a policy that allows only its own scripts', async () => {
  const response = await routes.request('/index.html');

  expect(await response.text()).toBe('<!doctype html>');
  expect(response.headers.get('Content-Security-Policy')).toContain("default-src 'self';");
});

it('serves an asset with its media type', async () => {
  const { headers } = await routes.request('/assets/index-a1B_2.js');

  expect(headers.get('Content-Type')).toBe('text/javascript; charset=utf-8');
});

it.each(['/assets/missing.js', '/assets/..%2Findex.html'])('answers 404 for %s', async (url) => {
  expect((await routes.request(url)).status).toBe(404);
});

it('publishes only the public configuration', async () => {
  const response = await routes.request('/config.json');

  expect(await response.json()).toEqual({
    apiKey: 'web-key',
    projectId: 'demo-project',
    functionsBaseUrl: 'https://functions.example',
  });
});
