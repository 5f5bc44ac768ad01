import type { ReactElement } from 'react';

import { ListScreen, StackHeader } from '@/components/ui';
import { StockList } from '@/components/vans/StockList';
import { calculateStockValue } from '@/domain/stockItems';
import { useProjection } from '@/hooks/delegateRecords';
import { useCompany, useWorkspace } from '@/hooks/services';
import { useStockItems } from '@/hooks/vanStock';
import { formatMoney, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';
import { formatProductCount } from '@/lib/vanText';

export function VanStockScreen(): ReactElement {
  const { sync } = useWorkspace();
  const { currency } = useCompany();
  const van = useProjection((projection) => projection.van);
  const items = useStockItems(van);
  const subtitle = joinDetails(
    formatProductCount(items.length),
    formatMoney(calculateStockValue(items), currency),
  );
  return (
    <ListScreen header={<StackHeader title={t('vanStock.title')} subtitle={subtitle} />}>
      <StockList van={van} emptyHint={t('vanStock.emptyHint')} onRefresh={() => sync.runSync()} />
    </ListScreen>
  );
}
