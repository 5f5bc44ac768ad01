import type { ReactElement } from 'react';

import { Dialog, showToast } from '@/components/ui';
import type { Customer } from '@/domain/types';
import { useMutatingCall } from '@/hooks/callables';
import { useAction } from '@/hooks/useAction';
import { isolateDirection } from '@/lib/format';
import { t } from '@/lib/i18n';

import { AffectedRoutesNotice } from './AffectedRoutesNotice';
import { useCustomerRouteNames } from './useCustomerRouteNames';

interface ArchiveCustomerDialogProps {
  customer: Customer;
  /** Explains that the customer cannot be deleted, and offers Archive as the alternative. */
  isDeletionRefused?: boolean;
  onClose(): void;
}

export function ArchiveCustomerDialog({
  customer,
  isDeletionRefused,
  onClose,
}: ArchiveCustomerDialogProps): ReactElement {
  const routeNames = useCustomerRouteNames(customer.id);
  const setCustomerArchived = useMutatingCall('setCustomerArchived');
  const archiveAction = useAction(async () => {
    await setCustomerArchived({ id: customer.id, archived: true });
    showToast({ tone: 'success', title: t('customerActions.archived') });
    onClose();
  });
  const variant = isDeletionRefused ? 'refusal' : 'archive';

  return (
    <Dialog
      icon="archive"
      title={t(`customerActions.${variant}Title`)}
      message={t(`customerActions.${variant}Message`, { name: isolateDirection(customer.name) })}
      confirmLabel={t('customerActions.archive')}
      onConfirm={archiveAction.run}
      onCancel={onClose}
      isLoading={archiveAction.isRunning}
    >
      <AffectedRoutesNotice routeNames={routeNames} />
    </Dialog>
  );
}
