import type { CompanyFixture } from '@/tests/support/company';

import type { Phone } from './phone';
import { expect } from './test';

export async function openDelegatePhone(
  openPhone: (hardwareId: string) => Promise<Phone>,
  { delegate, device }: Pick<CompanyFixture, 'delegate' | 'device'>,
) {
  const phone = await openPhone(device.deviceId);
  await phone.signIn(delegate.email);
  return phone;
}

export async function openCustomer(phone: Phone, customerName: string) {
  await phone.openTab('Customers');
  await phone.tapButton(new RegExp(customerName));
}

export async function typeQuantity(phone: Phone, productName: string, quantity: string) {
  await phone.tapButton(new RegExp(`^${productName}`));
  await phone.fillField('Quantity', quantity);
  await phone.tapButton('Set quantity');
}

/** From Visit: issues 4 × Orange juice, and ends on the invoice. */
export async function issueStandardInvoice(
  phone: Phone,
  terms: 'On credit' | 'Paid in cash now' = 'On credit',
) {
  await phone.tapButton('New invoice');
  await typeQuantity(phone, 'Orange juice', '4');
  await phone.tapButton('Issue');
  await phone.tapButton(terms);
  await expect(phone.getButton('Print')).toBeVisible();
}

/** From any tab: waits on the Sync tab until nothing is pending. */
export async function syncNow(phone: Phone) {
  await phone.openTab('Sync');
  await phone.tapButton('Sync now');
  await expect(phone.getText('0 pending')).toBeVisible();
}

/** From Today: sells at stop 1, skips stop 2 as closed, and ends the tour before stop 3. */
export async function runStandardTour(phone: Phone) {
  await phone.tapButton('Start tour');
  await phone.tapButton('Open visit');
  await issueStandardInvoice(phone);
  await phone.tapButton('Next stop');
  await phone.tapButton('Open visit');
  await phone.tapButton('Skip');
  await phone.chooseOption('Closed');
  await phone.tapButton('Skip stop');
  await phone.tapButton('End tour');
  await phone.overlay.getByRole('button', { name: 'End tour' }).click();
  await expect(phone.getText('Completed')).toBeVisible();
}
