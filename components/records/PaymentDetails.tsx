import type { ReactElement } from 'react';

import { Badge, Notice } from '@/components/ui';
import type { Payment } from '@/domain/types';
import { useCompany } from '@/hooks/services';
import { formatDateTime, isolateDirection } from '@/lib/format';
import { t } from '@/lib/i18n';
import { createReceiptDocument } from '@/services/printing/receiptDocument';

import { DocumentActions } from './DocumentActions';
import { DocumentCard } from './DocumentCard';
import { DocumentSummary } from './DocumentSummary';
import { getPaymentAppearance, RECORD_ICONS } from './recordAppearances';
import { SyncBadge } from './SyncBadge';

interface PaymentDetailsProps {
  payment: Payment;
  /** The record that reverses `payment`, if there is one. */
  reversal?: Payment;
}

/** `payment` is `undefined` until it has loaded. */
export function getPaymentScreenTitle(payment: Payment | undefined): string {
  return t(payment?.reversesPaymentId ? 'documents.reversal' : 'documents.receipt');
}

/** The body of a payment's screen, for every role. */
export function PaymentDetails({ payment, reversal }: PaymentDetailsProps): ReactElement {
  const document = createReceiptDocument(payment, useCompany());
  const appearance = getPaymentAppearance(payment);
  return (
    <>
      <DocumentSummary {...appearance} amount={Math.abs(payment.amount)}>
        <Badge tone={appearance.tone} label={formatDateTime(payment.at)} />
        {payment.isReversed && <Badge tone="warning" label={t('documents.reversed')} />}
        <SyncBadge syncState={payment.syncState} />
      </DocumentSummary>
      {payment.reversesPaymentId !== null && <ReversalNotice reversal={payment} />}
      {reversal && <ReversalNotice reversal={reversal} />}
      <DocumentActions document={document} />
      <DocumentCard document={document} />
    </>
  );
}

/** A reversal without a resolution is a refund, which a delegate makes with a void. */
function ReversalNotice({ reversal: { resolution, at } }: { reversal: Payment }): ReactElement {
  const time = formatDateTime(at);
  const title = resolution
    ? t('reversal.reversedBy', { name: isolateDirection(resolution.userName), time })
    : t('reversal.refunded', { time });
  const message = resolution ? resolution.note : t('reversal.refundedHint');
  return <Notice {...RECORD_ICONS.reversal} title={title} message={message} />;
}
