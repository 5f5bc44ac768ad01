import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button, ButtonRow, showToast } from '@/components/ui';
import type { Customer } from '@/domain/types';
import { useMutatingCall } from '@/hooks/callables';
import { useAction } from '@/hooks/useAction';
import { t } from '@/lib/i18n';

import { ArchiveCustomerDialog } from './ArchiveCustomerDialog';

interface CustomerActionsProps {
  customer: Customer;
  /** False when the customer's class has been deleted; it must be replaced before a restore. */
  hasPosClass: boolean;
}

export function CustomerActions({ customer, hasPosClass }: CustomerActionsProps): ReactElement {
  const navigation = useNavigation();
  const [isArchiveOpen, setIsArchiveOpen] = useState(false);
  const setCustomerArchived = useMutatingCall('setCustomerArchived');
  const restoreAction = useAction(async () => {
    await setCustomerArchived({ id: customer.id, archived: false });
    showToast({ tone: 'success', title: t('customerActions.restored') });
  });

  return (
    <>
      <ButtonRow>
        {customer.archived ? (
          <Button
            variant="tinted"
            tone="success"
            icon="rotate-ccw"
            label={t('customerActions.restore')}
            onPress={restoreAction.run}
            isLoading={restoreAction.isRunning}
            isDisabled={!hasPosClass}
          />
        ) : (
          <Button
            variant="tinted"
            icon="archive"
            label={t('customerActions.archive')}
            onPress={() => setIsArchiveOpen(true)}
          />
        )}
        <Button
          icon="edit-2"
          label={t('common.edit')}
          onPress={() => navigation.navigate('CustomerForm', { customerId: customer.id })}
        />
      </ButtonRow>
      {isArchiveOpen && (
        <ArchiveCustomerDialog customer={customer} onClose={() => setIsArchiveOpen(false)} />
      )}
    </>
  );
}
