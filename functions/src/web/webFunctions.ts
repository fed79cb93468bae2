import { onRequest } from 'firebase-functions/https';
import type { FunctionGroup } from '../core/functionGroup';
import type { ServerContext } from '../core/serverContext';
import type { WebRequestHandler } from './createRequestHandler';

export function createWebFunctions(context: ServerContext): FunctionGroup {
  let handleRequest: WebRequestHandler | undefined;

  return {
    web: onRequest(async (request, response) => {
      // Loaded on first use, to keep the site out of every other function's cold start.
      const { createRequestHandler } = await import('./createRequestHandler');
      handleRequest ??= createRequestHandler(context);
      await handleRequest(request, response);
    }),
  };
}
