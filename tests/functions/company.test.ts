import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { HeadlessClient } from '@/dev/headless/headlessClient';
import { DEV_PASSWORD } from '@/dev/logins';
import { auth, firestore } from '@/functions/src/common/admin';
import { findDocument, getCollection, runQuery } from '@/functions/src/common/documents';
import {
  createCompanyFixture,
  createHandheldFixture,
  signInClient,
  STANDARD_TOTAL,
} from '@/tests/support/company';
import {
  createAdminFixture,
  createGrantedAccount,
  createUniqueEmail,
  signInAccount,
} from '@/tests/support/organization';
import { getServerBalance, getServerDocument } from '@/tests/support/server';

const SETUP = { name: 'Coastal Drinks', currency: 'SAR', taxRate: 15 };
const SETTINGS = {
  ...SETUP,
  address: '7 Depot Road',
  phone: '555 0100',
  taxNumber: '3000',
  invoiceFooter: 'Thank you',
  tracksVanStock: true,
};

describe('createFirstAdmin script', () => {
  function runScript(...scriptArguments: string[]) {
    return promisify(execFile)(
      process.execPath,
      ['--import=tsx', 'scripts/createFirstAdmin.ts', ...scriptArguments],
      {
        env: { ...process.env, GOOGLE_CLOUD_PROJECT: process.env.GCLOUD_PROJECT },
      },
    );
  }

  it('prints a password that leads to company setup', async () => {
    const email = createUniqueEmail();

    const { stdout } = await runScript('--email', email, '--name', 'Admin 1');

    const client = await signInAccount(email, /Password: (\S+)/.exec(stdout)[1]);
    expect(client.session.store.getState().status).toBe('setupRequired');
  });

  it('gives no grant to an existing account', async () => {
    const { uid, email } = await auth.createUser({ email: createUniqueEmail() });

    await expect(runScript('--email', email, '--name', 'Admin 1')).rejects.toThrow(
      /already in use/,
    );

    expect(await findDocument(firestore, 'setupGrants', uid)).toBeUndefined();
  });

  it('prints its usage when an option is missing', async () => {
    await expect(runScript('--name', 'Admin 1')).rejects.toThrow(/Usage:/);
  });
});

describe('setupCompany', () => {
  async function signInGrantedAccount() {
    const { uid, email } = await createGrantedAccount();
    return { uid, client: await signInAccount(email) };
  }

  it('makes the caller the admin of a new company', async () => {
    const { client } = await signInGrantedAccount();

    await client.callFunction('setupCompany', { ...SETUP, currency: 'sar' });
    await client.session.reloadAccount();

    expect(client.workspace.profile.store.getState()).toMatchObject({
      user: { name: 'Admin 1', role: 'admin' },
      company: { ...SETUP, creditPolicy: 'warn' },
    });
  });

  it('consumes the grant', async () => {
    const { client, uid } = await signInGrantedAccount();

    await client.callFunction('setupCompany', SETUP);

    expect(await findDocument(firestore, 'setupGrants', uid)).toBeUndefined();
  });

  it('creates one company for two concurrent submissions', async () => {
    const { client } = await signInGrantedAccount();
    const request = { ...SETUP, name: randomUUID() };

    await Promise.all([
      client.callFunction('setupCompany', request),
      client.callFunction('setupCompany', request),
    ]);

    expect(
      await runQuery(getCollection('companies').where('name', '==', request.name)),
    ).toHaveLength(1);
  });

  it('refuses an account without a grant', async () => {
    const credentials = { email: createUniqueEmail(), password: DEV_PASSWORD };
    await auth.createUser(credentials);
    const client = new HeadlessClient();
    await client.dependencies.backend.signInWithPassword(credentials);

    await expect(client.callFunction('setupCompany', SETUP)).rejects.toMatchObject({
      code: 'accountUnknown',
    });
  });

  it.each([
    ['name', ' '],
    ['currency', 'US'],
    ['currency', 'U5D'],
    ['taxRate', 100.5],
  ])('refuses %s=%j', async (field, value) => {
    const { client } = await signInGrantedAccount();

    const response = client.callFunction('setupCompany', { ...SETUP, [field]: value });

    await expect(response).rejects.toMatchObject({ code: 'invalidInput', field });
  });
});

describe('saveCompanySettings', () => {
  it('saves every setting, including the currency, before the first record', async () => {
    const { adminClient, companyId } = await createAdminFixture();
    const settings = { ...SETTINGS, currency: 'USD' };

    await adminClient.callFunction('saveCompanySettings', settings);

    expect(await getServerDocument('companies', companyId)).toMatchObject(settings);
  });

  it('posts an invoice that was issued offline at the previous tax rate', async () => {
    const { admin, handheld, standardSale, customer } = await createHandheldFixture();
    const adminClient = await signInClient(admin);
    await handheld.issueInvoice(standardSale);

    await adminClient.callFunction('saveCompanySettings', { ...SETTINGS, taxRate: 5 });
    await handheld.runSync();

    expect(await getServerBalance(customer.id)).toBe(STANDARD_TOTAL);
  });

  it.each([
    ['invoice', ({ handheld, standardSale }) => handheld.issueInvoice(standardSale)],
    [
      'payment',
      ({ handheld, customer }) => handheld.recordPayment({ customerId: customer.id, amount: 500 }),
    ],
  ])('locks the currency after the first %s', async (_recordType, createRecord) => {
    const fixture = await createHandheldFixture();
    const adminClient = await signInClient(fixture.admin);
    await createRecord(fixture);
    await fixture.handheld.runSync();

    const response = adminClient.callFunction('saveCompanySettings', {
      ...SETTINGS,
      currency: 'USD',
    });

    await expect(response).rejects.toMatchObject({ code: 'currencyLocked', field: 'currency' });
  });

  it('refuses a negative tax rate', async () => {
    const { adminClient } = await createAdminFixture();

    const response = adminClient.callFunction('saveCompanySettings', { ...SETTINGS, taxRate: -1 });

    await expect(response).rejects.toMatchObject({ code: 'invalidInput', field: 'taxRate' });
  });
});

describe('saveCreditPolicy', () => {
  it('reaches a handheld with its next sync', async () => {
    const { supervisor, handheld } = await createHandheldFixture();
    const client = await signInClient(supervisor);

    await client.callFunction('saveCreditPolicy', { creditPolicy: 'block' });
    await handheld.runSync();

    expect(handheld.workspace.profile.store.getState().company.creditPolicy).toBe('block');
  });

  it('refuses an unknown policy', async () => {
    const client = await signInClient((await createCompanyFixture()).supervisor);

    const response = client.callFunction('saveCreditPolicy', { creditPolicy: 'ignore' });

    await expect(response).rejects.toMatchObject({ code: 'invalidInput' });
  });
});
