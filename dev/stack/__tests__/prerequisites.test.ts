import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { assertPortsFree } from '../prerequisites';

describe('assertPortsFree', () => {
  const server = createServer();
  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => once(server.close(), 'close'));

  it('names a busy port and its service', async () => {
    const { port } = server.address() as AddressInfo;

    await expect(assertPortsFree({ auth: port })).rejects.toThrow(`Port ${port} (auth) is in use.`);
  });
});
