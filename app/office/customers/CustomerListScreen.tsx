import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';

import { CustomerRow } from '@/components/customers/CustomerRow';
import { ImportHeaderAction } from '@/components/ImportHeaderAction';
import { ReplicaList } from '@/components/ReplicaList';
import { TabHeader } from '@/components/TabHeader';
import { ListScreen, SearchField } from '@/components/ui';
import { searchIndex } from '@/domain/search';
import { useCustomerIndex, useHasPulled } from '@/hooks/replica';
import { useRoutesQuery } from '@/hooks/routes';
import { useUser } from '@/hooks/services';
import { createCountOptions } from '@/lib/countOptions';
import { t } from '@/lib/i18n';

import { CustomerFilterBar } from './CustomerFilterBar';
import { createCustomerPredicate, DEFAULT_FILTERS } from './customerFilters';

/** The Customers tab of an admin or a supervisor. */
export function CustomerListScreen(): ReactElement {
  const navigation = useNavigation();
  const canImport = useUser().role === 'admin';
  const hasPulled = useHasPulled();
  const customerIndex = useCustomerIndex();
  const routes = useRoutesQuery().data;
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const matchesFilters = useMemo(
    () => createCustomerPredicate(filters, routes ?? []),
    [filters, routes],
  );
  const customers = useMemo(
    () => searchIndex(customerIndex, query).filter(matchesFilters),
    [customerIndex, query, matchesFilters],
  );
  const hasCustomers = customerIndex.items.length > 0;
  const countText = t('customerList.count', createCountOptions(customers.length));

  const toolbar = (
    <>
      <SearchField placeholder={t('customer.search')} onSearch={setQuery} />
      <CustomerFilterBar filters={filters} onChange={setFilters} />
    </>
  );

  return (
    <ListScreen
      header={
        <TabHeader
          title={t('common.tabs.Customers')}
          subtitle={hasPulled ? countText : undefined}
          actions={canImport && <ImportHeaderAction kind="customers" />}
        />
      }
      // A query outlives the deletion of the last customer, and must stay visible to be cleared.
      toolbar={(hasCustomers || query !== '') && toolbar}
    >
      <ReplicaList
        items={customers}
        isCollectionEmpty={!hasCustomers}
        scrollResetKey={JSON.stringify([query, filters])}
        renderItem={(customer) => (
          <CustomerRow
            customer={customer}
            balance={customer.balance}
            onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
          />
        )}
        emptyState={{
          icon: 'shopping-bag',
          title: t('customerList.empty'),
          hint: t('customerList.emptyHint'),
        }}
        addAction={{
          label: t('customerList.add'),
          onPress: () => navigation.navigate('CustomerForm'),
        }}
        onImport={
          canImport ? () => navigation.navigate('Import', { kind: 'customers' }) : undefined
        }
      />
    </ListScreen>
  );
}
