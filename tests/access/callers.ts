import { createUserWithEmailAndPassword } from 'firebase/auth';
import { randomUUID } from 'node:crypto';

import { HeadlessClient } from '@/dev/headless/headlessClient';
import { DEV_PASSWORD } from '@/dev/logins';
import {
  addDelegate,
  createCompanyFixture,
  createHandheldFixture,
  signInClient,
} from '@/tests/support/company';
import { updateServerDocument } from '@/tests/support/server';

export const ADMIN = ['admin'];
export const OFFICE = ['admin', 'supervisor'];
export const DELEGATES = ['owner', 'otherDelegate'];
export const MEMBERS = [...OFFICE, ...DELEGATES];

/** Creates a company, and a client for every kind of caller. `owner` is the fixture's delegate. */
export async function createAccessFixture() {
  const fixture = await createHandheldFixture();
  const otherCompany = await createCompanyFixture();
  const colleague = await addDelegate(fixture);

  const passwordOnly = new HeadlessClient();
  await passwordOnly.dependencies.backend.signInWithPassword({
    email: fixture.delegate.email,
    password: DEV_PASSWORD,
  });
  const selfRegistered = new HeadlessClient();
  await createUserWithEmailAndPassword(
    selfRegistered.firebase.auth,
    `${randomUUID()}@example.com`,
    DEV_PASSWORD,
  );

  const clients = {
    admin: await signInClient(fixture.admin),
    supervisor: await signInClient(fixture.supervisor),
    owner: fixture.handheld,
    otherDelegate: await signInClient(colleague.delegate, colleague.device.deviceId),
    otherCompany: await signInClient(otherCompany.admin),
    passwordOnly,
    selfRegistered,
    signedOut: new HeadlessClient(),
  };

  // These callers keep the valid ID token that they had before their access ended.
  const revokedCallers = [
    [
      'deactivatedAdmin',
      clients.admin,
      (isActive) => updateServerDocument('users', fixture.admin.id, { active: isActive }),
    ],
    [
      'deactivatedOwner',
      clients.owner,
      (isActive) => updateServerDocument('users', fixture.delegate.id, { active: isActive }),
    ],
    [
      'blockedDevice',
      clients.owner,
      (isActive) =>
        updateServerDocument('devices', fixture.device.id, {
          status: isActive ? 'active' : 'blocked',
        }),
    ],
    [
      'unassignedDevice',
      clients.owner,
      (isActive) =>
        updateServerDocument('devices', fixture.device.id, {
          delegateId: isActive ? fixture.delegate.id : null,
        }),
    ],
  ] as const;

  /** Returns the names of the callers for which `isAllowed` resolves to true. */
  async function listAllowedCallers(isAllowed: (client: HeadlessClient) => Promise<boolean>) {
    const allowedNames = new Set<string>();
    for (const [name, client] of Object.entries(clients)) {
      if (await isAllowed(client)) allowedNames.add(name);
    }
    for (const [name, client, setAccess] of revokedCallers) {
      await setAccess(false);
      if (await isAllowed(client)) allowedNames.add(name);
      await setAccess(true);
    }
    return allowedNames;
  }

  return { ...fixture, clients, listAllowedCallers };
}
