import { generateKeyPairSync } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { createSecureServer } from 'node:http2';
import { Agent } from 'node:https';
import type { Socket } from 'node:net';
import { json as readJson } from 'node:stream/consumers';
import { connect as connectTls } from 'node:tls';
import type { ServerContext } from '@fresh-sheet/functions/core/serverContext';
import { createApnsSender } from '@fresh-sheet/functions/push/apnsSender';
import { createFcmSender } from '@fresh-sheet/functions/push/fcmSender';
import type { PushSender } from '@fresh-sheet/functions/push/pushSender';
import { initializeApp } from 'firebase-admin/app';
import { getMessaging } from 'firebase-admin/messaging';
import { generate as generateCertificate } from 'selfsigned';
import { createUniqueId } from './builders';
import { listenOnLoopback } from './loopbackServer';

const HOST = '127.0.0.1';
const IP_ADDRESS_ALT_NAME_TYPE = 7;

export interface PushResponse {
  status: number;
  body: object;
}

const SUCCESS_RESPONSE: PushResponse = { status: 200, body: { name: 'messages/1' } };

/** A TLS server on the loopback address that records requests and gives scripted responses. */
export interface LocalPushService {
  port: number;
  certificate: string;
  requests: { path: string; headers: IncomingHttpHeaders; body: unknown }[];
  /** Each request takes the first one. Null never answers. When none is left, requests succeed. */
  nextResponses: (PushResponse | null)[];
  stop(): void;
}

export async function startLocalPushService(): Promise<LocalPushService> {
  const { cert, private: key } = await generateCertificate([{ name: 'commonName', value: HOST }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [
      { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_ALT_NAME_TYPE, ip: HOST }] },
    ],
  });
  const requests: LocalPushService['requests'] = [];
  const nextResponses: LocalPushService['nextResponses'] = [];
  const sockets: Socket[] = [];

  const server = createSecureServer({ cert, key, allowHTTP1: true }, async (request, response) => {
    requests.push({ path: request.url, headers: request.headers, body: await readJson(request) });
    const [nextResponse = SUCCESS_RESPONSE] = nextResponses.splice(0, 1);
    if (!nextResponse) return;
    response.writeHead(nextResponse.status, { 'content-type': 'application/json' });
    response.end(JSON.stringify(nextResponse.body));
  });
  server.on('connection', (socket) => sockets.push(socket));
  const port = await listenOnLoopback(server);

  function stopServer(): void {
    server.close();
    for (const socket of sockets) socket.destroy();
  }

  return { port, certificate: cert, requests, nextResponses, stop: stopServer };
}

/** The Admin SDK has no option for the FCM host, so its agent connects to `service` instead. */
export function createLocalFcmSender(
  { port, certificate }: LocalPushService,
  clock: ServerContext['clock'],
): PushSender {
  const httpAgent = new Agent();
  httpAgent.createConnection = (): Socket => connectTls({ host: HOST, port, ca: certificate });
  const credential = {
    getAccessToken: async () => ({ access_token: 'test-access-token', expires_in: 3600 }),
  };
  const app = initializeApp(
    { projectId: 'demo-push', credential, httpAgent },
    createUniqueId('app'),
  );
  return createFcmSender(getMessaging(app), clock);
}

export function createLocalApnsSender({ port, certificate }: LocalPushService): PushSender {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const key = privateKey.export({ type: 'pkcs8', format: 'pem' });
  return createApnsSender(() => ({
    bundleId: 'app.freshsheet.mobile',
    providerOptions: {
      token: { key, keyId: 'KEY1234567', teamId: 'TEAM123456' },
      address: `${HOST}:${port}`,
      port,
      ca: [certificate],
    },
  }));
}
