import type { ReactElement, ReactNode } from 'react';

import { Badge, Notice } from '@/components/ui';
import type { Invoice, MinorUnits } from '@/domain/types';
import { useCompany } from '@/hooks/services';
import { useToday } from '@/hooks/useToday';
import { formatAmount, formatDateTime, formatRelativeTime } from '@/lib/format';
import { t } from '@/lib/i18n';
import { getRejectionText } from '@/lib/recordText';
import { createInvoiceDocument } from '@/services/printing/invoiceDocument';

import { DocumentActions } from './DocumentActions';
import { DocumentCard } from './DocumentCard';
import { DocumentSummary } from './DocumentSummary';
import { getUncountedAppearance } from './recordAppearances';
import { SyncBadge } from './SyncBadge';

interface InvoiceDetailsProps {
  invoice: Invoice;
  paidAmount: MinorUnits;
  /** Further actions, below Print and Share. */
  actions?: ReactNode;
}

/** The body of an invoice's screen, for every role. */
export function InvoiceDetails({
  invoice,
  paidAmount,
  actions,
}: InvoiceDetailsProps): ReactElement {
  const today = useToday();
  const document = createInvoiceDocument(invoice, useCompany());
  const appearance = getUncountedAppearance(invoice) ?? { icon: 'check', tone: 'success' };
  return (
    <>
      <DocumentSummary {...appearance} amount={invoice.total}>
        {invoice.status === 'void' ? (
          <Badge tone="textMuted" label={t('invoiceStatus.void')} />
        ) : (
          <Badge
            tone="success"
            label={t('invoices.issuedAt', { time: formatRelativeTime(invoice.issuedAt, today) })}
          />
        )}
        {paidAmount > 0 && (
          <Badge
            tone="success"
            label={
              paidAmount + invoice.creditedAmount >= invoice.total
                ? t('invoices.paid')
                : t('invoices.partlyPaid', { amount: formatAmount(paidAmount) })
            }
          />
        )}
        {invoice.creditNoteIds.length > 0 && (
          <Badge
            tone="warning"
            label={t('returns.returnedAmount', { amount: formatAmount(invoice.creditedAmount) })}
          />
        )}
        <SyncBadge syncState={invoice.syncState} />
      </DocumentSummary>
      <InvoiceNotice invoice={invoice} />
      <DocumentActions document={document} />
      {actions}
      <DocumentCard document={document} />
    </>
  );
}

function InvoiceNotice({ invoice }: { invoice: Invoice }): ReactElement | null {
  const { resolution, rejectionReason, voidedAt, voidReason } = invoice;
  if (resolution?.decision === 'dismissed') {
    return (
      <Notice
        tone="warning"
        title={t('invoices.dismissed', { name: resolution.userName })}
        message={resolution.note}
      />
    );
  }
  if (voidedAt !== null) {
    return (
      <Notice
        tone="textMuted"
        icon="slash"
        title={t('invoices.voidedAt', { time: formatDateTime(voidedAt) })}
        message={voidReason}
      />
    );
  }
  if (rejectionReason) {
    return (
      <Notice
        tone="danger"
        title={getRejectionText(rejectionReason)}
        message={t('invoices.rejectedHint')}
      />
    );
  }
  return (
    resolution && (
      <Notice
        tone="success"
        title={t('invoices.accepted', { name: resolution.userName })}
        message={resolution.note}
      />
    )
  );
}
