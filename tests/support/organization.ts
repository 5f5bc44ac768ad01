import { randomUUID } from 'node:crypto';

import { HeadlessClient } from '@/dev/headless/headlessClient';
import { DEV_PASSWORD } from '@/dev/logins';
import { buildUser } from '@/dev/seed/factories';
import { insertDocuments } from '@/dev/seed/insertDocuments';
import type { User } from '@/domain/types';
import { auth } from '@/functions/src/common/admin';
import { createEnvelope } from '@/services/sync/push';

import { createCompanyFixture, signInClient, type CompanyFixture } from './company';

export const TEMPORARY_PASSWORD_PATTERN = /^[A-Z][a-z]{3}-\d{4}-[a-z]{4}$/;
export const CHOSEN_PASSWORD = 'my own password';

export function createUniqueEmail() {
  return `person-${randomUUID().slice(0, 8)}@example.com`;
}

/** Creates an Auth account that has only a setup grant. */
export async function createGrantedAccount() {
  const email = createUniqueEmail();
  const { uid } = await auth.createUser({ email, password: DEV_PASSWORD });
  await insertDocuments({
    setupGrants: [{ id: uid, email, adminName: 'Admin 1', createdAt: Date.now() }],
  });
  return { uid, email };
}

/** Returns a client that has signed in and has not synced. */
export async function signInAccount(email: string, password?: string, hardwareId?: string) {
  const client = new HeadlessClient(hardwareId);
  await client.signIn(email, password);
  return client;
}

export async function createAdminFixture() {
  const fixture = await createCompanyFixture();
  return { ...fixture, adminClient: await signInClient(fixture.admin) };
}

/** Signs the delegate in on the registered handheld with a temporary password. */
export async function createTemporaryPasswordFixture() {
  const fixture = await createAdminFixture();
  const { adminClient, delegate, device } = fixture;
  const { temporaryPassword } = await adminClient.callFunction('issueTemporaryPassword', {
    id: delegate.id,
  });
  const handheld = await signInAccount(delegate.email, temporaryPassword, device.deviceId);
  return { ...fixture, temporaryPassword, handheld };
}

export async function addSupervisor({ companyId }: CompanyFixture, fields: Partial<User> = {}) {
  const supervisor = buildUser({ companyId, role: 'supervisor', name: 'Supervisor 2', ...fields });
  await insertDocuments({ users: [supervisor] });
  return supervisor;
}

/** Uploads the standard sale without requesting its posting, as an interrupted sync does. */
export async function uploadUnpostedSale({ delegate, device, standardSale }: CompanyFixture) {
  const handheld = await signInClient(delegate, device.deviceId);
  await handheld.issueInvoice(standardSale);
  const { queue } = handheld.delegateWorkspace.delegate;
  const envelopes = queue.store
    .getState()
    .entries.map((entry) => createEnvelope(queue.installation, entry));
  await handheld.dependencies.backend.uploadOperations(envelopes);
}
