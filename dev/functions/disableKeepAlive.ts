import { subscribe } from 'node:diagnostics_channel';
import type { ServerResponse } from 'node:http';

/**
 * The emulator tells its shared process over IPC which function the next request is for. On a
 * reused connection the request can arrive before that message, and run the previous function.
 */
export function disableKeepAlive(): void {
  subscribe('http.server.request.start', (message) => {
    (message as { response: ServerResponse }).response.setHeader('Connection', 'close');
  });
}
