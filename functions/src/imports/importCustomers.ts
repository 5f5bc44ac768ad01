import { compact, union } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import type { CustomerImportValues, ImportRequest } from '@/domain/api/imports';
import { indexPosClassIds } from '@/domain/catalogue';
import { CustomerPlanner, type CustomerPlan } from '@/domain/imports/customerPlanner';
import { catchRowError } from '@/domain/imports/rowErrors';
import { requiresWrite, toRowOutcome } from '@/domain/imports/rowPlans';
import { customerImportSchema } from '@/domain/schemas/imports';
import { normalizeUniqueValue } from '@/domain/uniqueValues';

import { lookUpCustomerIds, writeCustomerLookup } from '../catalogue/customerLookups';
import { writeUniqueKeys } from '../catalogue/updateUniqueKeys';
import { firestore } from '../common/admin';
import { defineCallable } from '../common/callable';
import { findDocuments, saveDocument } from '../common/documents';
import { findUniqueKeyOwners } from '../common/uniqueKeys';
import { writeOpeningBalance } from '../posting/customerBalances';

export const importCustomers = defineCallable<'importCustomers'>({
  roles: ['admin'],
  schema: customerImportSchema,
  handleRequest: (request, { companyId, user }) =>
    firestore.runTransaction(async (transaction) => {
      const planner = await loadPlanner(transaction, companyId, request);
      const plans = request.rows.map((row) => catchRowError(() => planner.planRow(row)));
      for (const plan of plans) {
        if (requiresWrite(plan)) writePlan(transaction, plan, user.id);
      }
      return { outcomes: plans.map(toRowOutcome) };
    }),
});

/** Loads and locks everything that the rows name, so a concurrent import cannot duplicate them. */
async function loadPlanner(
  transaction: Transaction,
  companyId: string,
  { rows, defaults }: ImportRequest<CustomerImportValues>,
): Promise<CustomerPlanner> {
  const fullRows = rows.map((row) => ({ name: '', address: '', ...defaults, ...row }));
  const codes = compact(fullRows.map((row) => row.code));
  const posClassNames = compact(fullRows.map((row) => row.posClassName));
  const [posClassIds, idsByCode, idsByNameAddress] = await Promise.all([
    findUniqueKeyOwners(transaction, { companyId, scope: 'posClassName' }, posClassNames),
    findUniqueKeyOwners(transaction, { companyId, scope: 'customerCode' }, codes),
    lookUpCustomerIds(transaction, companyId, fullRows),
  ]);
  const customerIds = union(idsByCode, idsByNameAddress);
  const [posClasses, customers, openingBalances] = await Promise.all([
    findDocuments(transaction, 'posClasses', posClassIds),
    findDocuments(transaction, 'customers', customerIds),
    findDocuments(transaction, 'openingBalances', customerIds),
  ]);

  const posClassIdsByName = indexPosClassIds(posClasses.values());
  const planner = new CustomerPlanner({
    companyId,
    defaults,
    now: Date.now(),
    createId: randomUUID,
    findPosClassId: (name) => posClassIdsByName.get(normalizeUniqueValue(name)),
  });
  for (const [id, customer] of customers) planner.addCustomer(customer, openingBalances.get(id));
  return planner;
}

/** Replacing the whole customer cannot lose a balance change, because `transaction` has locked it. */
function writePlan(
  transaction: Transaction,
  { storedDocument, document, openingEntry }: CustomerPlan,
  userId: string,
): void {
  writeUniqueKeys(transaction, document, [
    { scope: 'customerCode', oldValue: storedDocument?.code, newValue: document.code },
  ]);
  saveDocument(transaction, 'customers', document);
  writeCustomerLookup(transaction, document);
  if (openingEntry) writeOpeningBalance(transaction, document, { ...openingEntry, userId });
}
