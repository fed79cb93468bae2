import { InputFileError } from '../tables/inputFileError';

/** The file's dates can be read in two ways, so the caller has to give the order. */
export class DateOrderError extends InputFileError {}
