import type { ReactElement } from 'react';

import { QueryGate, StaleDataNotice } from '@/components/DataStates';
import { InvoiceDetails } from '@/components/records/InvoiceDetails';
import { Screen, StackHeader } from '@/components/ui';
import { useDocumentQuery, useDocumentsQuery } from '@/hooks/documents';
import { t } from '@/lib/i18n';

import { InvoiceCreditNotes } from '../../common/records/InvoiceCreditNotes';
import type { ScreenProps } from '../../navigation/types';

/** An invoice read from the server, for an admin or a supervisor. */
export function OfficeInvoiceScreen({ route }: ScreenProps<'OfficeInvoice'>): ReactElement {
  const { invoiceId } = route.params;
  const invoiceQuery = useDocumentQuery('invoices', invoiceId);
  const invoice = invoiceQuery.data;
  const hasCreditNotes = invoice !== undefined && invoice.creditNoteIds.length > 0;
  const creditNotesQuery = useDocumentsQuery(
    { collection: 'creditNotes', filters: [['invoiceId', '==', invoiceId]] },
    { enabled: hasCreditNotes },
  );
  return (
    <Screen
      header={<StackHeader title={t('documents.invoice')} subtitle={invoice?.number} />}
      onRefresh={() => Promise.all([invoiceQuery.refetch(), creditNotesQuery.refetch()])}
    >
      <StaleDataNotice query={invoiceQuery} />
      <QueryGate query={invoiceQuery}>
        {invoice && <InvoiceDetails invoice={invoice} paidAmount={invoice.paidAmount} />}
      </QueryGate>
      {hasCreditNotes && (
        <QueryGate query={creditNotesQuery}>
          <InvoiceCreditNotes creditNotes={creditNotesQuery.data ?? []} />
        </QueryGate>
      )}
    </Screen>
  );
}
