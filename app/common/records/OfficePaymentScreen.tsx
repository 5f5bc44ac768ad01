import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { QueryGate, StaleDataNotice } from '@/components/DataStates';
import { PaymentDetails } from '@/components/records/PaymentDetails';
import { Screen, StackHeader } from '@/components/ui';
import { useDocumentQuery } from '@/hooks/documents';
import { t } from '@/lib/i18n';

/** A payment read from the server, for an admin or a supervisor. */
export function OfficePaymentScreen({ route }: ScreenProps<'OfficePayment'>): ReactElement {
  const paymentQuery = useDocumentQuery('payments', route.params.paymentId);
  const payment = paymentQuery.data;
  return (
    <Screen
      header={<StackHeader title={t('documents.receipt')} subtitle={payment?.number} />}
      onRefresh={paymentQuery.refetch}
    >
      <StaleDataNotice query={paymentQuery} />
      <QueryGate query={paymentQuery}>{payment && <PaymentDetails payment={payment} />}</QueryGate>
    </Screen>
  );
}
