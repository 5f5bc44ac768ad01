/**
 * Records the stored data of the current release. Run it once for each new format version:
 * `npm run emulators -- tsx tests/storedData/createFixture.ts tests/storedData/version<N>.json`
 */
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';

import { firestore } from '@/functions/src/common/admin';
import { setDraftQuantity } from '@/services/sales/drafts';
import { retryInvoice, voidInvoice } from '@/services/sales/invoiceCorrections';
import { endTour, skipVisit, startTour } from '@/services/sales/tours';
import { addTour } from '@/tests/support/company';
import {
  getServerDocument,
  listServerDocuments,
  updateServerDocument,
} from '@/tests/support/server';
import { createLoadedVanFixture } from '@/tests/support/vanFixtures';

/** Leaves a posted invoice, a rejected one, a draft, and one pending operation of every type. */
async function recordDay() {
  const fixture = await createLoadedVanFixture();
  const { handheld, standardSale, customer, product, otherProduct } = fixture;
  const workspace = handheld.delegateWorkspace;
  const tour = await addTour(fixture);
  const postedInvoice = await handheld.issueInvoice(standardSale);
  const rejectedInvoice = await handheld.issueInvoice({
    ...standardSale,
    lines: [{ productId: otherProduct.id, qty: 4 }],
  });
  await handheld.recordPayment({ customerId: customer.id, amount: 1000 });
  await handheld.returnGoods(postedInvoice.id, [{ lineIndex: 0, qty: 1, condition: 'damaged' }]);
  await handheld.submitSettlement({ countedCash: 1000 });
  await updateServerDocument('products', otherProduct.id, { active: false });
  await handheld.runSync();
  await updateServerDocument('products', otherProduct.id, { active: true });

  await retryInvoice(workspace, rejectedInvoice.id);
  await startTour(workspace, tour.id);
  const cashInvoice = await handheld.issueInvoice({
    ...standardSale,
    terms: 'cash',
    tourId: tour.id,
    visitId: tour.visits[0].id,
  });
  await voidInvoice(workspace, {
    invoiceId: cashInvoice.id,
    reason: 'Mistake',
    isMoneyReturned: true,
  });
  await handheld.recordPayment({ customerId: customer.id, amount: 5000 });
  await handheld.returnGoods(postedInvoice.id, [{ lineIndex: 0, qty: 1, condition: 'sellable' }]);
  await skipVisit(workspace, {
    tourId: tour.id,
    visitId: tour.visits[1].id,
    reason: 'closed',
    note: null,
  });
  await endTour(workspace, tour.id);
  await handheld.submitSettlement({ countedCash: 5000 });
  await setDraftQuantity(
    workspace,
    { draftId: randomUUID(), customerId: customer.id, tourId: null, visitId: null },
    product,
    2,
  );
  return fixture;
}

async function main() {
  const { handheld, companyId } = await recordDay();
  const documents = { companies: [await getServerDocument('companies', companyId)] };
  for (const { id: name } of await firestore.listCollections()) {
    documents[name] ??= await listServerDocuments(name, companyId);
  }
  const omitTimestamp = (key, value) => (key === 'updatedAt' ? undefined : value);
  writeFileSync(
    process.argv[2],
    JSON.stringify(
      { storage: Object.fromEntries(handheld.storage.values), documents },
      omitTimestamp,
      2,
    ),
  );
}

void main();
