import { documentIdSchema } from '@fresh-sheet/domain/fields/documentId';
import { type Coordinates, coordinatesSchema } from '@fresh-sheet/domain/geo/coordinates';
import {
  type DateOrder,
  dateOrderSchema,
} from '@fresh-sheet/domain/schedules/scheduleImportContracts';
import { sessionDateSchema } from '@fresh-sheet/domain/schedules/sessionFields';
import type { LocalDate } from '@fresh-sheet/domain/time/localDate';
import { timeZoneSchema } from '@fresh-sheet/domain/time/zonedTime';
import { type Command, Option } from 'commander';
import { z } from 'zod';
import { createArgumentParser } from '../core/argumentParser';
import { createProjectOption, type ProjectOptions } from '../core/projectOption';

export interface SessionOptions extends ProjectOptions {
  rink?: string;
  near?: Coordinates;
  dateOrder?: DateOrder;
  keepAbsent?: boolean;
  dryRun?: boolean;
  json?: boolean;
  timeZone?: string;
  from?: LocalDate;
  to?: LocalDate;
}

const pointSchema = z
  .string()
  .regex(/^[^,]+,[^,]+$/)
  .transform((text) => text.split(',').map(Number))
  .transform(([lat, lng]): unknown => ({ lat, lng }))
  .pipe(coordinatesSchema);

const parseRinkId = createArgumentParser(documentIdSchema, 'a rink id');
const parsePoint = createArgumentParser(pointSchema, 'LAT,LNG such as 43.65,-79.38');
const parseTimeZone = createArgumentParser(timeZoneSchema, 'an IANA zone such as America/Toronto');
const parseDate = createArgumentParser(sessionDateSchema, 'YYYY-MM-DD');

export function addSessionOptions(command: Command): Command {
  return command
    .option(
      '--rink <id>',
      'import into this rink; otherwise the file needs a Rink column',
      parseRinkId,
    )
    .option('--near <lat,lng>', 'choose the nearest of several rinks with one name', parsePoint)
    .addOption(
      new Option('--date-order <order>', 'how to read 03/04/2027').choices(dateOrderSchema.options),
    )
    .option('--keep-absent', 'keep sessions of earlier imports that this file lacks')
    .option('--dry-run', 'write nothing; with --time-zone, list the occurrences without a database')
    .option(
      '--time-zone <zone>',
      "the rink's zone, for a dry run without a database",
      parseTimeZone,
    )
    .option('--from <date>', 'first date to list (default: today)', parseDate)
    .option('--to <date>', 'last date to list (default: four weeks)', parseDate)
    .option('--json', 'print the result as JSON')
    .addOption(createProjectOption());
}
