import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';

import { FilterToolbar } from '@/components/FilterToolbar';
import { ReplicaList } from '@/components/ReplicaList';
import { Badge, IconCircle, ListRow, ListScreen } from '@/components/ui';
import { searchIndex } from '@/domain/search';
import type { Product } from '@/domain/types';
import { useProductIndex } from '@/hooks/replica';
import { formatAmount, isolateDirection, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';

const STATUS_FILTERS = ['all', 'active', 'inactive'] as const;
const STATUS_OPTIONS = STATUS_FILTERS.map((value) => ({
  value,
  label: t(`productList.statuses.${value}`),
}));
type StatusFilter = (typeof STATUS_FILTERS)[number];

export function ProductsSection(): ReactElement {
  const navigation = useNavigation();
  const productIndex = useProductIndex();
  const [query, setQuery] = useState('');
  const [statusFilter, setStatusFilter] = useState<StatusFilter>('all');
  const products = useMemo(
    () => filterByStatus(searchIndex(productIndex, query), statusFilter),
    [productIndex, query, statusFilter],
  );
  const hasProducts = productIndex.items.length > 0;

  const toolbar = (
    <FilterToolbar<StatusFilter>
      placeholder={t('productList.search')}
      onSearch={setQuery}
      options={STATUS_OPTIONS}
      value={statusFilter}
      onChange={setStatusFilter}
    />
  );

  return (
    <ListScreen toolbar={hasProducts && toolbar}>
      <ReplicaList
        items={products}
        isCollectionEmpty={!hasProducts}
        scrollResetKey={`${statusFilter}/${query}`}
        renderItem={(product) => <CatalogueProductRow product={product} />}
        emptyState={{
          icon: 'package',
          title: t('productList.empty'),
          hint: t('productList.emptyHint'),
        }}
        addAction={{
          label: t('productList.add'),
          onPress: () => navigation.navigate('ProductForm'),
        }}
        onImport={() => navigation.navigate('Import', { kind: 'products' })}
      />
    </ListScreen>
  );
}

function CatalogueProductRow({ product }: { product: Product }): ReactElement {
  const navigation = useNavigation();
  const { id, name, sku, unit, unitPrice, active } = product;
  return (
    <ListRow
      leading={<IconCircle icon="package" tone={active ? 'accent' : 'textMuted'} />}
      title={name}
      subtitle={joinDetails(sku, t('productList.perUnit', { unit: isolateDirection(unit) }))}
      value={formatAmount(unitPrice)}
      valueColor={active ? 'text' : 'textMuted'}
      trailing={!active && <Badge tone="textMuted" label={t('productList.statuses.inactive')} />}
      onPress={() => navigation.navigate('ProductForm', { productId: id })}
    />
  );
}

function filterByStatus(products: Product[], statusFilter: StatusFilter): Product[] {
  if (statusFilter === 'all') return products;
  return products.filter(({ active }) => active === (statusFilter === 'active'));
}
