import { once } from 'node:events';
import { createServer } from 'node:net';
import { listenOnLoopback } from '../../../tests/support/loopbackServer';
import { assertPortsFree } from '../prerequisites';

describe('assertPortsFree', () => {
  const server = createServer();

  afterAll(() => once(server.close(), 'close'));

  it('names a busy port and its service', async () => {
    const port = await listenOnLoopback(server);

    await expect(assertPortsFree({ auth: port })).rejects.toThrow(`Port ${port} (auth) is in use.`);
  });
});
