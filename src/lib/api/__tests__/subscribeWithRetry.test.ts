import { subscribeWithRetry } from '../subscribeWithRetry';

function startListener() {
  const subscribe = jest.fn((_onError: () => void) => () => {});
  const unsubscribe = subscribeWithRetry(subscribe, () => {});
  return { subscribe, unsubscribe, failListener: () => subscribe.mock.lastCall?.[0]() };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('subscribes again 2 s after the first failure', () => {
  const { subscribe, failListener } = startListener();

  failListener();
  jest.advanceTimersByTime(2000);

  expect(subscribe).toHaveBeenCalledTimes(2);
});

it.each([
  [7999, 2],
  [8000, 3],
])('%i ms after the second failure has subscribed %i times', (elapsedMs, expectedCount) => {
  const { subscribe, failListener } = startListener();
  failListener();
  jest.advanceTimersByTime(2000);

  failListener();
  jest.advanceTimersByTime(elapsedMs);

  expect(subscribe).toHaveBeenCalledTimes(expectedCount);
});

it('does not subscribe again after it is unsubscribed', () => {
  const { subscribe, unsubscribe, failListener } = startListener();
  failListener();

  unsubscribe();
  jest.runAllTimers();

  expect(subscribe).toHaveBeenCalledTimes(1);
});
