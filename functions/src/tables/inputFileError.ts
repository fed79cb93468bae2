/** A fault in an imported file. `message` tells the file's owner what to fix. */
export class InputFileError extends Error {
  override readonly name = 'InputFileError';
}
