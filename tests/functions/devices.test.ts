import { randomUUID } from 'node:crypto';

import type { HeadlessClient } from '@/dev/headless/headlessClient';
import type { DeviceRequest } from '@/domain/api/organization';
import {
  addDelegate,
  createCompanyFixture,
  signInClient,
  STANDARD_TOTAL,
} from '@/tests/support/company';
import { createAdminFixture, uploadUnpostedSale } from '@/tests/support/organization';
import {
  getServerBalance,
  getServerDocument,
  listServerDocuments,
  updateServerDocument,
} from '@/tests/support/server';

function saveDevice(client: HeadlessClient, fields: Partial<DeviceRequest> = {}) {
  return client.callFunction('saveDevice', {
    id: randomUUID(),
    label: 'VAN02',
    deviceId: randomUUID(),
    delegateId: null,
    status: 'active',
    ...fields,
  });
}

describe('registering a device', () => {
  it('stores the label in upper case and the hardware ID in lower case', async () => {
    const { adminClient } = await createAdminFixture();
    const id = randomUUID();

    await saveDevice(adminClient, { id, label: 'van02', deviceId: ' AB12-CD34 ' });

    expect(await getServerDocument('devices', id)).toMatchObject({
      label: 'VAN02',
      deviceId: 'ab12-cd34',
    });
  });

  it('makes no duplicate on a retry', async () => {
    const { adminClient, companyId } = await createAdminFixture();
    const fields = { id: randomUUID(), deviceId: randomUUID() };
    await saveDevice(adminClient, fields);

    await saveDevice(adminClient, fields);

    expect(await listServerDocuments('devices', companyId)).toHaveLength(2);
  });

  it('adds one device for two concurrent registrations of one label', async () => {
    const { adminClient, companyId } = await createAdminFixture();

    await Promise.allSettled([saveDevice(adminClient), saveDevice(adminClient)]);

    expect(await listServerDocuments('devices', companyId)).toHaveLength(2);
  });

  it('refuses a registered hardware ID', async () => {
    const { adminClient, device } = await createAdminFixture();

    const response = saveDevice(adminClient, { deviceId: device.deviceId.toUpperCase() });

    await expect(response).rejects.toMatchObject({ code: 'deviceIdTaken', field: 'deviceId' });
  });

  it('refuses a supervisor as the delegate', async () => {
    const { adminClient, supervisor } = await createAdminFixture();

    await expect(saveDevice(adminClient, { delegateId: supervisor.id })).rejects.toMatchObject({
      code: 'deviceDelegateUnavailable',
    });
  });

  it.each(['id', 'delegateId'])("refuses another company's %s", async (field) => {
    const { adminClient } = await createAdminFixture();
    const { device } = await createCompanyFixture();

    await expect(saveDevice(adminClient, { [field]: device[field] })).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  it.each([
    ['label', 'VAN-2'],
    ['label', 'VÄN2'],
    ['label', 'VAN4567890123'],
    ['deviceId', ' '],
    ['status', 'lost'],
  ])('refuses %s=%j', async (field, value) => {
    const { adminClient } = await createAdminFixture();

    await expect(saveDevice(adminClient, { [field]: value })).rejects.toMatchObject({
      code: 'invalidInput',
      field,
    });
  });
});

describe('editing a device', () => {
  it('keeps a replaced label reserved', async () => {
    const { adminClient, device } = await createAdminFixture();
    await saveDevice(adminClient, { ...device, label: 'TRUCK1' });

    await expect(saveDevice(adminClient, { label: device.label })).rejects.toMatchObject({
      code: 'deviceLabelTaken',
      field: 'label',
    });
  });

  it('releases a replaced hardware ID', async () => {
    const { adminClient, device } = await createAdminFixture();
    await saveDevice(adminClient, { ...device, deviceId: randomUUID() });

    await expect(saveDevice(adminClient, { deviceId: device.deviceId })).resolves.toBeNull();
  });

  it.each(['label', 'deviceId'])('refuses another %s after an installation', async (field) => {
    const { adminClient, delegate, device } = await createAdminFixture();
    await signInClient(delegate, device.deviceId);

    await expect(saveDevice(adminClient, { ...device, [field]: 'OTHER1' })).rejects.toMatchObject({
      code: 'deviceIdentityLocked',
      field,
    });
  });

  it('blocks the device of a deactivated delegate', async () => {
    const { adminClient, delegate, device } = await createAdminFixture();
    await updateServerDocument('users', delegate.id, { active: false });

    await saveDevice(adminClient, { ...device, status: 'blocked' });

    expect((await getServerDocument('devices', device.id)).status).toBe('blocked');
  });
});

describe.each([
  ['blocking', async () => ({ status: 'blocked' })],
  ['unassigning', async () => ({ delegateId: null })],
  ['reassigning', async (fixture) => ({ delegateId: (await addDelegate(fixture)).delegate.id })],
])('%s a device', (_action, createFields) => {
  async function endAccess(fixture) {
    await saveDevice(fixture.adminClient, { ...fixture.device, ...(await createFields(fixture)) });
  }

  it('refuses the next sync', async () => {
    const fixture = await createAdminFixture();
    const handheld = await signInClient(fixture.delegate, fixture.device.deviceId);

    await endAccess(fixture);

    await expect(handheld.runSync()).rejects.toMatchObject({ code: 'deviceNotRegistered' });
  });

  it('posts the uploaded operations', async () => {
    const fixture = await createAdminFixture();
    await uploadUnpostedSale(fixture);

    await endAccess(fixture);

    expect(await getServerBalance(fixture.customer.id)).toBe(STANDARD_TOTAL);
  });

  it('resumes the installation when the change is undone', async () => {
    const fixture = await createAdminFixture();
    const handheld = await signInClient(fixture.delegate, fixture.device.deviceId);
    const { installation } = handheld.delegateWorkspace.delegate.queue;
    await handheld.session.signOut();
    await endAccess(fixture);

    await saveDevice(fixture.adminClient, fixture.device);
    await handheld.signIn(fixture.delegate.email);

    expect(handheld.delegateWorkspace.delegate.queue.installation).toEqual(installation);
  });
});
