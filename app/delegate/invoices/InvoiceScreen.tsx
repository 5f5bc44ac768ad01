import { sumBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';

import { InvoiceCreditNotes } from '@/app/common/records/InvoiceCreditNotes';
import type { ScreenProps } from '@/app/navigation/types';
import { InvoiceDetails } from '@/components/records/InvoiceDetails';
import { Button, ButtonRow, EmptyState, HeaderAction, Screen, StackHeader } from '@/components/ui';
import { canVoidInvoice, getOpenAmount, isInvoiceRejected } from '@/domain/invoices';
import { findInvoicePayments } from '@/domain/payments';
import { useProjection } from '@/hooks/delegateRecords';
import { useReplica } from '@/hooks/replica';
import { useToday } from '@/hooks/useToday';
import { t } from '@/lib/i18n';

import { RetryInvoiceButton } from './RetryInvoiceButton';
import { ReturnActions } from './ReturnActions';
import { VoidSheet } from './VoidSheet';
import { PaymentSheet } from '../payments/PaymentSheet';
import { FinishVisitButton } from '../visit/FinishVisitButton';

export function InvoiceScreen({ route }: ScreenProps<'Invoice'>): ReactElement {
  const { invoiceId, isNew } = route.params;
  const today = useToday();
  const invoice = useProjection((projection) => projection.invoices.get(invoiceId));
  const creditNotes = useProjection((projection) => projection.creditNotes);
  const paidAmount = useProjection(({ payments }) =>
    sumBy(findInvoicePayments(payments.values(), invoiceId), (payment) => payment.amount),
  );
  const hasCustomer = useReplica(
    (replica) => invoice !== undefined && replica.customers.has(invoice.customerId),
  );
  const [openSheet, setOpenSheet] = useState<'payment' | 'void' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const header = (
    <StackHeader
      title={t('documents.invoice')}
      subtitle={invoice?.number}
      actions={
        invoice &&
        canVoidInvoice(invoice, today) && (
          <HeaderAction
            icon="slash"
            label={t('invoices.void.action')}
            onPress={() => setOpenSheet('void')}
          />
        )
      }
    />
  );
  if (!invoice) {
    return (
      <Screen header={header}>
        <EmptyState icon="file" tone="textMuted" title={t('invoices.notFound')} />
      </Screen>
    );
  }

  const unpaidAmount = getOpenAmount({ ...invoice, paidAmount });
  const canCollect = unpaidAmount > 0 && hasCustomer;
  const footer = (canCollect || isNew || isInvoiceRejected(invoice)) && (
    <ButtonRow>
      {isInvoiceRejected(invoice) && <RetryInvoiceButton invoiceId={invoiceId} />}
      {canCollect && (
        <Button
          variant="tinted"
          tone="success"
          icon="credit-card"
          label={t('visit.recordPayment')}
          onPress={() => setOpenSheet('payment')}
        />
      )}
      {isNew && <FinishVisitButton tourId={invoice.tourId} />}
    </ButtonRow>
  );

  return (
    <Screen header={header} footer={footer}>
      <InvoiceDetails
        invoice={invoice}
        paidAmount={paidAmount}
        actions={<ReturnActions invoice={invoice} />}
      />
      <InvoiceCreditNotes
        creditNotes={invoice.creditNoteIds.flatMap((id) => creditNotes.get(id) ?? [])}
      />
      {openSheet === 'payment' && (
        <PaymentSheet
          target={invoice}
          invoice={{ id: invoiceId, unpaidAmount }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'void' && (
        <VoidSheet invoice={invoice} paidAmount={paidAmount} onClose={closeSheet} />
      )}
    </Screen>
  );
}
