import {
  EmailAuthProvider,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  type User,
} from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import pTimeout from 'p-timeout';

import type { CallableInput, CallableName, CallableOutput } from '@/domain/api';
import type { DeviceClaims } from '@/domain/api/session';
import { AppError } from '@/domain/errors';

import { toAppError } from './errors';
import type { FirebaseClient } from './firebaseClient';
import { readDocument, readPage, writeEnvelopes } from './firestore';
import type { Backend } from './types';

export const REQUEST_TIMEOUT_MS = 15_000;

export function createBackend({ auth, firestore, functions }: FirebaseClient): Backend {
  /**
   * Refreshes the ID token first. The Functions SDK ignores a failed refresh and calls without a
   * token, which would make a weak connection look like an expired session.
   */
  function sendAuthenticatedRequest<Result>(
    requestName: string,
    startRequest: (user: User) => Promise<Result>,
  ): Promise<Result> {
    return sendRequest(requestName, async () => {
      await auth.authStateReady();
      const user = auth.currentUser;
      if (!user)
        throw new AppError('sessionExpired', `Auth has no current user: request=${requestName}`);
      await user.getIdToken();
      return startRequest(user);
    });
  }

  return {
    async signInWithPassword({ email, password }) {
      await sendRequest('signInWithPassword', () =>
        signInWithEmailAndPassword(auth, email, password),
      );
    },
    async signInWithToken(customToken) {
      await sendRequest('signInWithToken', () => signInWithCustomToken(auth, customToken));
    },
    signOut: () => sendRequest('signOut', () => signOut(auth)),
    getIdentity: () =>
      sendAuthenticatedRequest('getIdentity', async (user) => {
        const { claims } = await user.getIdTokenResult();
        return { ...(claims as Partial<DeviceClaims>), uid: user.uid };
      }),
    sendPasswordReset: (email) =>
      sendRequest('sendPasswordReset', () => sendPasswordResetEmail(auth, email)),
    changePassword: ({ email, password }, newPassword) =>
      sendAuthenticatedRequest('changePassword', async (user) => {
        await reauthenticateWithCredential(user, EmailAuthProvider.credential(email, password));
        await updatePassword(user, newPassword);
      }),
    callFunction: <Name extends CallableName>(name: Name, input: CallableInput<Name>) =>
      sendAuthenticatedRequest(name, async () => {
        const response = await httpsCallable<CallableInput<Name>, CallableOutput<Name>>(
          functions,
          name,
        )(input);
        return response.data;
      }),
    uploadOperations: (envelopes) =>
      sendAuthenticatedRequest('uploadOperations', () => writeEnvelopes(firestore, envelopes)),
    queryDocuments: (query) =>
      sendAuthenticatedRequest(`query:${query.collection}`, () => readPage(firestore, query)),
    getDocument: (collection, id) =>
      sendAuthenticatedRequest(`get:${collection}`, () => readDocument(firestore, collection, id)),
  };
}

/** The SDK cannot abort a request, so one that timed out may still reach the server. */
async function sendRequest<Result>(
  requestName: string,
  startRequest: () => Promise<Result>,
): Promise<Result> {
  try {
    return await pTimeout(startRequest(), { milliseconds: REQUEST_TIMEOUT_MS });
  } catch (error) {
    throw toAppError(error, requestName);
  }
}
