import { createServer } from 'node:net';
import { listenOnLoopback } from '../../../../tests/support/loopbackServer';
import { runWithDatabase } from '../database';

const server = createServer((socket) => socket.once('data', () => socket.destroy()));

afterAll(() => {
  server.close();
});

it('says how to start the emulator when nothing answers at its address', async () => {
  const emulatorHost = `127.0.0.1:${await listenOnLoopback(server)}`;
  process.env.FIRESTORE_EMULATOR_HOST = emulatorHost;

  await expect(runWithDatabase({ project: 'demo-test' }, jest.fn())).rejects.toThrow(
    `no Firestore emulator at ${emulatorHost}. Start "npm run dev", or pass --project <id>.`,
  );
});
