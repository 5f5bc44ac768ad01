import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';

import { insertDocuments } from '@/dev/seed/insertDocuments';
import { DAY_MS } from '@/domain/dates';
import { createEmptyCompanyAdmin, postStandardSale } from '@/tests/support/catalogue';
import { createCompanyFixture, STANDARD_TOTAL } from '@/tests/support/company';
import { getServerDocument } from '@/tests/support/server';

import { expect, test } from './support/test';

test('check 12: deleting a customer that has invoices is refused, and Archive is offered', async ({
  openPhone,
}) => {
  const fixture = await createCompanyFixture();
  await postStandardSale(fixture);
  const phone = await openPhone();
  await phone.signIn(fixture.admin.email);
  await phone.openTab('Customers');
  await phone.tapButton(/Palm Grocery/);

  await phone.tapButton('Delete customer');
  await expect(phone.getText('This customer cannot be deleted')).toBeVisible();
  await phone.overlay.getByRole('button', { name: 'Archive' }).click();

  await expect(phone.getButton('Restore')).toBeVisible();
  expect(await getServerDocument('customers', fixture.customer.id)).toMatchObject({
    deleted: false,
    archived: true,
    balance: STANDARD_TOTAL,
  });
});

test('an admin adds the first customer and its POS class from one form', async ({ openPhone }) => {
  const admin = await createEmptyCompanyAdmin();
  const phone = await openPhone();
  await phone.signIn(admin.email);
  await phone.openTab('Customers');

  await phone.tapButton('Add customer');
  await phone.fillField('Name', 'Green Basket');
  await phone.tapButton('Add POS class');
  await phone.overlay.getByRole('textbox', { name: 'Name' }).fill('Grocery');
  await phone.tapButton('Save');
  await phone.fillField('Address', '41 Garden Lane');
  await phone.fillField('Latitude', '21.54, 39.17');
  await phone.tapButton('Save');
  await phone.tapButton(/Green Basket/);

  await expect(phone.getText('Grocery')).toBeVisible();
  await expect(phone.getText('21.54, 39.17')).toBeVisible();
});

test("a customer's history loads older pages while it is scrolled", async ({ openPhone }) => {
  const fixture = await createCompanyFixture();
  const { invoice } = await postStandardSale(fixture);
  const olderInvoices = range(1, 121).map((ageDays) => ({
    ...invoice,
    id: randomUUID(),
    number: `OLD-${ageDays}`,
    issuedAt: invoice.issuedAt - ageDays * DAY_MS,
  }));
  await insertDocuments({ invoices: olderInvoices });
  const phone = await openPhone();
  await phone.signIn(fixture.supervisor.email);
  await phone.openTab('Customers');
  await phone.tapButton(/Palm Grocery/);
  await phone.getText(invoice.number).hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 5_000);
    expect(await phone.getText('OLD-120').isVisible()).toBe(true);
  }).toPass();
});
