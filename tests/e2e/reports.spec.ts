import { readFile } from 'node:fs/promises';

import {
  addTour,
  createCompanyFixture,
  createHandheldFixture,
  STANDARD_TOTAL,
} from '@/tests/support/company';
import { getServerBalance } from '@/tests/support/server';

import {
  issueStandardInvoice,
  openCustomer,
  openDelegatePhone,
  runStandardTour,
  syncNow,
} from './support/delegateSteps';
import { openReportsPhone } from './support/reportSteps';
import { expect, test } from './support/test';

test('check 7: the supervisor sees two invoices from airplane mode after they sync', async ({
  openPhone,
}) => {
  const fixture = await createCompanyFixture();
  const phone = await openDelegatePhone(openPhone, fixture);
  await phone.page.context().setOffline(true);
  for (const customerName of ['Palm Grocery', 'Corner Kiosk']) {
    await openCustomer(phone, customerName);
    await issueStandardInvoice(phone);
    await phone.tapButton('Done');
  }
  await phone.openTab('Sync');
  await expect(phone.getText('2 pending')).toBeVisible();

  await phone.page.context().setOffline(false);
  await syncNow(phone);

  const supervisorPhone = await openReportsPhone(openPhone, fixture.supervisor);
  await supervisorPhone.tapButton(/^Invoices.*2 invoices · 207\.00/);
  await expect(supervisorPhone.getButton(/Palm Grocery.*-0001.*103\.50/)).toBeVisible();
  await expect(supervisorPhone.getButton(/Corner Kiosk.*-0002.*103\.50/)).toBeVisible();
});

test('check 9: the per-delegate report shows 1 tour, 1 invoice and its total', async ({
  openPhone,
}) => {
  const fixture = await createCompanyFixture();
  await addTour(fixture);
  const phone = await openDelegatePhone(openPhone, fixture);
  await runStandardTour(phone);
  await syncNow(phone);
  const supervisorPhone = await openReportsPhone(openPhone, fixture.supervisor);

  await supervisorPhone.chooseOption('Per delegate');
  await supervisorPhone.tapButton('Today');

  await expect(supervisorPhone.getButton(/Delegate 1.*Change delegate/)).toBeVisible();
  await expect(supervisorPhone.getLabelled('Tours: 1')).toBeVisible();
  await expect(supervisorPhone.getLabelled('Invoices: 1')).toBeVisible();
  await expect(supervisorPhone.getLabelled('Sales: 103.50').first()).toBeVisible();
  await expect(supervisorPhone.getText('North Market')).toBeVisible();
});

test('check 10: voiding an invoice reverses the balance and removes it from sales', async ({
  openPhone,
}) => {
  const fixture = await createCompanyFixture();
  const phone = await openDelegatePhone(openPhone, fixture);
  await openCustomer(phone, 'Palm Grocery');
  await issueStandardInvoice(phone);
  await expect.poll(() => getServerBalance(fixture.customer.id)).toBe(STANDARD_TOTAL);

  await phone.tapButton('Void invoice');
  await phone.fillField('Reason', 'Wrong customer');
  await phone.tapButton('Void invoice');
  await phone.tapButton('Back');

  await expect(phone.getLabelled('Balance: 0.00 SAR')).toBeVisible();
  await expect.poll(() => getServerBalance(fixture.customer.id)).toBe(0);
  const supervisorPhone = await openReportsPhone(openPhone, fixture.supervisor);
  await expect(supervisorPhone.getLabelled('Sales: 0.00').first()).toBeVisible();
  await expect(supervisorPhone.getButton(/^Voided invoices.*1 invoice · 103\.50/)).toBeVisible();
});

test('an exported file is UTF-8 with a byte order mark', async ({ openPhone }) => {
  const { handheld, standardSale, supervisor } = await createHandheldFixture({
    product: { name: 'حليب' },
  });
  await handheld.issueInvoice(standardSale);
  await handheld.runSync();
  const phone = await openReportsPhone(openPhone, supervisor);
  await phone.tapButton('Export');
  const download = phone.page.waitForEvent('download');

  await phone.tapButton('Export CSV');

  const bytes = await readFile(await (await download).path());
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(bytes.toString('utf8')).toContain('"حليب","BEV-001","carton",4,100.00');
});
