import type { ReactElement } from 'react';

import { Chip, ChipBar } from '@/components/ui';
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
  const renderChip = (value: ProductFilter, label: string): ReactElement => (
    <Chip label={label} isSelected={filter === value} onPress={() => onChange(value)} />
  );
  return (
    <ChipBar>
      {renderChip('all', t('common.all'))}
      {tracksVanStock && renderChip('onVan', t('vanStock.filter'))}
      {renderChip('onInvoice', t('editor.onInvoice', { count: lineCount }))}
      {renderChip('boughtBefore', t('editor.boughtBefore'))}
    </ChipBar>
  );
}
