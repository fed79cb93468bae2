import { MINUTE_MS } from '@fresh-sheet/domain/time/durations';
import { ListenerPool } from '../listenerPool';
import type { LiveObserver } from '../liveSource';

function createFakeSource(id = 'source') {
  const observers = new Set<LiveObserver<string>>();
  return {
    observers,
    queryKey: [id],
    fetch: async () => 'data',
    subscribe(observer: LiveObserver<string>) {
      observers.add(observer);
      return () => observers.delete(observer);
    },
  };
}

let pool: ListenerPool;

function subscribeAndUnsubscribe(source: ReturnType<typeof createFakeSource>) {
  const observer = { onData: jest.fn(), onInterruption: jest.fn() };
  const unsubscribe = pool.subscribe(source, observer);
  unsubscribe();
  return observer;
}

beforeEach(() => {
  jest.useFakeTimers();
  pool = new ListenerPool();
  pool.enable();
});

afterEach(() => jest.useRealTimers());

it('keeps one listener attached after its subscribers have unsubscribed', () => {
  const source = createFakeSource();

  subscribeAndUnsubscribe(source);
  subscribeAndUnsubscribe(source);

  expect(source.observers.size).toBe(1);
});

it('sends no data to a subscriber that has unsubscribed', () => {
  const source = createFakeSource();
  const observer = subscribeAndUnsubscribe(source);

  for (const { onData } of source.observers) onData('data');

  expect(observer.onData).not.toHaveBeenCalled();
});

it('detaches an idle listener after 5 minutes', () => {
  const source = createFakeSource();
  subscribeAndUnsubscribe(source);

  jest.advanceTimersByTime(5 * MINUTE_MS);

  expect(source.observers.size).toBe(0);
});

it('detaches an idle listener that is interrupted', () => {
  const source = createFakeSource();
  subscribeAndUnsubscribe(source);

  for (const { onInterruption } of source.observers) onInterruption();

  expect(source.observers.size).toBe(0);
});

it('detaches the oldest of 51 idle listeners', () => {
  const sources = Array.from({ length: 51 }, (_, index) => createFakeSource(`source-${index}`));

  for (const source of sources) subscribeAndUnsubscribe(source);

  expect(sources.slice(0, 2).map(({ observers }) => observers.size)).toEqual([0, 1]);
});

it('detaches idle listeners when it is disabled', () => {
  const source = createFakeSource();
  subscribeAndUnsubscribe(source);

  pool.disable();

  expect(source.observers.size).toBe(0);
});

it('keeps no listener while it is disabled', () => {
  const source = createFakeSource();
  pool.disable();

  subscribeAndUnsubscribe(source);

  expect(source.observers.size).toBe(0);
});
