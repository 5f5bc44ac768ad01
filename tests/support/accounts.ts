import type { HeadlessClient } from '@/dev/headless/headlessClient';
import { addDaysToDate, MINUTE_MS, parseBusinessDate, toBusinessDate } from '@/domain/dates';
import type { BusinessDate, Customer, MinorUnits, ReturnedItem } from '@/domain/types';
import { firestore } from '@/functions/src/common/admin';
import { writeOpeningBalance } from '@/functions/src/posting/customerBalances';

import { createHandheldFixture } from './company';

/** One carton of the standard sale, which is credited 25.88. */
export const ONE_CARTON: ReturnedItem[] = [{ lineIndex: 0, qty: 1, condition: 'sellable' }];

/** Creates a company, and posts the standard sale and the return of `ONE_CARTON`. */
export async function createReturnFixture() {
  const fixture = await createHandheldFixture();
  const invoice = await fixture.handheld.issueInvoice(fixture.standardSale);
  await fixture.handheld.returnGoods(invoice.id, ONE_CARTON);
  await fixture.handheld.runSync();
  return fixture;
}

export function getPastDate(ageDays: number) {
  return addDaysToDate(toBusinessDate(Date.now()), -ageDays);
}

/** Sets the handheld's clock to 09:00 on the date `ageDays` before today. */
export function setPastDate(handheld: HeadlessClient, ageDays: number) {
  handheld.fixedTime = parseBusinessDate(getPastDate(ageDays)).getTime() + 9 * 60 * MINUTE_MS;
}

export async function postOpeningBalance(
  customer: Customer,
  amount: MinorUnits,
  businessDate: BusinessDate,
) {
  const batch = firestore.batch();
  writeOpeningBalance(batch, customer, { amount, businessDate, userId: 'admin' });
  await batch.commit();
}

export function reversePayment(office: HeadlessClient, paymentId: string) {
  return office.callFunction('reversePayment', {
    paymentId,
    reason: 'Bounced cheque',
    businessDate: getPastDate(0),
  });
}
