import { createServer, type IncomingMessage, request, type ServerResponse } from 'node:http';
import path from 'node:path';
import { EMULATOR_HOST, TEST_PORTS, TEST_PROJECT_ID } from './emulatorAddresses';
import { listenOnLoopback } from './loopbackServer';

/** Stands between one app and the Auth and Functions emulators, so that a test can cut it off. */
export class NetworkProxy {
  readonly calledFunctionNames: string[] = [];
  isReachable = true;
  isNextReplyDropped = false;

  private readonly server = createServer((incoming, outgoing) =>
    this.forwardRequest(incoming, outgoing),
  );

  /** Returns the port on which it listens. */
  start(): Promise<number> {
    return listenOnLoopback(this.server);
  }

  stop(): void {
    this.server.close();
    this.server.closeAllConnections();
  }

  private forwardRequest(incoming: IncomingMessage, outgoing: ServerResponse): void {
    if (!this.isReachable) {
      outgoing.destroy();
      return;
    }

    const { url = '/', method, headers } = incoming;
    const isFunctionCall = url.startsWith(`/${TEST_PROJECT_ID}/`);
    const isReplyDropped = isFunctionCall && this.isNextReplyDropped;
    if (isFunctionCall) this.calledFunctionNames.push(path.basename(url));
    if (isReplyDropped) this.isNextReplyDropped = false;

    const port = isFunctionCall ? TEST_PORTS.functions : TEST_PORTS.auth;
    const upstream = request({
      host: EMULATOR_HOST,
      port,
      path: url,
      method,
      headers,
      agent: false,
    });
    upstream.on('error', () => outgoing.destroy());
    upstream.on('response', (reply) => {
      if (isReplyDropped) outgoing.destroy();
      else reply.pipe(outgoing.writeHead(reply.statusCode ?? 502, reply.headers));
    });
    outgoing.on('close', () => upstream.destroy());
    incoming.pipe(upstream);
  }
}
