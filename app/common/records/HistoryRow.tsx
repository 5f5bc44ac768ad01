import type { ReactElement } from 'react';

import {
  CreditNoteRow,
  InvoiceRow,
  OpeningBalanceRow,
  PaymentRow,
} from '@/components/records/RecordRows';
import { isCreditNote, isInvoice, isPayment, type HistoryRecord } from '@/domain/customerHistory';

import { useOpenRecord } from './useOpenRecord';

/** Any record of one customer. It opens that record's screen for the signed-in role. */
export function HistoryRow({ record }: { record: HistoryRecord }): ReactElement {
  const openRecord = useOpenRecord();
  if (isInvoice(record))
    return <InvoiceRow invoice={record} onPress={() => openRecord('invoices', record.id)} />;
  if (isPayment(record))
    return <PaymentRow payment={record} onPress={() => openRecord('payments', record.id)} />;
  if (isCreditNote(record))
    return (
      <CreditNoteRow creditNote={record} onPress={() => openRecord('creditNotes', record.id)} />
    );
  return <OpeningBalanceRow openingBalance={record} />;
}
