import { setTimeout as waitFor } from 'node:timers/promises';

import { auth } from '@/functions/src/common/admin';
import { replaceTemporaryPassword } from '@/services/session/passwords';
import { createCompanyFixture, signInClient } from '@/tests/support/company';
import {
  CHOSEN_PASSWORD,
  createAdminFixture,
  createTemporaryPasswordFixture,
  signInAccount,
} from '@/tests/support/organization';
import { dropNextResponse } from '@/tests/support/scenarios';

/** Auth records sign-in and revocation times in whole seconds. */
const AUTH_TIME_RESOLUTION_MS = 1_000;

/** Returns the client of a supervisor who signed in before a temporary password was issued. */
async function createRevokedClient() {
  const { adminClient, supervisor } = await createAdminFixture();
  const client = await signInClient(supervisor);
  await waitFor(AUTH_TIME_RESOLUTION_MS);
  await adminClient.callFunction('issueTemporaryPassword', { id: supervisor.id });
  return client;
}

describe('issueTemporaryPassword', () => {
  it('invalidates the previous password', async () => {
    const { adminClient, supervisor } = await createAdminFixture();

    await adminClient.callFunction('issueTemporaryPassword', { id: supervisor.id });

    await expect(signInAccount(supervisor.email)).rejects.toMatchObject({
      code: 'invalidCredentials',
    });
  });

  it('revokes the tokens of earlier sessions', async () => {
    const client = await createRevokedClient();

    const idToken = await client.firebase.auth.currentUser.getIdToken();

    await expect(auth.verifyIdToken(idToken, true)).rejects.toMatchObject({
      code: 'auth/id-token-revoked',
    });
  });

  it.each([
    ["the admin's own id", 'forbidden', async ({ admin }) => admin.id],
    ["another company's id", 'notFound', async () => (await createCompanyFixture()).delegate.id],
    ['a malformed id', 'invalidInput', async () => 'a/b'],
  ])('refuses %s with %s', async (_description, code, getId) => {
    const fixture = await createAdminFixture();

    const response = fixture.adminClient.callFunction('issueTemporaryPassword', {
      id: await getId(fixture),
    });

    await expect(response).rejects.toMatchObject({ code });
  });
});

describe('replaceTemporaryPassword', () => {
  it('sets the password and clears mustChangePassword', async () => {
    const { handheld, temporaryPassword, delegate } = await createTemporaryPasswordFixture();

    await replaceTemporaryPassword(handheld.workspace, temporaryPassword, CHOSEN_PASSWORD);

    await handheld.session.signOut();
    await handheld.signIn(delegate.email, CHOSEN_PASSWORD);
    expect(handheld.workspace.profile.store.getState().user.mustChangePassword).toBe(false);
  });

  it("keeps a delegate's device claims", async () => {
    const { handheld, temporaryPassword } = await createTemporaryPasswordFixture();
    const installationId = handheld.delegateWorkspace.delegate.queue.installation.id;

    await replaceTemporaryPassword(handheld.workspace, temporaryPassword, CHOSEN_PASSWORD);

    expect(await handheld.dependencies.backend.getIdentity()).toMatchObject({ installationId });
  });

  it('completes on a retry after a lost response', async () => {
    const { handheld, temporaryPassword } = await createTemporaryPasswordFixture();
    const submitPassword = () =>
      replaceTemporaryPassword(handheld.workspace, temporaryPassword, CHOSEN_PASSWORD);
    dropNextResponse(handheld, 'callFunction');
    await expect(submitPassword()).rejects.toMatchObject({ code: 'unreachable' });

    await submitPassword();

    expect(handheld.workspace.profile.store.getState().user.mustChangePassword).toBe(false);
  });

  it('refuses the temporary password as the new one', async () => {
    const { handheld, temporaryPassword } = await createTemporaryPasswordFixture();

    const response = replaceTemporaryPassword(
      handheld.workspace,
      temporaryPassword,
      temporaryPassword,
    );

    await expect(response).rejects.toMatchObject({ code: 'invalidInput', field: 'newPassword' });
  });

  it.each([
    ['predates the temporary password', createRevokedClient],
    ['comes from a custom token', async () => (await createTemporaryPasswordFixture()).handheld],
  ])('refuses a session that %s', async (_description, createClient) => {
    const client = await createClient();

    const response = client.callFunction('replaceTemporaryPassword', {
      newPassword: CHOSEN_PASSWORD,
    });

    await expect(response).rejects.toMatchObject({ code: 'sessionExpired' });
  });

  it('does not change a password that is not temporary', async () => {
    const { adminClient, admin } = await createAdminFixture();

    await adminClient.callFunction('replaceTemporaryPassword', { newPassword: CHOSEN_PASSWORD });

    await expect(signInAccount(admin.email, CHOSEN_PASSWORD)).rejects.toMatchObject({
      code: 'invalidCredentials',
    });
  });
});
