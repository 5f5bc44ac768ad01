import type { ReactElement } from 'react';

import { ChoiceChips, type Option } from '@/components/ui';
import { useCompany } from '@/hooks/services';
import { t } from '@/lib/i18n';

import type { ProductFilter } from './useListedProducts';

interface ProductFilterChipsProps {
  filter: ProductFilter;
  lineCount: number;
  onChange(filter: ProductFilter): void;
}

export function ProductFilterChips({
  filter,
  lineCount,
  onChange,
}: ProductFilterChipsProps): ReactElement {
  const { tracksVanStock } = useCompany();
  const options: Option<ProductFilter>[] = [
    { value: 'all', label: t('common.all') },
    { value: 'onVan', label: t('vanStock.filter') },
    { value: 'onInvoice', label: t('editor.onInvoice', { count: lineCount }) },
    { value: 'boughtBefore', label: t('editor.boughtBefore') },
  ];
  return (
    <ChoiceChips
      options={options.filter(({ value }) => tracksVanStock || value !== 'onVan')}
      value={filter}
      onChange={onChange}
    />
  );
}
