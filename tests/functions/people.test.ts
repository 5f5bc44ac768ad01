import { randomUUID } from 'node:crypto';

import type { HeadlessClient } from '@/dev/headless/headlessClient';
import type { PersonRequest } from '@/domain/api/organization';
import type { User } from '@/domain/types';
import { auth } from '@/functions/src/common/admin';
import { createCompanyFixture, signInClient, STANDARD_TOTAL } from '@/tests/support/company';
import {
  addSupervisor,
  createAdminFixture,
  createGrantedAccount,
  createUniqueEmail,
  signInAccount,
  uploadUnpostedSale,
} from '@/tests/support/organization';
import { getServerBalance, getServerDocument, listServerDocuments } from '@/tests/support/server';

function createPerson(client: HeadlessClient, fields: Partial<PersonRequest> = {}) {
  return client.callFunction('savePerson', {
    id: randomUUID(),
    isNew: true,
    name: 'Supervisor 2',
    email: createUniqueEmail(),
    role: 'supervisor',
    supervisorId: null,
    active: true,
    replacementSupervisorId: null,
    ...fields,
  });
}

function editPerson(client: HeadlessClient, user: User, fields: Partial<PersonRequest>) {
  return client.callFunction('savePerson', {
    ...user,
    isNew: false,
    replacementSupervisorId: null,
    ...fields,
  });
}

async function listUsersWithEmail(companyId: string, email: string) {
  return (await listServerDocuments('users', companyId)).filter((user) => user.email === email);
}

