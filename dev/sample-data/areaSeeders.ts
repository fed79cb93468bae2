import type { ServerContext } from '@fresh-sheet/functions/core/serverContext';
import type { Sample } from './sample';

type AreaSeeder = (context: ServerContext, sample: Sample, now: number) => Promise<void>;

/** Run in this order at every start. Each overwrites only its own documents, under stable ids. */
export const AREA_SEEDERS: AreaSeeder[] = [];
