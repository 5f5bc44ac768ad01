import { buildDevice, buildUser } from '@/dev/seed/factories';
import { insertDocuments } from '@/dev/seed/insertDocuments';
import { DAY_MS } from '@/domain/dates';
import { signInNewAdmin, submitCompanySetup } from '@/tests/e2e/support/adminSteps';
import { expect } from '@/tests/e2e/support/test';
import { createCompanyFixture, createHandheldFixture } from '@/tests/support/company';
import {
  addSupervisor,
  createUniqueEmail,
  TEMPORARY_PASSWORD_PATTERN,
} from '@/tests/support/organization';
import { updateServerDocument } from '@/tests/support/server';

import { captureScreen, test } from './capture';

const QUERY_URL_PATTERN = /:runQuery/;

async function createTeamFixture() {
  const fixture = await createCompanyFixture();
  const { companyId, supervisor, device } = fixture;
  const now = Date.now();
  const users = [
    { name: 'Delegate 2 for the northern coast and the industrial estates' },
    { name: 'المندوب الثالث', mustChangePassword: true },
    { name: 'Delegate 4', active: false },
  ].map((fields) =>
    buildUser({ companyId, role: 'delegate', supervisorId: supervisor.id, ...fields }),
  );
  const devices = [
    {
      label: 'VAN02',
      delegateId: users[0].id,
      lastSyncAt: now - 3 * DAY_MS,
      lastReinstallAt: now - 4 * DAY_MS,
      installationCount: 2,
    },
    { label: 'VAN03', delegateId: users[1].id, deviceId: '51c0a7e2b94d3f68' },
    { label: 'VAN04', delegateId: users[2].id, status: 'blocked' as const },
  ].map((fields) => buildDevice({ companyId, ...fields }));
  await insertDocuments({ users, devices });
  await addSupervisor(fixture);
  await updateServerDocument('devices', device.id, {
    lastSyncAt: now,
    deviceId: '9774d56d682e549c',
  });
  return fixture;
}

test('first admin', async ({ openPhone }) => {
  const phone = await openPhone('9774d56d682e549c');
  await signInNewAdmin(phone);
  await captureScreen(phone, 'company-setup');
  await phone.tapButton('Create company');
  await captureScreen(phone, 'company-setup-errors');
  await submitCompanySetup(phone);
  await expect(phone.getText('Add your first supervisor')).toBeVisible();
  await captureScreen(phone, 'people-empty');
  await phone.openTab('Devices');
  await expect(phone.getText('Register your first device')).toBeVisible();
  await captureScreen(phone, 'devices-empty');
  await phone.tapButton('Register this device');
  await captureScreen(phone, 'devices-form-own');
  await phone.tapButton('Save');
  await phone.tapButton(/VAN01/);
  await captureScreen(phone, 'devices-detail-unassigned');
  await phone.tapButton('Assign');
  await captureScreen(phone, 'devices-assign-empty');
});

test('people', async ({ openPhone }) => {
  const { admin, delegate } = await createTeamFixture();
  const phone = await openPhone();
  await phone.signIn(admin.email);
  await expect(phone.getText('Delegate 1')).toBeVisible();
  await captureScreen(phone, 'people-list');
  await phone.tapButton('Add person');
  await phone.fillField('Name', 'Delegate 5');
  await phone.fillField('E-mail', delegate.email);
  await phone.tapButton(/^Reports to/);
  await captureScreen(phone, 'people-supervisor-picker');
  await phone.chooseOption(/^Supervisor 2/);
  await phone.tapButton('Save');
  await expect(phone.getText(/already uses/)).toBeVisible();
  await captureScreen(phone, 'people-form-duplicate');
  await phone.fillField('E-mail', createUniqueEmail());
  await phone.tapButton('Save');
  await expect(phone.getText(TEMPORARY_PASSWORD_PATTERN)).toBeVisible();
  await captureScreen(phone, 'people-temporary-password');
  await phone.tapButton('Done');
  await phone.searchFor('nobody');
  await captureScreen(phone, 'people-no-match');
  await phone.searchFor('supervisor');
  await phone.tapButton(/3 delegates/);
  await phone.tapButton('New temporary password');
  await captureScreen(phone, 'people-password-dialog');
  await phone.tapButton('Cancel');
  await phone.page.getByRole('switch', { name: 'Active' }).click();
  await phone.tapButton('Save');
  await phone.tapButton('Deactivate');
  await expect(phone.getText(/take over their delegates/)).toBeVisible();
  await captureScreen(phone, 'people-deactivate');
  await phone.tapButton('Move their delegates to');
  await phone.chooseOption(/^Supervisor 2/);
  await phone.tapButton('Deactivate');
  await phone.searchFor('');
  await phone.setAirplaneMode(true);
  await phone.tapButton(/Delegate 1/);
  await phone.chooseOption('Supervisor');
  await phone.tapButton('Save');
  await phone.tapButton('Change role');
  await captureScreen(phone, 'people-role-change-offline');
  await phone.overlay.getByRole('button', { name: 'Close' }).click();
  await phone.tapButton('Back');
  await phone.tapButton('Discard');
  await captureScreen(phone, 'people-offline');
});

