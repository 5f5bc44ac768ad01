import { isPlausibleDate } from '@/domain/dates';
import { AppError } from '@/domain/errors';
import { postOfficeReversal } from '@/domain/posting/paymentPosting';
import { paymentReversalSchema } from '@/domain/schemas/officePosting';
import { OFFICE_ROLES } from '@/domain/types';

import { firestore } from '../common/admin';
import { defineCallable } from '../common/callable';
import { loadCompanyDocument } from '../common/documents';
import { postOfficeChange } from '../posting/postOfficeChange';
import { createResolution } from '../review/createResolution';

export const reversePayment = defineCallable<'reversePayment'>({
  roles: OFFICE_ROLES,
  schema: paymentReversalSchema,
  async handleRequest({ paymentId, reason, businessDate }, { user, companyId }) {
    if (!isPlausibleDate(businessDate, Date.now()))
      throw new AppError('clockWrong', `Date is implausible: businessDate=${businessDate}`);
    await firestore.runTransaction(async (transaction) => {
      const payment = await loadCompanyDocument(transaction, 'payments', paymentId, companyId);
      if (payment.reversesPaymentId !== null)
        throw new AppError('forbidden', `A reversal cannot be reversed: paymentId=${paymentId}`);
      const references = {
        payments: [paymentId],
        invoices: [payment.invoiceId],
        customers: [payment.customerId],
      };
      await postOfficeChange(transaction, payment, references, (ledger) =>
        postOfficeReversal(
          ledger,
          payment,
          businessDate,
          createResolution(user, 'reversed', reason),
        ),
      );
    });
    return null;
  },
});
