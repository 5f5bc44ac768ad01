import { escapeRegExp } from 'es-toolkit';

import type { Phone } from './phone';
import { expect } from './test';

/** From an invoice: returns `quantity` of a product as sellable, and ends on the credit note. */
export async function returnGoods(phone: Phone, productName: string, quantity: string | number) {
  await phone.tapButton('Return goods');
  await phone.tapButton(new RegExp(`^${escapeRegExp(productName)}`));
  await phone.fillField('Sellable', String(quantity));
  await phone.tapButton('Set quantities');
  await phone.tapButton('Continue');
  await phone.chooseOption('Not sold');
  await phone.tapButton('Issue credit note');
  await expect(phone.getText('Reason for return')).toBeVisible();
}
