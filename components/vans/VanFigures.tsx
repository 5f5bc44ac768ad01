import type { ReactElement } from 'react';

import { FigureStrip, type Figure } from '@/components/ui';
import { calculateStockValue } from '@/domain/stockItems';
import type { Van } from '@/domain/types';
import { useCompany } from '@/hooks/services';
import { useStockItems } from '@/hooks/vanStock';
import { formatAmount } from '@/lib/format';
import { t } from '@/lib/i18n';

/** What a van holds besides cash. */
export function VanFigures({ van }: { van: Van }): ReactElement {
  const { tracksVanStock } = useCompany();
  const items = useStockItems(van);
  const figures: Figure[] = [
    { label: t('settlement.methods.cheque'), value: formatAmount(van.unsettledAmounts.cheque) },
    { label: t('settlement.methods.transfer'), value: formatAmount(van.unsettledAmounts.transfer) },
  ];
  if (tracksVanStock)
    figures.push({ label: t('vanStock.value'), value: formatAmount(calculateStockValue(items)) });
  return <FigureStrip figures={figures} />;
}
