import { FirebaseError } from 'firebase/app';

// The callable client reports a failed connection as "internal".
const CONNECTION_ERROR_CODES = [
  'unavailable',
  'auth/network-request-failed',
  'functions/deadline-exceeded',
  'functions/internal',
  'functions/unavailable',
];

export function isConnectionError(error: unknown): boolean {
  return error instanceof FirebaseError && CONNECTION_ERROR_CODES.includes(error.code);
}
