import { Option } from 'commander';

/** The project of `npm run dev`. */
const DEFAULT_PROJECT_ID = 'demo-fresh-sheet';

export interface ProjectOptions {
  project: string;
}

export function createProjectOption(): Option {
  return new Option(
    '--project <id>',
    'Firebase project; a "demo-" id or FIRESTORE_EMULATOR_HOST selects the emulator',
  ).default(DEFAULT_PROJECT_ID);
}
