import { DAY_MS, MINUTE_MS } from '@fresh-sheet/domain/time/durations';
import { renderHook } from '@testing-library/react-native';
import { createStore, Provider } from 'jotai';
import { buildReportDraft, buildSubmission } from '@/lib/offline/__tests__/queueFixtures';
import { clockOffsetMsAtom, deviceTimeAtom } from '@/lib/stores/device';
import { useCooldownMessage, useRecordCooldown } from '../useReportCooldown';

const NOW = Date.parse('2027-01-08T12:00Z');

it('keeps a cooldown in place when a wrong phone clock is corrected', () => {
  const store = createStore();
  const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;
  store.set(clockOffsetMsAtom, -DAY_MS);
  const recordCooldown = renderHook(useRecordCooldown, { wrapper }).result.current;
  recordCooldown(buildSubmission(buildReportDraft('s1', { filedAt: NOW + DAY_MS }), 'sent'));

  store.set(clockOffsetMsAtom, 0);
  store.set(deviceTimeAtom, NOW + 10 * MINUTE_MS);

  const { result } = renderHook(() => useCooldownMessage('rink-1'), { wrapper });
  expect(result.current).toMatch(/Try again in 20 min/);
});
