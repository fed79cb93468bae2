import { callFunction } from '../callFunction';
import { fetchClockOffsetMs } from '../clockOffset';
import type { FirebaseClient } from '../firebaseClient';

jest.mock('../callFunction', () => ({ callFunction: jest.fn() }));

function measureOffset(times: { sentAt: number; serverTime: number; receivedAt: number }) {
  jest.mocked(callFunction).mockResolvedValue(times.serverTime);
  const now = jest.fn().mockReturnValueOnce(times.sentAt).mockReturnValue(times.receivedAt);
  return fetchClockOffsetMs({} as FirebaseClient, { now });
}

it('returns a negative offset for a clock that is ahead', async () => {
  const offsetMs = await measureOffset({ sentAt: 3_600_000, serverTime: 0, receivedAt: 3_600_400 });

  expect(offsetMs).toBe(-3_600_000);
});

it('ignores an error of under 30 s', async () => {
  expect(await measureOffset({ sentAt: 0, serverTime: 29_000, receivedAt: 400 })).toBe(0);
});

it('rejects a reply that arrives after the app was suspended', async () => {
  const offsetMs = measureOffset({ sentAt: 0, serverTime: 200, receivedAt: 3_600_000 });

  await expect(offsetMs).rejects.toThrow('getServerTime took 3600000 ms');
});
