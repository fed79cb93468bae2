import type { User } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { FunctionGroup } from '@fresh-sheet/functions/core/functionGroup';
import { createFunctions } from '@fresh-sheet/functions/createFunctions';
import type { CallableFunction, CallableRequest } from 'firebase-functions/https';
import { writeData } from '../../support/adminClient';
import { buildRink } from '../../support/builders';
import type { TestServerContext } from '../../support/serverContext';

/** Far from every other test's listings, so that no opening here notifies one of them. */
export const CALLER_LOCATION = { lat: 50.22, lng: -66.38 };

type Callable = CallableFunction<unknown, Promise<unknown>>;

/** A moderator who also manages `rink`, and so may call every callable. */
export interface Caller {
  user: User;
  email: string;
  rink: Rink;
}

export interface CallableScenario {
  server: InProcessServer;
  caller: Caller;
  /** The other party of a note, an offer or a moderator's action. */
  peer: Caller;
}

/** By callable name, a function that stores what a request needs to succeed and returns it. */
export type RequestFactories = Record<
  string,
  (scenario: CallableScenario) => object | Promise<object>
>;

function isCallable(cloudFunction: FunctionGroup[string] | undefined): cloudFunction is Callable {
  return cloudFunction !== undefined && 'stream' in cloudFunction;
}

/** Runs the deployed callables, with their authorization and parsing, in the test's process. */
export class InProcessServer {
  readonly context: TestServerContext;
  private readonly functions: FunctionGroup;

  constructor(context: TestServerContext) {
    this.context = context;
    this.functions = createFunctions(context);
  }

  listCallableNames(): string[] {
    return Object.keys(this.functions).filter((name) => isCallable(this.functions[name]));
  }

  call({ user }: Caller, name: string, data: unknown): Promise<unknown> {
    const callable = this.functions[name];
    if (!isCallable(callable)) throw new Error(`name "${name}" is not a callable`);
    const rawRequest = { get: (_headerName: string): string | undefined => '192.0.2.77' };
    return callable.run({ auth: { uid: user.id }, data, rawRequest } as CallableRequest);
  }

  async createCaller(user: User, email = `${user.id}@example.com`): Promise<Caller> {
    const { db, clock } = this.context;
    const rink = buildRink({ ...CALLER_LOCATION, hasManager: true });
    const role = { userId: user.id, createdAt: clock.now() };
    await db
      .batch()
      .set(db.collection(COLLECTIONS.users).doc(user.id), user)
      .set(db.collection(COLLECTIONS.rinks).doc(rink.id), rink)
      .set(db.collection(COLLECTIONS.managers).doc(rink.id), { ...role, rinkId: rink.id })
      .set(db.collection(COLLECTIONS.moderators).doc(user.id), role)
      .commit();
    return { user, email, rink };
  }

  async storeDocument<Data extends { id: string }>(
    collectionId: string,
    data: Data,
  ): Promise<Data> {
    await writeData(collectionId, data.id, data, this.context.db);
    return data;
  }
}
