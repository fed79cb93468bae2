import { randomUUID } from 'node:crypto';
import type { DeviceEventKind } from '@fresh-sheet/domain/metrics/metricContracts';
import { DAY_MS } from '@fresh-sheet/domain/time/durations';
import { recordFavoriteEvent } from '@fresh-sheet/functions/metrics/recordFavoriteEvent';
import { recordRinkEvent } from '@fresh-sheet/functions/metrics/recordRinkEvent';
import { rollUpMetrics } from '@fresh-sheet/functions/metrics/rollUpMetrics';
import { buildRink } from '../support/builders';
import { resetIsolatedDb } from '../support/isolatedDb';
import { createTestContext, type TestServerContext } from '../support/serverContext';

/** 21:00 on January 8 in Toronto. */
const NOW = Date.parse('2027-01-09T02:00Z');
const DEVICE_ID = randomUUID();

let context: TestServerContext;

function recordGuestEvent(
  kind: DeviceEventKind,
  deviceId: string,
  ipAddress = '192.0.2.1',
): Promise<null> {
  return recordRinkEvent(context, { uid: null, ipAddress }, { rinkId: 'r1', kind, deviceId });
}

/** Runs the roll-up and returns each count by its metric's document id. */
async function rollUpCounts(): Promise<Record<string, number>> {
  await rollUpMetrics(context.db);
  const { docs: metrics } = await context.db.collection('metrics').get();
  return Object.fromEntries(metrics.map((metric) => [metric.id, metric.get('count')]));
}

beforeEach(async () => {
  context = createTestContext({ db: await resetIsolatedDb() });
  context.clock.set(NOW);
  await context.db.doc('rinks/r1').set(buildRink({ id: 'r1' }));
});

describe('recordRinkEvent', () => {
  it("counts a device once per kind on the rink's local day", async () => {
    await recordGuestEvent('view', DEVICE_ID);
    await recordGuestEvent('view', DEVICE_ID);
    await recordGuestEvent('directions', DEVICE_ID);

    expect(await rollUpCounts()).toEqual({
      'r1_2027-01-08_view': 1,
      'r1_2027-01-08_directions': 1,
    });
  });

  it('ignores a repeat that arrives after the roll-up', async () => {
    await recordGuestEvent('view', DEVICE_ID);
    await rollUpCounts();

    await recordGuestEvent('view', DEVICE_ID);

    expect(await rollUpCounts()).toEqual({ 'r1_2027-01-08_view': 1 });
  });

  it('counts the device again on the next day', async () => {
    await recordGuestEvent('view', DEVICE_ID);
    context.clock.advance(DAY_MS);

    await recordGuestEvent('view', DEVICE_ID);

    expect(await rollUpCounts()).toEqual({ 'r1_2027-01-08_view': 1, 'r1_2027-01-09_view': 1 });
  });

  describe('after 40 events from one IP address in a day', () => {
    beforeEach(async () => {
      for (let eventIndex = 0; eventIndex < 40; eventIndex++) {
        await recordGuestEvent('view', randomUUID());
      }
    });

    it('refuses that address', async () => {
      await expect(recordGuestEvent('view', randomUUID())).rejects.toMatchObject({
        details: { errorCode: 'rate_limited' },
      });
    });

    it('accepts another address', async () => {
      await expect(recordGuestEvent('view', randomUUID(), '192.0.2.2')).resolves.toBeNull();
    });
  });

  it('counts the addresses of one IPv6 network against one limit', async () => {
    await recordGuestEvent('view', randomUUID(), '2001:db8::1');
    await recordGuestEvent('view', randomUUID(), '2001:db8::2');

    const { docs: limits } = await context.db.collection('rateLimits').get();
    expect(limits.map((limit) => limit.get('useTimes'))).toEqual([[NOW, NOW]]);
  });

  it('stores nothing about the device in the event', async () => {
    await recordGuestEvent('view', DEVICE_ID);

    const { docs: events } = await context.db.collection('metricEvents').get();
    expect(events.map((event) => Object.keys(event.data()).sort())).toEqual([
      ['day', 'deleteAt', 'isRolledUp', 'kind', 'rinkId'],
    ]);
  });

  it('refuses a hidden rink', async () => {
    await context.db.doc('rinks/r1').update({ status: 'hidden' });

    await expect(recordGuestEvent('view', DEVICE_ID)).rejects.toMatchObject({
      details: { errorCode: 'rink_not_found' },
    });
  });
});

describe('recordFavoriteEvent', () => {
  it('counts a user once a day, however often the favorite is created', async () => {
    await recordFavoriteEvent(context, { userId: 'u1', rinkId: 'r1', createdAt: NOW });
    await recordFavoriteEvent(context, { userId: 'u1', rinkId: 'r1', createdAt: NOW + 1000 });
    await recordFavoriteEvent(context, { userId: 'u2', rinkId: 'r1', createdAt: NOW });

    expect(await rollUpCounts()).toEqual({ 'r1_2027-01-08_favorite': 2 });
  });

  it('ignores a favorite of a deleted rink', async () => {
    await recordFavoriteEvent(context, { userId: 'u1', rinkId: 'deleted', createdAt: NOW });

    expect(await rollUpCounts()).toEqual({});
  });
});

describe('rollUpMetrics', () => {
  it('adds only new events to an existing count', async () => {
    await recordGuestEvent('view', randomUUID());
    await rollUpCounts();

    await recordGuestEvent('view', randomUUID());

    expect(await rollUpCounts()).toEqual({ 'r1_2027-01-08_view': 2 });
  });

  it('counts more events than fit in one page', async () => {
    const event = { rinkId: 'r1', kind: 'view', day: '2027-01-08', isRolledUp: false };
    const batch = context.db.batch();
    for (let eventIndex = 0; eventIndex < 260; eventIndex++) {
      batch.create(context.db.collection('metricEvents').doc(), event);
    }
    await batch.commit();

    expect(await rollUpCounts()).toEqual({ 'r1_2027-01-08_view': 260 });
  });

  it('skips a malformed event', async () => {
    await context.db.collection('metricEvents').add({ kind: 'unknown', isRolledUp: false });
    await recordGuestEvent('view', DEVICE_ID);

    expect(await rollUpCounts()).toEqual({ 'r1_2027-01-08_view': 1 });
  });
});
