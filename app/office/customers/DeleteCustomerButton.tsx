import { useState, type ReactElement } from 'react';

import { Dialog, HeaderAction, showToast } from '@/components/ui';
import { canDeleteCustomer } from '@/domain/customers';
import { getErrorCode } from '@/domain/errors';
import type { Customer } from '@/domain/types';
import { useMutatingCall } from '@/hooks/callables';
import { useAction } from '@/hooks/useAction';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { isolateDirection } from '@/lib/format';
import { t } from '@/lib/i18n';

import { AffectedRoutesNotice } from './AffectedRoutesNotice';
import { ArchiveCustomerDialog } from './ArchiveCustomerDialog';
import { useCustomerRouteNames } from './useCustomerRouteNames';

/** Absent for an archived customer with records, which can be neither deleted nor archived again. */
export function DeleteCustomerButton({ customer }: { customer: Customer }): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  if (customer.archived && !canDeleteCustomer(customer)) return null;
  return (
    <>
      <HeaderAction
        icon="trash-2"
        label={t('customerActions.delete')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DeleteCustomerDialog customer={customer} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function DeleteCustomerDialog({
  customer,
  onClose,
}: {
  customer: Customer;
  onClose(): void;
}): ReactElement {
  const closeScreen = useCloseScreen();
  const routeNames = useCustomerRouteNames(customer.id);
  const deleteCustomer = useMutatingCall('deleteCustomer');
  // The server can have a record that was posted after the replica's last pull.
  const [isRefusedByServer, setIsRefusedByServer] = useState(false);
  const deleteAction = useAction(async () => {
    try {
      await deleteCustomer({ id: customer.id });
      showToast({ tone: 'success', title: t('customerActions.deleted') });
      closeScreen();
    } catch (error) {
      if (getErrorCode(error) !== 'customerHasRecords') throw error;
      setIsRefusedByServer(true);
    }
  });

  if (isRefusedByServer || !canDeleteCustomer(customer)) {
    return <ArchiveCustomerDialog customer={customer} isDeletionRefused onClose={onClose} />;
  }
  return (
    <Dialog
      icon="trash-2"
      tone="danger"
      title={t('customerActions.deleteTitle')}
      message={t('customerActions.deleteMessage', { name: isolateDirection(customer.name) })}
      confirmLabel={t('common.delete')}
      onConfirm={deleteAction.run}
      onCancel={onClose}
      isLoading={deleteAction.isRunning}
    >
      <AffectedRoutesNotice routeNames={routeNames} />
    </Dialog>
  );
}
