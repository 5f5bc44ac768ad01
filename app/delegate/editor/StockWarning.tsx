import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';
import { listLinesExceedingStock } from '@/domain/stockItems';
import type { DraftLine, StockLevels } from '@/domain/types';
import { formatNumber, isolateDirection } from '@/lib/format';
import { t } from '@/lib/i18n';

const MAX_LISTED_LINE_COUNT = 3;

/** Names the lines that sell more than `stock`. It never prevents the sale. */
export function StockWarning({
  lines,
  stock,
}: {
  lines: DraftLine[];
  stock: StockLevels;
}): ReactElement | null {
  const exceedingLines = listLinesExceedingStock(lines, stock);
  if (exceedingLines.length === 0) return null;

  const texts: string[] = exceedingLines.slice(0, MAX_LISTED_LINE_COUNT).map((line) =>
    t('vanStock.saleWarningLine', {
      name: isolateDirection(line.productName),
      quantity: formatNumber(line.qty),
      stockQuantity: formatNumber(stock[line.productId] ?? 0),
    }),
  );
  const omittedCount = exceedingLines.length - texts.length;
  if (omittedCount > 0)
    texts.push(t('vanStock.saleWarningMore', { formattedCount: formatNumber(omittedCount) }));
  return (
    <Notice
      tone="warning"
      title={t('vanStock.saleWarning')}
      message={[...texts, t('vanStock.saleWarningHint')].join('\n')}
    />
  );
}
