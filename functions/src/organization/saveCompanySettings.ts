import type { Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/domain/errors';
import { recordValueChange } from '@/domain/previousValues';
import { companySettingsSchema } from '@/domain/schemas/organization';

import { firestore } from '../common/admin';
import { defineCallable } from '../common/callable';
import { createCompanyQuery, loadDocument, runQuery, updateDocument } from '../common/documents';

export const saveCompanySettings = defineCallable<'saveCompanySettings'>({
  roles: ['admin'],
  schema: companySettingsSchema,
  async handleRequest(settings, { companyId }) {
    await firestore.runTransaction(async (transaction) => {
      const company = await loadDocument(transaction, 'companies', companyId);
      if (settings.currency !== company.currency)
        await assertCurrencyUnlocked(transaction, companyId);

      const taxRateChange = { oldValue: company.taxRate, newValue: settings.taxRate };
      updateDocument(transaction, 'companies', companyId, {
        ...settings,
        previousValues: recordValueChange(company.previousValues, taxRateChange, Date.now()),
      });
    });
    return null;
  },
});

async function assertCurrencyUnlocked(transaction: Transaction, companyId: string): Promise<void> {
  for (const name of ['invoices', 'payments', 'openingBalances'] as const) {
    const records = await runQuery(createCompanyQuery(name, companyId).limit(1), transaction);
    if (records.length > 0) {
      throw new AppError(
        'currencyLocked',
        `Company has financial records: companyId=${companyId}, collection=${name}`,
        { field: 'currency' },
      );
    }
  }
}
