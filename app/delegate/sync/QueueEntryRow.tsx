import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconCircle, ListRow } from '@/components/ui';
import type { Projection } from '@/domain/projection';
import { findVisit } from '@/domain/tours';
import type { Operation, OperationOf } from '@/domain/types';
import { useProjection } from '@/hooks/delegateRecords';
import { formatAmount, formatTime, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';
import { getPaymentTitle } from '@/lib/recordText';

const UPDATE_ICONS = {
  retryInvoice: 'rotate-cw',
  voidInvoice: 'slash',
  submitSettlement: 'clipboard',
  startTour: 'play',
  skipVisit: 'skip-forward',
  endTour: 'flag',
} as const;

type UpdateOperation = OperationOf<keyof typeof UPDATE_ICONS>;

/** One pending change. `operation` is `null` for an unreadable entry. */
export function QueueEntryRow({ operation }: { operation: Operation | null }): ReactElement {
  const navigation = useNavigation();
  if (!operation) {
    return (
      <ListRow
        leading={<IconCircle icon="alert-circle" tone="danger" />}
        title={t('rejectionKinds.unreadable')}
        subtitle={t('sync.awaitingReview')}
      />
    );
  }

  const time = formatTime(operation.createdAt);
  if (operation.type === 'issueInvoice') {
    const { id, number, customerName, total } = operation.payload.invoice;
    return (
      <ListRow
        leading={<IconCircle icon="file-text" tone="info" />}
        title={number}
        subtitle={joinDetails(customerName, time)}
        value={formatAmount(total)}
        onPress={() => navigation.navigate('Invoice', { invoiceId: id })}
      />
    );
  }
  if (operation.type === 'recordPayment') {
    const { payment } = operation.payload;
    return (
      <ListRow
        leading={<IconCircle icon="arrow-down-left" tone="success" />}
        title={getPaymentTitle(payment)}
        subtitle={joinDetails(payment.customerName, time)}
        value={formatAmount(payment.amount)}
        onPress={() => navigation.navigate('Receipt', { paymentId: payment.id })}
      />
    );
  }
  if (operation.type === 'issueCreditNote') {
    const { id, number, customerName, total } = operation.payload.creditNote;
    return (
      <ListRow
        leading={<IconCircle icon="rotate-ccw" tone="warning" />}
        title={number}
        subtitle={joinDetails(customerName, time)}
        value={formatAmount(-total)}
        onPress={() => navigation.navigate('CreditNote', { creditNoteId: id })}
      />
    );
  }
  return <UpdateRow operation={operation} />;
}

function UpdateRow({ operation }: { operation: UpdateOperation }): ReactElement {
  const subjectName = useProjection((projection) => getSubjectName(projection, operation));
  return (
    <ListRow
      leading={<IconCircle icon={UPDATE_ICONS[operation.type]} />}
      title={t(`sync.operations.${operation.type}`)}
      subtitle={joinDetails(subjectName, formatTime(operation.createdAt))}
    />
  );
}

function getSubjectName(
  { invoices, tours }: Projection,
  { payload }: UpdateOperation,
): string | undefined {
  if ('invoiceId' in payload) return invoices.get(payload.invoiceId)?.number;
  if ('settlement' in payload) return payload.settlement.number;
  const tour = tours.get(payload.tourId);
  return tour && 'visitId' in payload
    ? findVisit(tour, payload.visitId)?.customerName
    : tour?.routeName;
}
