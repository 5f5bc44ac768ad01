import type { DecodedIdToken } from 'firebase-admin/auth';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';
import { ValidationError, type Schema } from 'yup';

import type { CallableInput, CallableName, CallableOutput } from '@/domain/api';
import { FUNCTIONS_REGION } from '@/domain/api/region';
import { AppError, type ErrorCode } from '@/domain/errors';
import type { Role, User } from '@/domain/types';

import { firestore } from './admin';
import { assertActiveUser, assertDeviceBinding } from './caller';
import { retryAfterDeadlock } from './contention';
import { findDocument } from './documents';

export interface Caller {
  user: User;
  companyId: string;
  token: DecodedIdToken;
}

interface CallableDefinition<Name extends CallableName> {
  roles: readonly Role[];
  /** Lets a delegate call with a password-only token, which has no device claims. */
  allowsUnboundDelegate?: boolean;
  schema: Schema<CallableInput<Name>>;
  handleRequest(input: CallableInput<Name>, caller: Caller): Promise<CallableOutput<Name>>;
}

export type Callable<Name extends CallableName> = CallableFunction<
  unknown,
  Promise<CallableOutput<Name>>
>;

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  sessionExpired: 'unauthenticated',
  accountUnknown: 'permission-denied',
  accountDeactivated: 'permission-denied',
  deviceNotRegistered: 'permission-denied',
  forbidden: 'permission-denied',
  notFound: 'not-found',
  invalidInput: 'invalid-argument',
};

/** Defines a function that checks the live user, the role, a delegate's device and the input. */
export function defineCallable<Name extends CallableName>(
  definition: CallableDefinition<Name>,
): Callable<Name> {
  return defineAccountCallable<Name>(async (data, token) => {
    const user = await findDocument(firestore, 'users', token.uid);
    assertActiveUser(user, token.uid);
    if (!definition.roles.includes(user.role)) {
      throw new AppError(
        'forbidden',
        `Role is not permitted: role=${user.role}, expected=${definition.roles.join('|')}`,
      );
    }
    if (user.role === 'delegate' && !definition.allowsUnboundDelegate)
      await assertDeviceBinding(token);
    return definition.handleRequest(parseInput(definition.schema, data), {
      user,
      companyId: user.companyId,
      token,
    });
  });
}

/** Defines a function for any signed-in Auth account, which may have no user document yet. */
export function defineAccountCallable<Name extends CallableName>(
  handleRequest: (data: unknown, token: DecodedIdToken) => Promise<CallableOutput<Name>>,
): Callable<Name> {
  return onCall({ region: FUNCTIONS_REGION, memory: '1GiB' }, async (request) => {
    try {
      if (!request.auth) throw new AppError('sessionExpired', 'Request has no ID token');
      const token = { ...request.auth.token, uid: request.auth.uid };
      return await retryAfterDeadlock(() => handleRequest(request.data, token));
    } catch (error) {
      throw toHttpsError(error);
    }
  });
}

/** Returns `data` cast to `schema`, without the fields that `schema` does not declare. */
export function parseInput<Input>(schema: Schema<Input>, data: unknown): Input {
  try {
    return schema.validateSync(data, { stripUnknown: true });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    throw new AppError('invalidInput', `Invalid input: path=${error.path}, rule=${error.type}`, {
      field: error.path,
    });
  }
}

function toHttpsError(error: unknown): HttpsError {
  if (error instanceof AppError) {
    const status = STATUS_BY_ERROR_CODE[error.code] ?? 'failed-precondition';
    return new HttpsError(status, error.message, { code: error.code, field: error.field });
  }
  logError('Unhandled error in a callable function', error);
  // The client SDK also reports a network failure as `internal`; the details tell them apart.
  return new HttpsError('internal', 'Unhandled server error', { code: 'unexpected', field: null });
}
