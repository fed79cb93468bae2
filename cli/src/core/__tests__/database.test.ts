import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { runWithDatabase } from '../database';

const server = createServer((socket) => socket.once('data', () => socket.destroy()));

afterAll(() => {
  server.close();
});

it('says how to start the emulator when nothing answers at its address', async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const emulatorHost = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  process.env.FIRESTORE_EMULATOR_HOST = emulatorHost;

  await expect(runWithDatabase({ project: 'demo-test' }, jest.fn())).rejects.toThrow(
    `no Firestore emulator at ${emulatorHost}. Start "npm run dev", or pass --project <id>.`,
  );
});
