import { FirebaseError } from 'firebase/app';
import { TimeoutError } from 'p-timeout';

import { AppError, type ErrorCode } from '@/domain/errors';

const ERROR_CODES_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  // With e-mail enumeration protection, Auth reports only `invalid-credential`.
  'auth/invalid-credential': 'invalidCredentials',
  'auth/invalid-email': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
  'auth/user-disabled': 'accountDeactivated',
  'auth/invalid-user-token': 'sessionExpired',
  'auth/user-token-expired': 'sessionExpired',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/weak-password': 'weakPassword',
  'auth/network-request-failed': 'unreachable',
  'auth/timeout': 'unreachable',
  // Offline, a callable rejects with `internal` and Firestore Lite with `unknown`.
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
  unknown: 'unreachable',
  unavailable: 'unreachable',
  'deadline-exceeded': 'unreachable',
  'permission-denied': 'forbidden',
};

/** The `details` that the server's callable wrapper attaches to every error. */
interface CallableErrorDetails {
  code: ErrorCode;
  field: string | null;
}

export function toAppError(cause: unknown, requestName: string): AppError {
  if (cause instanceof AppError) return cause;
  if (cause instanceof TimeoutError) {
    return new AppError('unreachable', `Request timed out: request=${requestName}`, { cause });
  }
  if (!(cause instanceof FirebaseError)) {
    return new AppError('unexpected', `Request failed: request=${requestName}`, { cause });
  }

  const { details } = cause as { details?: CallableErrorDetails };
  const code = details?.code ?? ERROR_CODES_BY_FIREBASE_CODE[cause.code] ?? 'unexpected';
  const message = `Request failed: request=${requestName}, firebaseCode=${cause.code}, message=${cause.message}`;
  return new AppError(code, message, { field: details?.field, cause });
}
