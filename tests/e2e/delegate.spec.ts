import { DEV_PASSWORD } from '@/dev/logins';
import { addTour, createCompanyFixture, STANDARD_TOTAL } from '@/tests/support/company';
import { getServerBalance, getServerDocument, listServerDocuments } from '@/tests/support/server';

import {
  issueStandardInvoice,
  openCustomer,
  openDelegatePhone,
  runStandardTour,
  syncNow,
  typeQuantity,
} from './support/delegateSteps';
import { expect, test } from './support/test';

test('check 3: a delegate on an unregistered phone sees the device message and is signed out', async ({
  openPhone,
}) => {
  const { delegate } = await createCompanyFixture();
  const phone = await openPhone('unregistered-phone');

  await phone.submitSignIn(delegate.email);

  await expect(phone.getText('This device is not registered to your company')).toBeVisible();
  await expect(phone.getText('Device ID unregistered-phone')).toBeVisible();
  const storageKeys = await phone.page.evaluate(() => Object.keys(localStorage));
  expect(storageKeys.filter((key) => key.startsWith('firebase:authUser'))).toEqual([]);
});

test('check 4: 4 × 25.00 with a 10 % discount and 15 % tax totals 103.50', async ({
  openPhone,
}) => {
  const phone = await openDelegatePhone(openPhone, await createCompanyFixture());
  await openCustomer(phone, 'Palm Grocery');
  await phone.tapButton('New invoice');

  await typeQuantity(phone, 'Orange juice', '4');

  await expect(phone.getLabelled('Subtotal: 100.00')).toBeVisible();
  await expect(phone.getLabelled('Grocery discount 10%: −10.00')).toBeVisible();
  await expect(phone.getLabelled('Tax 15%: 13.50')).toBeVisible();
  await expect(phone.getLabelled('Total: 103.50 SAR')).toBeVisible();
});

test('check 6: ending a tour marks the unvisited stop as missed', async ({ openPhone }) => {
  const fixture = await createCompanyFixture();
  const tour = await addTour(fixture);
  const phone = await openDelegatePhone(openPhone, fixture);

  await runStandardTour(phone);

  await expect(phone.getButton(/Station Café.*Missed/)).toBeVisible();
  await expect(phone.getText('Completed')).toBeVisible();
  await syncNow(phone);
  expect(await getServerDocument('tours', tour.id)).toMatchObject({
    state: 'completed',
    visits: [
      { outcome: 'visited' },
      { outcome: 'skipped', skipReason: 'closed' },
      { outcome: 'missed' },
    ],
  });
});

test('check 8: repeating a push creates no duplicate invoice', async ({ openPhone }) => {
  const fixture = await createCompanyFixture();
  const phone = await openDelegatePhone(openPhone, fixture);
  await phone.page.route('**/postOperations', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await openCustomer(phone, 'Palm Grocery');
  await issueStandardInvoice(phone);
  await expect.poll(() => getServerBalance(fixture.customer.id)).toBe(STANDARD_TOTAL);
  await phone.setAirplaneMode(true);
  await phone.page.unrouteAll({ behavior: 'wait' });
  await phone.restartApp();

  const repeatedPush = phone.page.waitForResponse(/documents:commit/);
  await phone.setAirplaneMode(false);
  await syncNow(phone);

  expect((await repeatedPush).ok()).toBe(true);
  expect(await listServerDocuments('invoices', fixture.companyId)).toHaveLength(1);
  expect(await getServerBalance(fixture.customer.id)).toBe(STANDARD_TOTAL);
});

test('a tour that was run offline survives a restart and syncs on reconnecting', async ({
  openPhone,
}) => {
  const fixture = await createCompanyFixture();
  await addTour(fixture);
  const phone = await openDelegatePhone(openPhone, fixture);
  await phone.setAirplaneMode(true);
  await runStandardTour(phone);

  await phone.restartApp();
  await expect(phone.getText('Offline · 4 pending')).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect.poll(() => getServerBalance(fixture.customer.id)).toBe(STANDARD_TOTAL);
});

test('a draft is resumed after a restart', async ({ openPhone }) => {
  const phone = await openDelegatePhone(openPhone, await createCompanyFixture());
  await openCustomer(phone, 'Palm Grocery');
  await phone.tapButton('New invoice');
  await typeQuantity(phone, 'Orange juice', '4');
  await expect(phone.getText(/draft saved/)).toBeVisible();

  await phone.restartApp();
  await phone.openTab('Invoices');
  await phone.tapButton(/Palm Grocery.*Draft/);

  await expect(phone.getLabelled('Total: 103.50 SAR')).toBeVisible();
});

test('a deleted draft is no longer offered', async ({ openPhone }) => {
  const phone = await openDelegatePhone(openPhone, await createCompanyFixture());
  await openCustomer(phone, 'Palm Grocery');
  await phone.tapButton('New invoice');
  await phone.tapButton('Add Orange juice');
  await phone.tapButton('Back');
  await phone.tapButton(/Continue draft/);

  await phone.tapButton('Delete draft');
  await phone.tapButton('Delete');

  await expect(phone.getText('Recent activity')).toBeVisible();
  await expect(phone.getButton(/Continue draft/)).toBeHidden();
});

test('changing the password returns to Account without a discard prompt', async ({ openPhone }) => {
  const phone = await openDelegatePhone(openPhone, await createCompanyFixture());
  await phone.tapButton('Account');
  await phone.tapButton('Change password');
  await phone.fillField('Current password', DEV_PASSWORD);
  await phone.fillField('New password', 'a new password');
  await phone.fillField('Repeat new password', 'a new password');

  await phone.tapButton('Save');

  await expect(phone.getButton('Sign out')).toBeVisible();
});
