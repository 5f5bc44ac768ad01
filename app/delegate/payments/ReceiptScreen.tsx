import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { getPaymentScreenTitle, PaymentDetails } from '@/components/records/PaymentDetails';
import { EmptyState, Screen, StackHeader } from '@/components/ui';
import { useProjection } from '@/hooks/delegateRecords';
import { t } from '@/lib/i18n';

import { FinishVisitButton } from '../visit/FinishVisitButton';

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>): ReactElement {
  const { paymentId, isNew } = route.params;
  const payment = useProjection((projection) => projection.payments.get(paymentId));
  const reversal = useProjection(({ payments }) =>
    [...payments.values()].find(({ reversesPaymentId }) => reversesPaymentId === paymentId),
  );
  return (
    <Screen
      header={<StackHeader title={getPaymentScreenTitle(payment)} subtitle={payment?.number} />}
      footer={payment && isNew && <FinishVisitButton tourId={payment.tourId} />}
    >
      {payment ? (
        <PaymentDetails payment={payment} reversal={reversal} />
      ) : (
        <EmptyState icon="file" tone="textMuted" title={t('payment.notFound')} />
      )}
    </Screen>
  );
}
