import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button, ButtonRow, Text } from '@/components/ui';
import { findVisit } from '@/domain/tours';
import type { Customer, Tour } from '@/domain/types';
import { useWorkspace } from '@/hooks/services';
import { t } from '@/lib/i18n';
import type { SaleTarget } from '@/services/sales/customerDocuments';

import { SkipSheet } from './SkipSheet';
import { PaymentSheet } from '../payments/PaymentSheet';
import { StartTourButton } from '../today/StartTourButton';

interface VisitActionsProps {
  target: SaleTarget;
  customer: Customer | undefined;
  tour: Tour | undefined;
}

export function VisitActions({ target, customer, tour }: VisitActionsProps): ReactElement {
  const navigation = useNavigation();
  const { createId } = useWorkspace().dependencies;
  const [openSheet, setOpenSheet] = useState<'skip' | 'payment' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const visit = tour && findVisit(tour, target.visitId);

  if (tour?.state === 'planned') {
    return (
      <>
        <Text color="textMuted" isCentered>
          {t('visit.notStarted')}
        </Text>
        <StartTourButton tourId={tour.id} />
      </>
    );
  }
  if (tour && tour.state !== 'in_progress') {
    return (
      <>
        <Text color="textMuted" isCentered>
          {t('visit.tourClosed')}
        </Text>
        <Button
          variant="tinted"
          icon="shopping-bag"
          label={t('visit.openCustomer')}
          onPress={() => navigation.navigate('Visit', { ...target, tourId: null, visitId: null })}
        />
      </>
    );
  }
  return (
    <>
      <ButtonRow>
        {visit?.outcome === 'pending' && (
          <Button
            variant="tinted"
            tone="warning"
            icon="skip-forward"
            label={t('visit.skip')}
            onPress={() => setOpenSheet('skip')}
          />
        )}
        {customer && (
          <Button
            variant="tinted"
            tone="success"
            icon="credit-card"
            label={t('visit.recordPayment')}
            onPress={() => setOpenSheet('payment')}
          />
        )}
      </ButtonRow>
      {customer && !customer.archived && (
        <Button
          icon="plus"
          label={t('visit.newInvoice')}
          onPress={() => navigation.navigate('InvoiceEditor', { ...target, draftId: createId() })}
        />
      )}
      {openSheet === 'payment' && <PaymentSheet target={target} onClose={closeSheet} />}
      {openSheet === 'skip' && tour && visit && (
        <SkipSheet tourId={tour.id} visit={visit} onClose={closeSheet} />
      )}
    </>
  );
}
