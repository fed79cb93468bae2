import type { ServerResponse } from 'node:http';
import { getRequestListener } from '@hono/node-server';
import type { Request } from 'firebase-functions/https';
import { getIpAddress } from '../core/ipAddress';
import type { ServerContext } from '../core/serverContext';
import { createWebApp } from './createWebApp';

export type WebRequestHandler = (request: Request, response: ServerResponse) => Promise<void>;

/** Adapts the site, which uses the Fetch API, to the Node request of a Cloud Function. */
export function createRequestHandler(context: ServerContext): WebRequestHandler {
  const app = createWebApp(context);

  return (request, response) => {
    const bindings = { ipAddress: getIpAddress(request) };
    const listener = getRequestListener((fetchRequest) => app.fetch(fetchRequest, bindings), {
      overrideGlobalObjects: false,
    });
    return listener(request, response);
  };
}
