import { screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { DEV_PASSWORD } from '@/dev/logins';
import { DAY_MS } from '@/domain/dates';
import { createHandheldFixture, signInClient } from '@/tests/support/company';
import {
  addSupervisor,
  CHOSEN_PASSWORD,
  createAdminFixture,
  createGrantedAccount,
  createTemporaryPasswordFixture,
  createUniqueEmail,
  signInAccount,
  TEMPORARY_PASSWORD_PATTERN,
} from '@/tests/support/organization';
import { fillField, pressButton, pressControl, renderApp } from '@/tests/support/renderApp';
import { dropNextResponse } from '@/tests/support/scenarios';
import { getServerDocument, updateServerDocument } from '@/tests/support/server';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

async function renderAdminApp() {
  const fixture = await createAdminFixture();
  await renderApp(fixture.adminClient);
  return fixture;
}

describe('Company setup', () => {
  beforeEach(async () => {
    await renderApp(await signInAccount((await createGrantedAccount()).email));
  });

  it('shows a field error for a currency code of two letters', async () => {
    await fillField('Currency code', 'SA');
    await pressButton('Create company');

    expect(await screen.findByText(/Enter three letters/)).toBeOnTheScreen();
  });

  it('signs out', async () => {
    await pressButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('Choose your password', () => {
  async function submitPassword(temporaryPassword: string) {
    await fillField('Temporary password', temporaryPassword);
    await fillField('New password', CHOSEN_PASSWORD);
    await fillField('Repeat new password', CHOSEN_PASSWORD);
    await pressButton('Set password');
  }

  it('still replaces the tabs after a restart', async () => {
    const { handheld } = await createTemporaryPasswordFixture();
    await handheld.restartApp();

    await renderApp(handheld);

    expect(screen.getByText('Choose your password')).toBeOnTheScreen();
    expect(screen.queryAllByRole('tab')).toHaveLength(0);
  });

  it('leads to the tabs', async () => {
    const { handheld, temporaryPassword } = await createTemporaryPasswordFixture();
    await renderApp(handheld);

    await submitPassword(temporaryPassword);

    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
    expect(await screen.findByText('No tour assigned for today')).toBeOnTheScreen();
  });

  it('shows a field error for a wrong temporary password', async () => {
    await renderApp((await createTemporaryPasswordFixture()).handheld);

    await submitPassword('wrong password');

    expect(await screen.findByText('This is not your current password')).toBeOnTheScreen();
  });
});

describe('People', () => {
  async function submitNewPerson(email: string) {
    await pressButton('Add person');
    await fillField('Name', 'Delegate 2');
    await fillField('E-mail', email);
    await pressButton('Save');
  }

  it('filters by role', async () => {
    await renderAdminApp();

    await pressButton('Supervisors');

    expect(screen.getByText('Supervisor 1')).toBeOnTheScreen();
    expect(screen.queryByText('Delegate 1')).toBeNull();
  });

  it('shows a field error for a duplicate e-mail address', async () => {
    const { delegate } = await renderAdminApp();

    await submitNewPerson(delegate.email);

    expect(await screen.findByText(/already uses this e-mail address/)).toBeOnTheScreen();
  });

  it('shows the temporary password when Save is pressed again after a lost response', async () => {
    const { adminClient } = await renderAdminApp();
    dropNextResponse(adminClient, 'callFunction');
    await submitNewPerson(createUniqueEmail());
    await screen.findByText('Saving needs a connection. Your input is kept.');

    await pressButton('Save');

    expect(await screen.findByText(TEMPORARY_PASSWORD_PATTERN)).toBeOnTheScreen();
  });

  it('issues another temporary password', async () => {
    await renderAdminApp();
    await pressButton(/Delegate 1/);

    await pressButton('New temporary password');
    await pressButton('Replace');

    expect(await screen.findByText(TEMPORARY_PASSWORD_PATTERN)).toBeOnTheScreen();
  });

  it('moves the delegates of a supervisor who is deactivated', async () => {
    const fixture = await createAdminFixture();
    await addSupervisor(fixture);
    await renderApp(fixture.adminClient);
    await pressButton(/1 delegate/);

    await pressControl('switch', 'Active');
    await pressButton('Save');
    await pressButton('Move their delegates to');
    await pressControl('radio', /Supervisor 2/);
    await pressButton('Deactivate');

    expect(await screen.findByText('Delegate · Supervisor 2')).toBeOnTheScreen();
  });
});

describe('Devices', () => {
  it('registers a pasted ID under the next label', async () => {
    jest.mocked(getStringAsync).mockResolvedValue(' 9774D56D682E549C\n');
    await renderAdminApp();
    await pressControl('tab', 'Devices');
    await pressButton('Add device');
    await pressButton('Enter a device ID');

    await pressButton('Paste device ID');
    await screen.findByDisplayValue('9774D56D682E549C');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /VAN02/ })).toHaveTextContent(
      /9774d56d682e549c/,
    );
  });

  it.each([
    ['Not syncing', { lastSyncAt: Date.now() - 3 * DAY_MS }],
    ['Reinstalled', { lastReinstallAt: Date.now() }],
  ])('marks a device as "%s"', async (badgeLabel, fields) => {
    const { device } = await renderAdminApp();
    await updateServerDocument('devices', device.id, fields);

    await pressControl('tab', 'Devices');

    expect(await screen.findByRole('button', { name: /VAN01/ })).toHaveTextContent(
      new RegExp(badgeLabel),
    );
  });

  it.each(['Block', 'Unassign'])('warns about unsent changes before "%s"', async (actionLabel) => {
    await renderAdminApp();
    await pressControl('tab', 'Devices');
    await pressButton(/VAN01/);

    await pressButton(actionLabel);

    expect(await screen.findByText(/Unsent changes stay on the device/)).toBeOnTheScreen();
  });

  it('blocks a device after the confirmation', async () => {
    await renderAdminApp();
    await pressControl('tab', 'Devices');
    await pressButton(/VAN01/);
    await pressButton('Block');
    await screen.findByText('Block VAN01?');

    await pressButton('Block');

    expect(
      await screen.findByRole('button', { name: 'Unblock', disabled: false }),
    ).toBeOnTheScreen();
  });
});

describe('settings', () => {
  it('offers no currency field after the first invoice', async () => {
    const { admin, handheld, standardSale } = await createHandheldFixture();
    await handheld.issueInvoice(standardSale);
    await handheld.runSync();
    await renderApp(await signInClient(admin));

    await pressButton('Account');
    await pressButton('Company settings');

    await screen.findByText(/The currency is fixed/);
    expect(screen.queryByLabelText('Currency code')).toBeNull();
  });

  it('shows the new company name on Account after a save', async () => {
    await renderAdminApp();
    await pressButton('Account');
    await pressButton('Company settings');

    await fillField('Company name', 'Coastal Drinks');
    await pressButton('Save');

    expect(await screen.findByLabelText('Company: Coastal Drinks')).toBeOnTheScreen();
  });

  it('changes the password', async () => {
    const { admin } = await renderAdminApp();
    await pressButton('Account');
    await pressButton('Change password');

    await fillField('Current password', DEV_PASSWORD);
    await fillField('New password', CHOSEN_PASSWORD);
    await fillField('Repeat new password', CHOSEN_PASSWORD);
    await pressButton('Save');

    await screen.findByRole('heading', { name: 'Account' });
    const client = await signInAccount(admin.email, CHOSEN_PASSWORD);
    expect(client.session.store.getState().status).toBe('signedIn');
  });

  it('saves the credit setting', async () => {
    const { companyId } = await renderAdminApp();
    await pressButton('Account');
    await pressButton('Credit setting');

    await pressControl('radio', /Block/);
    await pressButton('Save');

    await screen.findByRole('heading', { name: 'Account' });
    expect((await getServerDocument('companies', companyId)).creditPolicy).toBe('block');
  });
});