test('devices', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.signIn((await createTeamFixture()).admin.email);
  await phone.openTab('Devices');
  await expect(phone.getText('VAN01')).toBeVisible();
  await captureScreen(phone, 'devices-list');
  await phone.tapButton('Add device');
  await captureScreen(phone, 'devices-add');
  await phone.tapButton('Enter a device ID');
  await captureScreen(phone, 'devices-form');
  await phone.tapButton('Back');
  await phone.tapButton(/VAN02/);
  await captureScreen(phone, 'devices-detail');
  await phone.tapButton('Reassign');
  await captureScreen(phone, 'devices-assign');
  await phone.chooseOption(/المندوب/);
  await captureScreen(phone, 'devices-reassign-dialog');
  await phone.tapButton('Cancel');
  await phone.tapButton('Unassign');
  await captureScreen(phone, 'devices-unassign-dialog');
  await phone.tapButton('Cancel');
  await phone.tapButton('Block');
  await captureScreen(phone, 'devices-block-dialog');
  await phone.tapButton('Block');
  await expect(phone.getButton('Unblock')).toBeEnabled();
  await captureScreen(phone, 'devices-detail-blocked');
  await phone.setAirplaneMode(true);
  await phone.restartApp();
  await phone.openTab('Devices');
  await expect(phone.getText('VAN01')).toBeVisible();
  await captureScreen(phone, 'devices-offline');
  await phone.searchFor('nothing');
  await captureScreen(phone, 'devices-no-match');
});

for (const [state, handleRoute] of [
  ['loading', () => {}],
  ['error', (route) => route.abort()],
] as const) {
  test(`people and devices: ${state}`, async ({ openPhone }) => {
    const phone = await openPhone();
    await phone.page.route(QUERY_URL_PATTERN, handleRoute);
    await phone.submitSignIn((await createCompanyFixture()).admin.email);
    await phone.openTab('People');
    await captureScreen(phone, `people-${state}`);
    await phone.openTab('Devices');
    await captureScreen(phone, `devices-${state}`);
  });
}

test('company settings', async ({ openPhone }) => {
  const { admin, handheld, standardSale } = await createHandheldFixture({
    company: { address: '7 Depot Road, Jeddah', taxNumber: '300000000000003' },
  });
  await handheld.issueInvoice(standardSale);
  await handheld.runSync();
  const phone = await openPhone();
  await phone.signIn(admin.email);
  await phone.tapButton('Account');
  await captureScreen(phone, 'company-account');
  await phone.tapButton('Company settings');
  await expect(phone.getText(/The currency is fixed/)).toBeVisible();
  await captureScreen(phone, 'company-settings');
  await phone.tapButton('Back');
  await phone.tapButton('Credit setting');
  await captureScreen(phone, 'company-credit-setting');
});

test('choose your password', async ({ openPhone }) => {
  const { email } = await addSupervisor(await createCompanyFixture(), { mustChangePassword: true });
  const phone = await openPhone();
  await phone.submitSignIn(email);
  await expect(phone.getText('Choose your password')).toBeVisible();
  await captureScreen(phone, 'auth-choose-password');
});
