import type { ReactElement, ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { Card, IconCircle, RowContent } from '@/components/ui';
import { calculateCountDifference } from '@/domain/settlements';
import type { StockCount } from '@/domain/types';
import { formatNumber } from '@/lib/format';
import { t } from '@/lib/i18n';
import { formatQuantityChange } from '@/lib/vanText';

import { getDifferenceTone, StockDifferenceRow } from './Differences';

interface GoodsCountCardProps {
  counts: StockCount[];
  subtitle: string;
  children?: ReactNode;
}

/** Lists the counts that differ from the expected stock. */
export function GoodsCountCard({ counts, subtitle, children }: GoodsCountCardProps): ReactElement {
  const differingCounts = counts.filter((count) => calculateCountDifference(count) !== 0);
  return (
    <Card>
      <RowContent
        leading={<IconCircle icon="package" />}
        title={t('goodsCount.title')}
        subtitle={subtitle}
      />
      {differingCounts.map((count) => (
        <CountDifferenceRow key={count.productId} count={count} />
      ))}
      {children}
      {counts.length > 0 && (
        <>
          <Divider />
          <StockDifferenceRow differenceCount={differingCounts.length} />
        </>
      )}
    </Card>
  );
}

function CountDifferenceRow({ count }: { count: StockCount }): ReactElement {
  const difference = calculateCountDifference(count);
  return (
    <RowContent
      title={count.productName}
      subtitle={t('goodsCount.comparison', {
        expectedQuantity: formatNumber(count.expectedQty),
        countedQuantity: formatNumber(count.countedQty),
      })}
      value={formatQuantityChange(difference, count.unit)}
      valueColor={getDifferenceTone(difference)}
    />
  );
}
