import { z } from 'zod';
import { silenceFunctionLogs } from '../../../../tests/support/silenceFunctionLogs';
import { createWriteTrigger } from '../triggers';

function runFailingTrigger(error: unknown): Promise<unknown> {
  const trigger = createWriteTrigger('reports', () => Promise.reject(error));
  return trigger.run({ id: 'event-1', data: {} } as never);
}

describe('a trigger whose handler fails', () => {
  it('rejects, so that it is retried', async () => {
    await expect(runFailingTrigger(new Error('unavailable'))).rejects.toThrow('unavailable');
  });

  it('is not retried when the cause is a malformed document', async () => {
    silenceFunctionLogs();
    const { error } = z.string().safeParse(null);

    await expect(runFailingTrigger(error)).resolves.toBeUndefined();
  });
});
