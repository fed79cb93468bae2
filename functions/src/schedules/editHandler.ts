import type { User } from '@fresh-sheet/domain/accounts/user';
import type { ServerContext } from '../core/serverContext';
import type { EditResult, ScheduleState } from './scheduleEdit';
import { editSchedule } from './scheduleStore';

/** Turns a pure edit into the handler of a manager's callable. */
export function createEditHandler<Request extends { rinkId: string }>(
  edit: (state: ScheduleState, request: Request) => EditResult,
): (context: ServerContext, user: User, request: Request) => Promise<null> {
  return async ({ db, clock }, user, request) => {
    const target = { rinkId: request.rinkId, actorId: user.id, now: clock.now() };
    await editSchedule(db, target, (state) => edit(state, request));
    return null;
  };
}
