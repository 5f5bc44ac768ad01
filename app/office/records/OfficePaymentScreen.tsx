import { useState, type ReactElement } from 'react';

import { QueryGate, StaleDataNotice } from '@/components/DataStates';
import { getPaymentScreenTitle, PaymentDetails } from '@/components/records/PaymentDetails';
import { Button, Screen, StackHeader } from '@/components/ui';
import { isPaymentReversible } from '@/domain/payments';
import { useDocumentQuery, useDocumentsQuery } from '@/hooks/documents';
import { t } from '@/lib/i18n';

import { ReversalSheet } from './ReversalSheet';
import type { ScreenProps } from '../../navigation/types';

/** A payment read from the server, for an admin or a supervisor. */
export function OfficePaymentScreen({ route }: ScreenProps<'OfficePayment'>): ReactElement {
  const { paymentId } = route.params;
  const paymentQuery = useDocumentQuery('payments', paymentId);
  const payment = paymentQuery.data;
  const reversalsQuery = useDocumentsQuery(
    { collection: 'payments', filters: [['reversesPaymentId', '==', paymentId]] },
    { enabled: payment?.isReversed === true },
  );
  const [isReversalOpen, setIsReversalOpen] = useState(false);

  const footer = payment && isPaymentReversible(payment) && (
    <Button
      variant="tinted"
      tone="danger"
      icon="corner-up-left"
      label={t('reversal.action')}
      onPress={() => setIsReversalOpen(true)}
    />
  );
  return (
    <Screen
      header={<StackHeader title={getPaymentScreenTitle(payment)} subtitle={payment?.number} />}
      footer={footer}
      onRefresh={paymentQuery.refetch}
    >
      <StaleDataNotice query={paymentQuery} />
      <QueryGate query={paymentQuery}>
        {payment && <PaymentDetails payment={payment} reversal={reversalsQuery.data?.[0]} />}
      </QueryGate>
      {isReversalOpen && payment && (
        <ReversalSheet payment={payment} onClose={() => setIsReversalOpen(false)} />
      )}
    </Screen>
  );
}
