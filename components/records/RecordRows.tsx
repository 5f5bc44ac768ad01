import type { ReactElement } from 'react';

import { Badge, IconCircle, ListRow, type IconName } from '@/components/ui';
import type { Invoice, Payment, SyncState } from '@/domain/types';
import { formatAmount, formatDateTime } from '@/lib/format';
import { t } from '@/lib/i18n';
import { getPaymentTitle } from '@/lib/recordText';
import type { Tone } from '@/theme';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

interface RecordRowProps {
  /** Leads with the customer's name, in a list that mixes customers. */
  showsCustomer?: boolean;
  onPress?(): void;
}

/** Returns `null` for an invoice that counts in the totals. */
export function getUncountedAppearance(invoice: Invoice): Appearance | null {
  if (invoice.status === 'void') return { icon: 'slash', tone: 'textMuted' };
  return invoice.rejectionReason && { icon: 'alert-circle', tone: 'danger' };
}

export function getPaymentAppearance(payment: Payment): Appearance {
  return payment.amount < 0
    ? { icon: 'corner-up-left', tone: 'warning' }
    : { icon: 'arrow-down-left', tone: 'success' };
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
      leading={<IconCircle {...(uncountedAppearance ?? { icon: 'file-text', tone: 'info' })} />}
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
      subtitle={showsCustomer ? `${payment.customerName}\n${time}` : time}
      value={formatAmount(-payment.amount)}
      valueColor={appearance.tone}
      trailing={renderUnsyncedBadge(payment.syncState)}
      onPress={onPress}
    />
  );
}

function renderUnsyncedBadge(syncState: SyncState): ReactElement | null {
  if (syncState === 'pending') return <Badge tone="warning" label={t('syncState.pendingShort')} />;
  return syncState === 'error' ? <Badge tone="danger" label={t('syncState.error')} /> : null;
}
