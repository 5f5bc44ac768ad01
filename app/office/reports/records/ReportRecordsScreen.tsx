import type { ReactElement } from 'react';

import { CreditNoteRow, InvoiceRow, PaymentRow } from '@/components/records/RecordRows';
import { ListScreen, StackHeader } from '@/components/ui';
import { t } from '@/lib/i18n';
import {
  createCreditNotesQuery,
  createInvoicesQuery,
  createPaymentsQuery,
  createToursQuery,
} from '@/services/reports/recordQueries';

import { PagedRecordList } from './PagedRecordList';
import { ReportTourRow } from './ReportTourRow';
import type { ScreenProps } from '../../../navigation/types';
import { useScopeText } from '../useScopeText';

/** The records behind one figure of a report. */
export function ReportRecordsScreen({
  navigation,
  route,
}: ScreenProps<'ReportRecords'>): ReactElement {
  const { kind, scope } = route.params;
  const subtitle = useScopeText(scope);

  function renderList(): ReactElement {
    switch (kind) {
      case 'invoices':
      case 'voidedInvoices':
        return (
          <PagedRecordList
            kind={kind}
            query={createInvoicesQuery(scope, kind === 'invoices' ? 'issued' : 'void')}
            renderItem={(invoice) => (
              <InvoiceRow
                invoice={invoice}
                showsCustomer
                onPress={() => navigation.navigate('OfficeInvoice', { invoiceId: invoice.id })}
              />
            )}
          />
        );
      case 'creditNotes':
        return (
          <PagedRecordList
            kind={kind}
            query={createCreditNotesQuery(scope)}
            renderItem={(creditNote) => (
              <CreditNoteRow
                creditNote={creditNote}
                showsCustomer
                onPress={() =>
                  navigation.navigate('OfficeCreditNote', { creditNoteId: creditNote.id })
                }
              />
            )}
          />
        );
      case 'payments':
        return (
          <PagedRecordList
            kind={kind}
            query={createPaymentsQuery(scope)}
            renderItem={(payment) => (
              <PaymentRow
                payment={payment}
                showsCustomer
                onPress={() => navigation.navigate('OfficePayment', { paymentId: payment.id })}
              />
            )}
          />
        );
      case 'tours':
        return (
          <PagedRecordList
            kind={kind}
            query={createToursQuery(scope)}
            renderItem={(tour) => <ReportTourRow tour={tour} />}
          />
        );
    }
  }

  return (
    <ListScreen
      header={<StackHeader title={t(`reports.records.titles.${kind}`)} subtitle={subtitle} />}
    >
      {renderList()}
    </ListScreen>
  );
}
