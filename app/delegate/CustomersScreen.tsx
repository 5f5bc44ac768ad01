import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';

import { CustomerRow } from '@/components/customers/CustomerRow';
import { ReplicaGate } from '@/components/DataStates';
import { TabHeader } from '@/components/TabHeader';
import { EmptyState, ItemList, ListScreen, NoMatchState, SearchField } from '@/components/ui';
import { searchIndex } from '@/domain/search';
import type { Customer } from '@/domain/types';
import { useProjectedBalance } from '@/hooks/delegateRecords';
import { useCustomerIndex } from '@/hooks/replica';
import { useWorkspace } from '@/hooks/services';
import { createCountOptions } from '@/lib/countOptions';
import { t } from '@/lib/i18n';

export function CustomersScreen(): ReactElement {
  const { sync } = useWorkspace();
  const customerIndex = useCustomerIndex();
  const [query, setQuery] = useState('');
  // An archived customer stays listed while there is a debt to collect.
  const customers = useMemo(
    () =>
      searchIndex(customerIndex, query).filter(({ archived, balance }) => !archived || balance > 0),
    [customerIndex, query],
  );
  const subtitle = t('delegateCustomers.count', createCountOptions(customers.length));
  const emptyState = (
    <EmptyState
      icon="shopping-bag"
      title={t('delegateCustomers.empty')}
      hint={t('delegateCustomers.emptyHint')}
    />
  );

  return (
    <ListScreen
      header={<TabHeader title={t('common.tabs.Customers')} subtitle={subtitle} />}
      toolbar={<SearchField placeholder={t('customer.search')} onSearch={setQuery} />}
    >
      <ItemList
        items={customers}
        scrollResetKey={query}
        renderItem={(customer) => <ProjectedCustomerRow customer={customer} />}
        placeholder={<ReplicaGate>{query === '' ? emptyState : <NoMatchState />}</ReplicaGate>}
        onRefresh={() => sync.runSync()}
      />
    </ListScreen>
  );
}

function ProjectedCustomerRow({ customer }: { customer: Customer }): ReactElement {
  const navigation = useNavigation();
  const balance = useProjectedBalance(customer);
  return (
    <CustomerRow
      customer={customer}
      balance={balance}
      onPress={() =>
        navigation.navigate('Visit', { customerId: customer.id, tourId: null, visitId: null })
      }
    />
  );
}
