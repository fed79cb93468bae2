import { getRequestListener } from '@hono/node-server';
import { onRequest } from 'firebase-functions/https';
import { getIpAddress } from '../core/callables';
import type { FunctionGroup } from '../core/functionGroup';
import type { ServerContext } from '../core/serverContext';
import { createWebApp } from './createWebApp';

export function createWebFunctions(context: ServerContext): FunctionGroup {
  const app = createWebApp(context);

  return {
    web: onRequest((request, response) => {
      const bindings = { ipAddress: getIpAddress(request) };
      const handleRequest = getRequestListener(
        (fetchRequest) => app.fetch(fetchRequest, bindings),
        {
          overrideGlobalObjects: false,
        },
      );
      return handleRequest(request, response);
    }),
  };
}
