import { useEffect, type ReactElement } from 'react';

import { BalanceSummary } from '@/components/customers/BalanceSummary';
import { EmptyState, ListScreen, Notice, Screen, StackHeader } from '@/components/ui';
import { useCustomerPosClass } from '@/hooks/posClasses';
import { useReplica } from '@/hooks/replica';
import { useWorkspace } from '@/hooks/services';
import { t } from '@/lib/i18n';
import { getPosClassText } from '@/lib/recordText';

import { CustomerActions } from './CustomerActions';
import { CustomerDetailsCard } from './CustomerDetailsCard';
import { CustomerHistoryList } from './CustomerHistoryList';
import { DeleteCustomerButton } from './DeleteCustomerButton';
import type { ScreenProps } from '../../navigation/types';

export function CustomerDetailScreen({ route }: ScreenProps<'CustomerDetail'>): ReactElement {
  const { sync } = useWorkspace();
  const customer = useReplica((replica) => replica.customers.get(route.params.customerId));
  const posClass = useCustomerPosClass(customer);
  // The history is read from the server, so the replica's balance is refreshed to agree with it.
  useEffect(() => void sync.runSync(), [sync]);

  if (!customer) {
    return (
      <Screen header={<StackHeader title={t('customerDetail.title')} />}>
        <EmptyState icon="user-x" tone="textMuted" title={t('customerDetail.missing')} />
      </Screen>
    );
  }

  const header = (
    <StackHeader
      title={customer.name}
      subtitle={posClass && getPosClassText(posClass)}
      actions={<DeleteCustomerButton customer={customer} />}
    >
      <BalanceSummary balance={customer.balance} creditLimit={customer.creditLimit} />
    </StackHeader>
  );
  const details = (
    <>
      {customer.archived && (
        <Notice
          tone="textMuted"
          icon="archive"
          title={t('customer.archived')}
          message={t('customerDetail.archivedHint')}
        />
      )}
      {!posClass && (
        <Notice
          tone="warning"
          title={t('customerDetail.posClassDeleted')}
          message={t('customerDetail.posClassDeletedHint')}
        />
      )}
      <CustomerDetailsCard customer={customer} />
    </>
  );

  return (
    <ListScreen
      header={header}
      footer={<CustomerActions customer={customer} hasPosClass={posClass !== undefined} />}
    >
      <CustomerHistoryList customerId={customer.id} header={details} />
    </ListScreen>
  );
}
