import type { ReactElement } from 'react';

import { Badge, IconCircle, ListRow } from '@/components/ui';
import type { CreditNote, Invoice, OpeningBalance, Payment, SyncState } from '@/domain/types';
import { formatAmount, formatDate, formatDateTime, isolateDirection } from '@/lib/format';
import { t } from '@/lib/i18n';
import { getPaymentTitle } from '@/lib/recordText';

import {
  getCreditNoteAppearance,
  getPaymentAppearance,
  getUncountedAppearance,
  RECORD_ICONS,
} from './recordAppearances';

interface RecordRowProps {
  /** Leads with the customer's name, in a list that mixes customers. */
  showsCustomer?: boolean;
  onPress?(): void;
}

export function InvoiceRow({
  invoice,
  showsCustomer,
  onPress,
}: RecordRowProps & { invoice: Invoice }): ReactElement {
  const uncountedAppearance = getUncountedAppearance(invoice);
  const time = formatDateTime(invoice.issuedAt);
  return (
    <ListRow
      leading={<IconCircle {...(uncountedAppearance ?? RECORD_ICONS.invoice)} />}
      title={showsCustomer ? invoice.customerName : invoice.number}
      subtitle={showsCustomer ? `${invoice.number}\n${time}` : time}
      value={formatAmount(invoice.total)}
      valueColor={uncountedAppearance ? 'textMuted' : 'text'}
      trailing={
        invoice.status === 'void' ? (
          <Badge tone="textMuted" label={t('invoiceStatus.void')} />
        ) : (
          renderUnsyncedBadge(invoice.syncState)
        )
      }
      onPress={onPress}
    />
  );
}

/** The amount is shown as its effect on the balance, so a payment is negative. */
export function PaymentRow({
  payment,
  showsCustomer,
  onPress,
}: RecordRowProps & { payment: Payment }): ReactElement {
  const appearance = getPaymentAppearance(payment);
  const time = formatDateTime(payment.at);
  return (
    <ListRow
      leading={<IconCircle {...appearance} />}
      title={getPaymentTitle(payment)}
      subtitle={showsCustomer ? `${isolateDirection(payment.customerName)}\n${time}` : time}
      value={formatAmount(-payment.amount)}
      valueColor={appearance.tone}
      trailing={
        payment.isReversed ? (
          <Badge tone="textMuted" label={t('documents.reversed')} />
        ) : (
          renderUnsyncedBadge(payment.syncState)
        )
      }
      onPress={onPress}
    />
  );
}

/** The amount is shown as its effect on the balance, so it is negative. */
export function CreditNoteRow({
  creditNote,
  showsCustomer,
  onPress,
}: RecordRowProps & { creditNote: CreditNote }): ReactElement {
  const { number, customerName, issuedAt, total, isCounted, syncState } = creditNote;
  return (
    <ListRow
      leading={<IconCircle {...getCreditNoteAppearance(creditNote)} />}
      title={showsCustomer ? customerName : t('creditNote.title')}
      subtitle={`${number}\n${formatDateTime(issuedAt)}`}
      value={formatAmount(-total)}
      valueColor={isCounted ? 'success' : 'textMuted'}
      trailing={
        isCounted ? (
          renderUnsyncedBadge(syncState)
        ) : (
          <Badge tone="textMuted" label={t('creditNote.notCounted')} />
        )
      }
      onPress={onPress}
    />
  );
}

export function OpeningBalanceRow({
  openingBalance,
}: {
  openingBalance: OpeningBalance;
}): ReactElement {
  return (
    <ListRow
      leading={<IconCircle {...RECORD_ICONS.openingBalance} />}
      title={t('statement.openingBalance')}
      subtitle={formatDate(openingBalance.businessDate)}
      value={formatAmount(openingBalance.amount)}
    />
  );
}

function renderUnsyncedBadge(syncState: SyncState): ReactElement | null {
  if (syncState === 'pending') return <Badge tone="warning" label={t('syncState.pendingShort')} />;
  return syncState === 'error' ? <Badge tone="danger" label={t('syncState.error')} /> : null;
}
