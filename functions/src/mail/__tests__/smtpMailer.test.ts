import { once } from 'node:events';
import { createServer, type Server } from 'node:net';
import { SECOND_MS } from '@fresh-sheet/domain/time/durations';
import { listenOnLoopback } from '../../../../tests/support/loopbackServer';
import { createSmtpMailer } from '../smtpMailer';

const HOST = '127.0.0.1';
const MESSAGE = { to: 'sam@example.com', subject: 'Code', text: '481906', html: '481906' };

/** Accepts connections and never answers. */
let silentServer: Server;
let port: number;

function sendMessage() {
  return createSmtpMailer(() => ({ host: HOST, port, from: 'codes@example.com' })).send(MESSAGE);
}

beforeEach(async () => {
  silentServer = createServer((socket) => socket.resume());
  port = await listenOnLoopback(silentServer);
});

afterEach(() => {
  jest.useRealTimers();
  silentServer.close();
});

describe('createSmtpMailer', () => {
  it('rejects when the server is down', async () => {
    await once(silentServer.close(), 'close');

    await expect(sendMessage()).rejects.toThrow('ECONNREFUSED');
  });

  it('rejects after 10 s when the server hangs', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const sendError = sendMessage().catch((error) => error);
    await once(silentServer, 'connection');

    await jest.advanceTimersByTimeAsync(10 * SECOND_MS);

    expect(await sendError).toMatchObject({ code: 'ETIMEDOUT' });
  });
});
