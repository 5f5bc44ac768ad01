import { typeQuantity } from './delegateSteps';
import type { Phone } from './phone';
import { expect } from './test';

/** By product name. */
type Quantities = Record<string, string>;

/** From any tab of the supervisor. */
export async function openVan(phone: Phone, delegateName = 'Delegate 1') {
  await phone.openTab('Tours');
  await phone.tapButton(/^Vans/);
  await phone.tapButton(new RegExp(`${delegateName}.*settled`));
}

/** From a van: records a load, and ends on the van. */
export async function loadVan(phone: Phone, quantities: Quantities) {
  await phone.tapButton('Load');
  for (const [name, quantity] of Object.entries(quantities))
    await typeQuantity(phone, name, quantity);
  await phone.tapButton('Save load');
  await expect(phone.getButton('Unload')).toBeVisible();
}

/** From Today. */
export async function openSettlementForm(phone: Phone) {
  await phone.tapButton(/^Unsettled cash/);
  await phone.tapButton('Settle the day');
}

/** From the open goods count. */
export async function typeCount(phone: Phone, productName: string, quantity: string) {
  await phone.tapButton(new RegExp(`^${productName}`));
  await phone.fillField('Counted quantity', quantity);
  await phone.tapButton('Set count');
}

/** From the settlement form. `quantities` must have every product on the van. */
export async function countGoods(phone: Phone, quantities: Quantities) {
  await phone.tapButton('Count goods');
  for (const [name, quantity] of Object.entries(quantities)) await typeCount(phone, name, quantity);
  await phone.tapButton('Done');
}

/** From the settlement form: submits it, and ends on the settlement, where Done leads to Today. */
export async function submitSettlement(phone: Phone, countedCash: string) {
  await phone.fillField('Counted cash', countedCash);
  await phone.tapButton('Submit settlement');
  await phone.tapButton('Submit');
  await expect(phone.getButton('Print')).toBeVisible();
}

/** From a van. */
export async function openSubmittedSettlement(phone: Phone) {
  await phone.chooseOption('Settlements');
  await phone.tapButton(/Awaiting approval/);
}

/** From a settlement that awaits approval. */
export async function approveSettlement(phone: Phone, note: string) {
  await phone.tapButton('Approve');
  await phone.fillField('Note (optional)', note);
  await phone.tapButton('Approve settlement');
  await expect(phone.getText(/^Approved by/)).toBeVisible();
}
