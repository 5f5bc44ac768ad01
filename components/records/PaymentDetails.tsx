import type { ReactElement } from 'react';

import { Badge } from '@/components/ui';
import type { Payment } from '@/domain/types';
import { useCompany } from '@/hooks/services';
import { formatDateTime } from '@/lib/format';
import { t } from '@/lib/i18n';
import { createReceiptDocument } from '@/services/printing/receiptDocument';

import { DocumentActions } from './DocumentActions';
import { DocumentCard } from './DocumentCard';
import { DocumentSummary } from './DocumentSummary';
import { getPaymentAppearance } from './RecordRows';
import { SyncBadge } from './SyncBadge';

/** The body of a payment's screen, for every role. */
export function PaymentDetails({ payment }: { payment: Payment }): ReactElement {
  const document = createReceiptDocument(payment, useCompany());
  const appearance = getPaymentAppearance(payment);
  return (
    <>
      <DocumentSummary {...appearance} amount={Math.abs(payment.amount)}>
        <Badge tone={appearance.tone} label={formatDateTime(payment.at)} />
        {payment.isReversed && <Badge tone="warning" label={t('documents.reversed')} />}
        <SyncBadge syncState={payment.syncState} />
      </DocumentSummary>
      <DocumentActions document={document} />
      <DocumentCard document={document} />
    </>
  );
}
