import type { Query, Transaction } from 'firebase-admin/firestore';

import type { StatementRequest } from '@/domain/api/statements';
import type { RecordCollection } from '@/domain/customerHistory';
import { assertRangeLength } from '@/domain/reports/ranges';
import { statementRequestSchema } from '@/domain/schemas/statements';
import {
  buildStatement,
  STATEMENT_FIELDS,
  type StatementRecord,
  type StatementSources,
} from '@/domain/statements';
import { ROLES } from '@/domain/types';

import { firestore } from '../common/admin';
import { defineCallable } from '../common/callable';
import {
  createCompanyQuery,
  findCompanyDocument,
  loadCompanyDocument,
  runQuery,
} from '../common/documents';

export const getStatement = defineCallable<'getStatement'>({
  roles: ROLES,
  schema: statementRequestSchema,
  async handleRequest(request, { companyId }) {
    assertRangeLength(request);
    // A read-only transaction sees the balance and the records at one instant, and locks nothing.
    const sources = await firestore.runTransaction(
      (transaction) => loadSources(transaction, companyId, request),
      { readOnly: true },
    );
    return buildStatement(sources, request);
  },
});

async function loadSources(
  transaction: Transaction,
  companyId: string,
  { customerId, startDate }: StatementRequest,
): Promise<StatementSources> {
  function loadRecords<Name extends RecordCollection>(
    name: Name,
  ): Promise<StatementRecord<Name>[]> {
    const query = createCompanyQuery(name, companyId)
      .where('customerId', '==', customerId)
      .where('businessDate', '>=', startDate)
      .select(...STATEMENT_FIELDS[name]);
    return runQuery(query as Query<StatementRecord<Name>>, transaction);
  }

  const [customer, openingBalance, invoices, payments, creditNotes] = await Promise.all([
    loadCompanyDocument(transaction, 'customers', customerId, companyId),
    findCompanyDocument(transaction, 'openingBalances', customerId, companyId),
    loadRecords('invoices'),
    loadRecords('payments'),
    loadRecords('creditNotes'),
  ]);
  return { customer, openingBalance, invoices, payments, creditNotes };
}
