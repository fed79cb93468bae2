import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { InputFileError } from '@fresh-sheet/functions/tables/inputFileError';

const MAX_FILE_SIZE_MB = 100;
const BYTES_PER_MB = 1024 * 1024;

/** npm runs scripts in the repository root, and keeps the caller's directory in INIT_CWD. */
export function resolveArgumentPath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', filePath);
}

/** Passes the content of `filePath` to `parse`, and adds the path to an `InputFileError`. */
export async function parseInputFile<Result>(
  filePath: string,
  parse: (bytes: Buffer) => Result | Promise<Result>,
): Promise<Result> {
  const absolutePath = resolveArgumentPath(filePath);
  try {
    const stats = await stat(absolutePath);
    if (!stats.isFile()) throw new InputFileError('This is not a file.');
    if (stats.size > MAX_FILE_SIZE_MB * BYTES_PER_MB) {
      throw new InputFileError(`This file is larger than ${MAX_FILE_SIZE_MB} MB.`);
    }
    return await parse(await readFile(absolutePath));
  } catch (error) {
    if (!(error instanceof InputFileError)) throw error;
    throw new InputFileError(`${filePath}: ${error.message}`, { cause: error });
  }
}
