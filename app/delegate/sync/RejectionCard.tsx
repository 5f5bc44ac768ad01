import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, ButtonRow, Card, IconCircle, ListRow, RowContent, Text } from '@/components/ui';
import { isInvoiceRejected } from '@/domain/invoices';
import type { Invoice, Rejection } from '@/domain/types';
import { useProjection } from '@/hooks/delegateRecords';
import { formatAmount, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';
import { getRejectionText } from '@/lib/recordText';

import { RetryInvoiceButton } from '../invoices/RetryInvoiceButton';

/** A record that the server did not accept, with what the delegate can do about it. */
export function RejectionCard({ rejection }: { rejection: Rejection }): ReactElement {
  const navigation = useNavigation();
  const invoice = useRejectedInvoice(rejection);
  return (
    <Card>
      <RowContent
        {...describeRejection(rejection)}
        leading={<IconCircle icon="alert-circle" tone="danger" />}
        subtitle={getRejectionText(rejection.reason)}
        subtitleColor="danger"
      />
      {rejection.kind !== 'invoice' && <Text color="textMuted">{t('sync.awaitingReview')}</Text>}
      {invoice && (
        <ButtonRow>
          <Button
            variant="tinted"
            label={t('sync.view')}
            onPress={() => navigation.navigate('Invoice', { invoiceId: invoice.id })}
          />
          {isInvoiceRejected(invoice) && <RetryInvoiceButton invoiceId={invoice.id} />}
        </ButtonRow>
      )}
    </Card>
  );
}

/** A supervisor's decision on a rejected record. */
export function ReviewedRow({ rejection }: { rejection: Rejection }): ReactElement {
  const navigation = useNavigation();
  const invoice = useRejectedInvoice(rejection);
  const { resolution } = rejection;
  const isAccepted = resolution?.decision === 'accepted';
  return (
    <ListRow
      {...describeRejection(rejection)}
      leading={
        isAccepted ? (
          <IconCircle icon="check" tone="success" />
        ) : (
          <IconCircle icon="slash" tone="textMuted" />
        )
      }
      subtitle={joinDetails(
        t(isAccepted ? 'invoices.accepted' : 'invoices.dismissed', { name: resolution?.userName }),
        resolution?.note,
      )}
      onPress={invoice && (() => navigation.navigate('Invoice', { invoiceId: invoice.id }))}
    />
  );
}

function useRejectedInvoice({ invoiceId }: Rejection): Invoice | undefined {
  return useProjection((projection) =>
    invoiceId === null ? undefined : projection.invoices.get(invoiceId),
  );
}

function describeRejection({ kind, documentNumber, amount }: Rejection): {
  title: string;
  value: string | undefined;
} {
  const isNamedByNumber = kind === 'invoice' && documentNumber !== null;
  return {
    title: joinDetails(!isNamedByNumber && t(`rejectionKinds.${kind}`), documentNumber),
    value: amount === null ? undefined : formatAmount(amount),
  };
}
