import { firestore } from '../common/admin';
import { defineAccountCallable } from '../common/callable';
import { assertActiveUser } from '../common/caller';
import { findDocument } from '../common/documents';

/** The first call after a password sign-in: returns the user, or that a company must be set up. */
export const getAccount = defineAccountCallable<'getAccount'>(async (_data, { uid }) => {
  const user = await findDocument(firestore, 'users', uid);
  if (!user && (await findDocument(firestore, 'setupGrants', uid)))
    return { status: 'setupRequired' };
  assertActiveUser(user, uid);
  return { status: 'ready', user };
});
