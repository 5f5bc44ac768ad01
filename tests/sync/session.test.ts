import { HeadlessClient } from '@/dev/headless/headlessClient';
import { DEV_PASSWORD } from '@/dev/logins';
import { changePassword } from '@/services/session/passwords';
import {
  addDelegate,
  createCompanyFixture,
  createHandheldFixture,
  STANDARD_TOTAL,
} from '@/tests/support/company';
import { getServerBalance, updateServerDocument } from '@/tests/support/server';

describe('signing in', () => {
  it.each([
    ['blocked', { status: 'blocked' }],
    ['unassigned', { delegateId: null }],
  ])('refuses a device that is %s', async (_state, fields) => {
    const { delegate, device } = await createCompanyFixture();
    await updateServerDocument('devices', device.id, fields);

    await expect(new HeadlessClient(device.deviceId).signIn(delegate.email)).rejects.toMatchObject({
      code: 'deviceNotRegistered',
    });
  });

  it("refuses another delegate's device", async () => {
    const fixture = await createCompanyFixture();
    const { device } = await addDelegate(fixture);

    await expect(
      new HeadlessClient(device.deviceId).signIn(fixture.delegate.email),
    ).rejects.toMatchObject({ code: 'deviceNotRegistered' });
  });

  it('signs a deactivated user out of Auth again', async () => {
    const { supervisor } = await createCompanyFixture();
    await updateServerDocument('users', supervisor.id, { active: false });
    const client = new HeadlessClient();

    await expect(client.signIn(supervisor.email)).rejects.toMatchObject({
      code: 'accountDeactivated',
    });

    expect(client.firebase.auth.currentUser).toBeNull();
  });
});

it('opens the cached session without a network', async () => {
  const { handheld, standardSale } = await createHandheldFixture();
  handheld.isOffline = true;

  await handheld.restartApp();

  expect((await handheld.issueInvoice(standardSale)).total).toBe(STANDARD_TOTAL);
});

it('keeps syncing after a password change', async () => {
  const { handheld, standardSale, customer } = await createHandheldFixture();
  await handheld.issueInvoice(standardSale);

  await changePassword(handheld.workspace, DEV_PASSWORD, 'a new password');
  await handheld.runSync();

  expect(await getServerBalance(customer.id)).toBe(STANDARD_TOTAL);
});

describe('losing access', () => {
  it('refuses a session that was copied to another phone', async () => {
    const { handheld } = await createHandheldFixture();

    handheld.dependencies.getHardwareId = async () => 'another-phone';

    await expect(handheld.runSync()).rejects.toMatchObject({ code: 'deviceNotRegistered' });
  });

  it.each([
    [
      'the device is blocked',
      'deviceNotRegistered',
      ({ device }) => updateServerDocument('devices', device.id, { status: 'blocked' }),
    ],
    [
      'the user is deactivated',
      'accountDeactivated',
      ({ delegate }) => updateServerDocument('users', delegate.id, { active: false }),
    ],
    [
      'the role changes',
      'sessionExpired',
      ({ delegate }) => updateServerDocument('users', delegate.id, { role: 'supervisor' }),
    ],
  ])('signs the delegate out at the next sync when %s', async (_event, reason, endAccess) => {
    const fixture = await createHandheldFixture();
    await fixture.handheld.issueInvoice(fixture.standardSale);
    await endAccess(fixture);

    await fixture.handheld.workspace.sync.runSync();

    expect(fixture.handheld.session.store.getState()).toEqual({ status: 'signedOut', reason });
  });

  it('syncs the kept queue once the device is unblocked', async () => {
    const { handheld, standardSale, device, delegate, customer } = await createHandheldFixture();
    await handheld.issueInvoice(standardSale);
    await updateServerDocument('devices', device.id, { status: 'blocked' });
    await handheld.workspace.sync.runSync();

    await updateServerDocument('devices', device.id, { status: 'active' });
    await handheld.signIn(delegate.email);
    await handheld.runSync();

    expect(await getServerBalance(customer.id)).toBe(STANDARD_TOTAL);
  });
});

describe('signing out', () => {
  it('removes the pulled data from storage', async () => {
    const { handheld, customer } = await createHandheldFixture();

    await handheld.session.signOut();

    expect([...handheld.storage.values.values()].join()).not.toContain(customer.name);
  });

  it('continues the invoice numbers after the next sign-in', async () => {
    const { handheld, standardSale, delegate } = await createHandheldFixture();
    await handheld.issueInvoice(standardSale);

    await handheld.session.signOut();
    await handheld.signIn(delegate.email);
    await handheld.runSync();

    expect((await handheld.issueInvoice(standardSale)).number).toMatch(/-0002$/);
  });

  it("shows the next user of the handheld none of the previous user's records", async () => {
    const fixture = await createHandheldFixture();
    const { handheld, standardSale, device } = fixture;
    await handheld.issueInvoice(standardSale);
    await handheld.runSync();
    await handheld.issueInvoice(standardSale);
    await handheld.session.signOut();
    const { delegate: nextDelegate } = await addDelegate(fixture);
    await updateServerDocument('devices', device.id, { delegateId: nextDelegate.id });

    await handheld.signIn(nextDelegate.email);
    await handheld.runSync();

    expect(handheld.delegateWorkspace.delegate.projection.getState().invoices.size).toBe(0);
  });
});
