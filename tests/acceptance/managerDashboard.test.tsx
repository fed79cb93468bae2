import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { buildAppPath } from '@fresh-sheet/domain/links/appPaths';
import { getMetricId, type Metric } from '@fresh-sheet/domain/metrics/metric';
import { rebuildDirectoryShards } from '@fresh-sheet/functions/directory/rebuildDirectoryShards';
import { fireEventAsync, screen } from '@testing-library/react-native';
import type { DashboardTab } from '@/screens/manager/ManagerDashboardScreen';
import { db, readData, writeData } from '../support/adminClient';
import { fillField, pressButton, pressByRole, setSwitch } from '../support/interactions';
import { renderApp, type TestApp } from '../support/renderApp';
import { createTestReview } from '../support/testContributions';
import { createTestRink } from '../support/testRinks';
import { createManagerRole, createTestManager, type TestUser } from '../support/testUsers';

const NOW = Date.parse('2027-01-08T17:41-05:00');

let rinkId: string;
let manager: TestUser;

beforeEach(async () => {
  rinkId = (await createTestRink({ photoUrls: ['photo/lobby', 'photo/ice'] })).id;
  manager = await createTestManager(rinkId);
});

function openDashboard(tab: DashboardTab): Promise<TestApp> {
  const path = `${buildAppPath('managerDashboard', rinkId)}?tab=${tab}`;
  return renderApp({ user: manager, path, now: NOW });
}

describe('access', () => {
  it('opens from Profile', async () => {
    await renderApp({ user: manager, path: 'profile' });

    await pressButton('Manager dashboard');

    expect(await screen.findByText('Last 30 days')).toBeVisible();
  });

  it("opens from the manager's own rink", async () => {
    await renderApp({ user: manager, path: buildAppPath('rink', rinkId) });

    await pressButton(/^Manage this rink/);

    expect(await screen.findByText('Last 30 days')).toBeVisible();
  });

  it('switches to another rink of the same manager', async () => {
    const { id } = await createTestRink({ name: 'Birch Arena' });
    await createManagerRole(id, manager.id);
    await rebuildDirectoryShards(db, Date.now());
    await openDashboard('listing');

    await pressButton(/^Manager dashboard/);
    await pressByRole('radio', /Birch Arena/);

    expect(
      await screen.findByRole('button', { name: /^Name and address, Birch Arena/ }),
    ).toBeVisible();
  });

  it('says so when the role is removed while it is open', async () => {
    await openDashboard('overview');
    await screen.findByText('Last 30 days');

    await db.collection(COLLECTIONS.managers).doc(rinkId).delete();

    expect(await screen.findByText("You don't manage this rink")).toBeVisible();
  });
});

describe('overview', () => {
  function writeViews(day: string, count: number): Promise<void> {
    const metric: Metric = { rinkId, kind: 'view', day, count };
    return writeData(COLLECTIONS.metrics, getMetricId(metric), metric);
  }

  it('shows a total with its change from the 30 days before', async () => {
    await writeViews('2026-12-01', 100);
    await writeViews('2027-01-07', 118);

    await openDashboard('overview');

    expect(await screen.findByRole('radio', { name: /^Views, 118, \+18%/ })).toBeVisible();
  });

  it("lets a screen reader step through the chart's days", async () => {
    await writeViews('2027-01-07', 118);
    await openDashboard('overview');
    const chart = await screen.findByRole('adjustable', { name: 'Views per day' });

    await fireEventAsync(chart, 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(chart).toHaveAccessibilityValue({ text: 'Thu, Jan 7: 118' });
  });
});

describe('reviews', () => {
  it("shows a reply in the rink's public reviews", async () => {
    await createTestReview({ rinkId, authorName: 'Maya Chen' });
    const app = await openDashboard('reviews');

    await pressButton('Reply to Maya Chen');
    await fillField('Your reply', 'The showers are fixed.');
    await pressButton('Post reply');
    await screen.findByText("You're all caught up");
    await app.openLink(buildAppPath('reviews', rinkId));

    expect(await screen.findByText('The showers are fixed.')).toBeVisible();
  });

  it('lists a review as waiting again after its reply is removed', async () => {
    await createTestReview({
      rinkId,
      authorName: 'Maya Chen',
      managerReply: 'Thanks.',
      replyAt: NOW,
    });
    await openDashboard('reviews');

    await pressByRole('radio', 'Replied');
    await pressButton('Delete reply to Maya Chen');
    await pressByRole('radio', 'Waiting');

    expect(await screen.findByRole('button', { name: 'Reply to Maya Chen' })).toBeVisible();
  });
});

describe('listing', () => {
  async function saveForm(): Promise<void> {
    await pressButton('Save');
    await screen.findByText('Listing updated');
  }

  it("copies a day's two intervals to a chosen day", async () => {
    await openDashboard('listing');

    await pressButton(/^Hours/);
    await pressButton('Add more hours');
    await pressButton('Copy to other days');
    await pressByRole('checkbox', 'Friday');
    await pressButton('Copy');
    await saveForm();

    const daytime = { openMinute: 540, closeMinute: 1260 };
    const night = { openMinute: 1320, closeMinute: 1380 };
    expect(await readData(COLLECTIONS.rinks, rinkId)).toMatchObject({
      hours: { mon: [daytime, night], thu: [daytime], fri: [daytime, night] },
    });
  });

  it('saves amenities', async () => {
    await openDashboard('listing');

    await pressButton(/^Amenities/);
    await setSwitch('Skate rental', true);
    await saveForm();

    expect(await screen.findByRole('button', { name: 'Amenities, Skate rental' })).toBeVisible();
  });

  it('corrects the time zone', async () => {
    await openDashboard('listing');

    await pressButton(/^Name and address/);
    await pressButton('Time zone: Eastern (Canada)');
    await pressByRole('radio', /Manitoba/);
    await saveForm();

    expect(await readData(COLLECTIONS.rinks, rinkId)).toMatchObject({
      timeZone: 'America/Winnipeg',
      editedFields: ['timeZone'],
    });
  });

  it('keeps a typed phone number when the save fails', async () => {
    const app = await openDashboard('listing');
    await pressButton(/^Phone and website/);
    await fillField('Phone', '416 555 0123');
    await app.setNetwork('offline');

    await pressButton('Save');
    await screen.findByText(/We couldn't reach Fresh Sheet/);

    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('416 555 0123');
  });

  it('adds a photo', async () => {
    await openDashboard('listing');

    await pressButton('Add photo');
    await pressButton('Choose photo');

    expect(await screen.findByRole('button', { name: 'Photo 3 of 3' })).toBeVisible();
  });

  it('adds a photo once on Retry after a lost reply', async () => {
    const app = await openDashboard('listing');
    await pressButton('Add photo');
    app.dropNextReply();

    await pressButton('Choose photo');
    await screen.findByText('Photo added');

    expect((await readData(COLLECTIONS.rinks, rinkId))?.photoUrls).toHaveLength(3);
  });

  it('makes another photo the cover', async () => {
    await openDashboard('listing');

    await pressButton('Photo 2 of 2');
    await pressButton('Make it the cover');
    await screen.findByText('Photo moved');

    expect(await readData(COLLECTIONS.rinks, rinkId)).toMatchObject({
      photoUrls: ['photo/ice', 'photo/lobby'],
    });
  });
});
