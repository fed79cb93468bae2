import { TextDecoder } from 'node:util';
import { InputFileError } from './inputFileError';

/** Decodes UTF-8 `bytes` without their byte-order mark. */
export function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new InputFileError('This file is not UTF-8 text. Save it as UTF-8 and try again.', {
      cause,
    });
  }
}
