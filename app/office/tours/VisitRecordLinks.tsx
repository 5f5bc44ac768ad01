import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  getPaymentAppearance,
  getUncountedAppearance,
} from '@/components/records/recordAppearances';
import { Icon, Text, Touchable, type IconName } from '@/components/ui';
import { isInvoiceRejected } from '@/domain/invoices';
import type { Invoice, MinorUnits, Payment } from '@/domain/types';
import { formatAmount, formatTime, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';
import { getPaymentTitle } from '@/lib/recordText';
import { spacing, TOUCH_SIZE, useColors, type ColorName, type Tone } from '@/theme';

export function InvoiceLink({ invoice }: { invoice: Invoice }): ReactElement {
  const navigation = useNavigation();
  const uncountedAppearance = getUncountedAppearance(invoice);
  return (
    <RecordLink
      {...(uncountedAppearance ?? { icon: 'file-text', tone: 'info' })}
      title={invoice.number}
      detail={joinDetails(
        formatTime(invoice.issuedAt),
        invoice.status === 'void' && t('invoiceStatus.void'),
        isInvoiceRejected(invoice) && t('tours.detail.rejected'),
      )}
      amount={invoice.total}
      amountColor={uncountedAppearance ? 'textMuted' : 'text'}
      onPress={() => navigation.navigate('OfficeInvoice', { invoiceId: invoice.id })}
    />
  );
}

/** The amount is shown as its effect on the balance, as in `PaymentRow`. */
export function PaymentLink({ payment }: { payment: Payment }): ReactElement {
  const navigation = useNavigation();
  const appearance = getPaymentAppearance(payment);
  return (
    <RecordLink
      {...appearance}
      title={getPaymentTitle(payment)}
      detail={formatTime(payment.at)}
      amount={-payment.amount}
      amountColor={appearance.tone}
      onPress={() => navigation.navigate('OfficePayment', { paymentId: payment.id })}
    />
  );
}

interface RecordLinkProps {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  amount: MinorUnits;
  amountColor: ColorName;
  onPress(): void;
}

function RecordLink({
  icon,
  tone,
  title,
  detail,
  amount,
  amountColor,
  onPress,
}: RecordLinkProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={[styles.link, { borderColor: useColors().divider }]}>
      <Icon name={icon} color={tone} size={18} />
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      </View>
      <Text variant="label" color={amountColor}>
        {formatAmount(amount)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_SIZE,
    paddingVertical: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  texts: { flex: 1 },
});