describe('creating a person', () => {
  it('returns a temporary password that must be changed', async () => {
    const { adminClient, companyId } = await createAdminFixture();
    const email = createUniqueEmail();

    const { id, temporaryPassword } = await createPerson(adminClient, { email });

    const client = await signInAccount(email, temporaryPassword);
    expect(client.workspace.profile.store.getState().user).toMatchObject({
      id,
      companyId,
      mustChangePassword: true,
    });
  });

  it('makes no duplicate on a retry', async () => {
    const { adminClient, companyId } = await createAdminFixture();
    const fields = { id: randomUUID(), email: createUniqueEmail() };
    await createPerson(adminClient, fields);

    await createPerson(adminClient, fields);

    expect(await listUsersWithEmail(companyId, fields.email)).toHaveLength(1);
  });

  it.each([
    ['completed', async () => {}],
    ['stopped before creating the Auth account', (uid) => auth.deleteUser(uid)],
  ])(
    'returns a working password on the retry of an attempt that %s',
    async (_outcome, arrangeAccount) => {
      const { adminClient } = await createAdminFixture();
      const fields = { id: randomUUID(), email: createUniqueEmail() };
      await arrangeAccount((await createPerson(adminClient, fields)).id);

      const { temporaryPassword } = await createPerson(adminClient, fields);

      const client = await signInAccount(fields.email, temporaryPassword);
      expect(client.session.store.getState().status).toBe('signedIn');
    },
  );

  it('refuses a duplicate e-mail address in any letter case', async () => {
    const { adminClient, delegate } = await createAdminFixture();

    const response = createPerson(adminClient, { email: delegate.email.toUpperCase() });

    await expect(response).rejects.toMatchObject({ code: 'emailTaken', field: 'email' });
  });

  it('keeps only the owner of the Auth account after concurrent creations with one address', async () => {
    const { adminClient, companyId } = await createAdminFixture();
    const email = createUniqueEmail();

    await Promise.allSettled([
      createPerson(adminClient, { email }),
      createPerson(adminClient, { email }),
    ]);

    const { uid } = await auth.getUserByEmail(email);
    expect(await listUsersWithEmail(companyId, email)).toMatchObject([{ id: uid }]);
  });

  it("leaves no Auth account when the supervisor is another company's", async () => {
    const { adminClient } = await createAdminFixture();
    const { supervisor } = await createCompanyFixture();
    const email = createUniqueEmail();

    const response = createPerson(adminClient, {
      email,
      role: 'delegate',
      supervisorId: supervisor.id,
    });

    await expect(response).rejects.toMatchObject({ code: 'notFound' });
    await expect(auth.getUserByEmail(email)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  it('leaves the Auth account unchanged whose uid equals the request id', async () => {
    const { adminClient } = await createAdminFixture();
    const { uid, email } = await createGrantedAccount();

    await createPerson(adminClient, { id: uid });

    const client = await signInAccount(email);
    expect(client.session.store.getState().status).toBe('setupRequired');
  });

  it.each([
    ['role', 'admin'],
    ['email', 'nobody'],
    ['name', ''],
    ['id', 'a/b'],
  ])('refuses %s=%j', async (field, value) => {
    const { adminClient } = await createAdminFixture();

    await expect(createPerson(adminClient, { [field]: value })).rejects.toMatchObject({
      code: 'invalidInput',
      field,
    });
  });
});

describe('editing a person', () => {
  it('moves sign-in to the new e-mail address and keeps the password', async () => {
    const { adminClient, supervisor } = await createAdminFixture();
    const email = createUniqueEmail();

    await editPerson(adminClient, supervisor, { email });

    const client = await signInAccount(email);
    expect(client.workspace.profile.store.getState().user).toMatchObject({ ...supervisor, email });
  });

  it("refuses the admin's own account", async () => {
    const { adminClient, admin } = await createAdminFixture();

    await expect(editPerson(adminClient, admin, { role: 'supervisor' })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  it("refuses another company's user", async () => {
    const { adminClient } = await createAdminFixture();
    const { supervisor } = await createCompanyFixture();

    await expect(editPerson(adminClient, supervisor, { name: 'Renamed' })).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  it('refuses an Auth account without a user document', async () => {
    const { adminClient, supervisor } = await createAdminFixture();
    const { uid, email } = await createGrantedAccount();

    await expect(editPerson(adminClient, supervisor, { id: uid, email })).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  it('refuses a deactivated supervisor for a delegate', async () => {
    const fixture = await createAdminFixture();
    const { id: supervisorId } = await addSupervisor(fixture, { active: false });

    const response = editPerson(fixture.adminClient, fixture.delegate, { supervisorId });

    await expect(response).rejects.toMatchObject({
      code: 'supervisorUnavailable',
      field: 'supervisorId',
    });
  });
});

describe("ending a delegate's access", () => {
  it('refuses the next sync after a deactivation', async () => {
    const { adminClient, delegate, device } = await createAdminFixture();
    const handheld = await signInClient(delegate, device.deviceId);

    await editPerson(adminClient, delegate, { active: false });

    await expect(handheld.runSync()).rejects.toMatchObject({ code: 'accountDeactivated' });
  });

  it('permits sign-in again after a reactivation', async () => {
    const { adminClient, delegate, device } = await createAdminFixture();
    await editPerson(adminClient, delegate, { active: false });

    await editPerson(adminClient, delegate, { active: true });

    const handheld = await signInClient(delegate, device.deviceId);
    expect(handheld.session.store.getState().status).toBe('signedIn');
  });

  it.each([{ active: false }, { role: 'supervisor' }] as const)(
    'posts the uploaded operations after %j',
    async (fields) => {
      const fixture = await createAdminFixture();
      await uploadUnpostedSale(fixture);

      await editPerson(fixture.adminClient, fixture.delegate, fields);

      expect(await getServerBalance(fixture.customer.id)).toBe(STANDARD_TOTAL);
    },
  );

  it('unassigns the devices, and keeps their installations, after a role change', async () => {
    const { adminClient, delegate, device } = await createAdminFixture();
    await signInClient(delegate, device.deviceId);

    await editPerson(adminClient, delegate, { role: 'supervisor' });

    expect(await getServerDocument('devices', device.id)).toMatchObject({
      delegateId: null,
      installationCount: 1,
      installationIds: { [delegate.id]: expect.any(String) },
    });
  });
});

describe.each([{ active: false }, { role: 'delegate' }] as const)(
  'saving %j for a supervisor with delegates',
  (fields) => {
    it('requires a replacement', async () => {
      const { adminClient, supervisor } = await createAdminFixture();

      await expect(editPerson(adminClient, supervisor, fields)).rejects.toMatchObject({
        code: 'supervisorHasDelegates',
      });
    });

    it('refuses the same supervisor as the replacement', async () => {
      const { adminClient, supervisor } = await createAdminFixture();

      const response = editPerson(adminClient, supervisor, {
        ...fields,
        replacementSupervisorId: supervisor.id,
      });

      await expect(response).rejects.toMatchObject({ code: 'supervisorUnavailable' });
    });

    it('moves the delegates to the replacement', async () => {
      const fixture = await createAdminFixture();
      const { id: replacementSupervisorId } = await addSupervisor(fixture);

      await editPerson(fixture.adminClient, fixture.supervisor, {
        ...fields,
        replacementSupervisorId,
      });

      const delegate = await getServerDocument('users', fixture.delegate.id);
      expect(delegate.supervisorId).toBe(replacementSupervisorId);
    });
  },
);
