import type { User } from '@fresh-sheet/domain/accounts/user';
import type { CallableRequest } from '@fresh-sheet/domain/callableContract';
import type {
  ImportReport,
  previewScheduleImportContract,
} from '@fresh-sheet/domain/schedules/scheduleImportContracts';
import { requireActiveRink } from '../core/authorization';
import { RefusalError } from '../core/refusalError';
import type { ServerContext } from '../core/serverContext';
import { InputFileError } from '../tables/inputFileError';
import { DateOrderError } from './dateOrderError';
import type { ScheduleFile } from './fileSession';
import type { commitImport } from './importSchedule';
import { getImportRange, readScheduleFile } from './readScheduleFile';
import { selectRinkSessions } from './selectRinkSessions';

type ImportRequest = CallableRequest<typeof previewScheduleImportContract>;

async function readUploadedFile(
  { db, clock }: ServerContext,
  { rinkId, fileName, fileBase64, dateOrder }: ImportRequest,
): Promise<ScheduleFile> {
  const rink = await requireActiveRink(db, rinkId);
  try {
    const file = await readScheduleFile(Buffer.from(fileBase64, 'base64'), {
      fileName,
      dateOrder,
      range: getImportRange(clock.now()),
      getTimeZone: () => rink.timeZone,
    });
    return selectRinkSessions(file, rink);
  } catch (error) {
    if (!(error instanceof InputFileError)) throw error;
    const errorCode =
      error instanceof DateOrderError ? 'import_date_order_required' : 'import_file_unreadable';
    throw new RefusalError(errorCode, `fileName "${fileName}": ${error.message}`, {
      reason: error.message,
    });
  }
}

/** Turns `previewImport` or `commitImport` into the handler of a manager's callable. */
export function createImportHandler(
  runImport: typeof commitImport,
): (context: ServerContext, user: User, request: ImportRequest) => Promise<ImportReport> {
  return async (context, user, request) => {
    const target = { rinkId: request.rinkId, actorId: user.id, now: context.clock.now() };
    return runImport(context.db, target, await readUploadedFile(context, request), request);
  };
}
