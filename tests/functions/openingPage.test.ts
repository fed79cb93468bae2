import type { Opening } from '@fresh-sheet/domain/openings/opening';
import { createWebApp } from '@fresh-sheet/functions/web/createWebApp';
import { resetIsolatedDb } from '../support/isolatedDb';
import { createTestContext, type TestServerContext } from '../support/serverContext';
import { createTestOpening } from '../support/testOpenings';

let context: TestServerContext;

beforeEach(async () => {
  context = createTestContext({ db: await resetIsolatedDb() });
  context.clock.set(Date.parse('2027-01-08T19:00-05:00'));
});

async function requestPage(overrides: Partial<Opening>): Promise<Response> {
  const startsAt = Date.parse('2027-01-08T21:15-05:00');
  const { id } = await createTestOpening({ startsAt, ...overrides }, [], context.db);
  return createWebApp(context).request(`/openings/${id}`);
}

it('describes the game', async () => {
  const html = await (await requestPage({ id: 'game' })).text();

  expect(html).toContain('Fri, Jan 8, 9:15 PM · Cedar Park Rink · 1 spot');
});

it('links to the app', async () => {
  const html = await (await requestPage({ id: 'game' })).text();

  expect(html).toContain('href="freshsheet://openings/game"');
});

it("shows neither the poster's name nor anything that they typed", async () => {
  const response = await requestPage({
    teamName: "Bergeron's team",
    cost: 'Pay luc@example.com',
    note: 'Call 416-555-0142',
  });

  expect(response.status).toBe(200);
  expect(await response.text()).not.toMatch(/Bergeron|luc@|555-0142/);
});

it('says that a game was cancelled', async () => {
  const response = await requestPage({ status: 'cancelled' });

  expect(await response.text()).toContain('This game was cancelled.');
});

it('answers 404 for a hidden opening', async () => {
  expect((await requestPage({ isHidden: true })).status).toBe(404);
});
