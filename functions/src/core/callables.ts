import type { User } from '@fresh-sheet/domain/accounts/user';
import type {
  CallableContract,
  CallableRequest,
  CallableResponse,
} from '@fresh-sheet/domain/callableContract';
import { type CallableFunction, onCall } from 'firebase-functions/https';
import { z } from 'zod';
import { requireActiveUser, requireManager, requireModerator } from './authorization';
import { getIpAddress } from './ipAddress';
import { RefusalError } from './refusalError';
import type { ServerContext } from './serverContext';

const MAX_REPORTED_ISSUE_COUNT = 10;

/** What is known about the caller of a function that guests may call. */
export interface PublicCaller {
  /** The uid in the ID token, if any. The account may be suspended or deleted. */
  uid: string | null;
  ipAddress: string;
}

type Callable = CallableFunction<unknown, Promise<unknown>>;

type Handler<Contract extends CallableContract, Caller> = (
  context: ServerContext,
  caller: Caller,
  request: CallableRequest<Contract>,
) => Promise<CallableResponse<Contract>>;

interface RinkContract extends CallableContract {
  request: z.ZodType<{ rinkId: string }>;
}

function parseRequest<Schema extends z.ZodType>(schema: Schema, data: unknown): z.output<Schema> {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  // An oversized array has an issue for each of its items.
  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
  // Only the messages of custom checks are written for users.
  const reason = issues.find((issue) => issue.code === 'custom')?.message;
  throw new RefusalError('invalid_request', z.prettifyError({ issues }), { reason });
}

/** Creates a callable that anyone may call. */
export function createPublicCallable<Contract extends CallableContract>(
  context: ServerContext,
  contract: Contract,
  handler: Handler<Contract, PublicCaller>,
): Callable {
  return onCall(async ({ auth, data, rawRequest }) => {
    const caller = { uid: auth?.uid ?? null, ipAddress: getIpAddress(rawRequest) };
    return handler(context, caller, parseRequest<Contract['request']>(contract.request, data));
  });
}

/** Creates a callable for signed-in users whose account is active. */
export function createUserCallable<Contract extends CallableContract>(
  context: ServerContext,
  contract: Contract,
  handler: Handler<Contract, User>,
): Callable {
  return onCall(async ({ auth, data }) => {
    if (!auth) throw new RefusalError('sign_in_required', `${contract.name} requires an ID token`);
    const user = await requireActiveUser(context.db, auth.uid);
    return handler(context, user, parseRequest<Contract['request']>(contract.request, data));
  });
}

/** Creates a callable for the manager of `request.rinkId`. */
export function createManagerCallable<Contract extends RinkContract>(
  context: ServerContext,
  contract: Contract,
  handler: Handler<Contract, User>,
): Callable {
  return createUserCallable(context, contract, async ({ db }, user, request) => {
    await requireManager(db, user.id, request.rinkId);
    return handler(context, user, request);
  });
}

/** Creates a callable for moderators. */
export function createModeratorCallable<Contract extends CallableContract>(
  context: ServerContext,
  contract: Contract,
  handler: Handler<Contract, User>,
): Callable {
  return createUserCallable(context, contract, async ({ db }, user, request) => {
    await requireModerator(db, user.id);
    return handler(context, user, request);
  });
}
