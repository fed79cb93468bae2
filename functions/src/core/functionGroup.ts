import type { CloudFunction } from 'firebase-functions/core';
import type { HttpsFunction } from 'firebase-functions/https';

/** Callables, HTTP functions, triggers and scheduled functions, keyed by deployed name. */
export type FunctionGroup = Record<string, HttpsFunction | CloudFunction<never>>;
